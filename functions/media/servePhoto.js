import * as logger from "firebase-functions/logger";
import { photoIdOf, RENDITIONS } from "../domain/photo.js";
import { within } from "../domain/within.js";
import { readRendition, STORAGE_TIMEOUT_MS } from "./photoBytes.js";

const HEADERS = {
	"Content-Type": "image/webp",
	"Cache-Control": "public, max-age=31536000, immutable",
	"X-Content-Type-Options": "nosniff",
};

/** GET /<photo id>?size=small|medium|large */
export default async function servePhoto(context, request, response) {
	const photoId = photoIdOf(`/photo${request.path}`);
	const size = Object.keys(RENDITIONS).find((name) => name === (request.query.size ?? "large"));
	try {
		const bytes =
			photoId && size && (await within(STORAGE_TIMEOUT_MS, readRendition(context, photoId, size)));
		if (bytes) response.set(HEADERS).send(bytes);
		else response.sendStatus(404);
	} catch (error) {
		logger.error("A photo could not be read", error);
		response.sendStatus(503);
	}
}
