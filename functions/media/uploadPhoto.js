import * as logger from "firebase-functions/logger";
import { string } from "yup";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { busy } from "../domain/Refusal.js";
import { idRule, omittable, parse } from "../domain/validate.js";
import { isStaff, requireAccess } from "../server/access.js";
import { within } from "../domain/within.js";
import { STORAGE_TIMEOUT_MS, storePhoto } from "./photoBytes.js";
import { makeRenditions } from "./renditions.js";

const schema = restaurantIdSchema.shape({
	fileBase64: string().required("photo-type"),
	uploadId: omittable(idRule.optional()),
});

export default async function uploadPhoto(context, caller, data) {
	const { restaurantId, fileBase64, uploadId } = parse(schema, data);
	await requireAccess(context, caller, restaurantId, isStaff);
	const renditions = await makeRenditions(Buffer.from(fileBase64, "base64"));
	try {
		const stored = storePhoto(context, restaurantId, renditions, uploadId);
		return { url: await within(STORAGE_TIMEOUT_MS, stored) };
	} catch (error) {
		logger.error("A photo could not be stored", error);
		throw busy();
	}
}
