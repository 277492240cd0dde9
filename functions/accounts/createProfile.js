import { newProfileSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { requireUser, userRefOf } from "../server/access.js";
import { ensureProfile } from "./profile.js";

/** Safe to repeat. A profile that had to be made before the name was known gets it now. */
export default async function createProfile(context, caller, data) {
	const fields = parse(newProfileSchema, data);
	await ensureProfile(context, caller, fields);
	const user = await requireUser(context, caller);
	if (fields.displayName && !user.displayName) await userRefOf(context.db, caller).update(fields);
	return { id: user.id };
}
