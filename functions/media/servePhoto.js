import { photoIdOf, RENDITIONS } from "../domain/photo.js";
import { readRendition } from "./photoBytes.js";

/** GET /<photo id>?size=small|medium|large */
export default async function servePhoto(context, request, response) {
	const photoId = photoIdOf(`/photo${request.path}`);
	const size = Object.keys(RENDITIONS).find((name) => name === (request.query.size ?? "large"));
	const bytes = photoId && size && (await readRendition(context, photoId, size));
	if (!bytes) {
		response.sendStatus(404);
		return;
	}
	response.set({
		"Content-Type": "image/webp",
		"Cache-Control": "public, max-age=31536000, immutable",
		"X-Content-Type-Options": "nosniff",
	});
	response.send(bytes);
}
