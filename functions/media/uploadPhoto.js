import { string } from "yup";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { parse } from "../domain/validate.js";
import { isStaff, requireAccess } from "../server/access.js";
import { storePhoto } from "./photoBytes.js";
import { makeRenditions } from "./renditions.js";

const schema = restaurantIdSchema.shape({ fileBase64: string().required("photo-type") });

export default async function uploadPhoto(context, caller, data) {
	const { restaurantId, fileBase64 } = parse(schema, data);
	await requireAccess(context, caller, restaurantId, isStaff);
	const renditions = await makeRenditions(Buffer.from(fileBase64, "base64"));
	return { url: await storePhoto(context, restaurantId, renditions) };
}
