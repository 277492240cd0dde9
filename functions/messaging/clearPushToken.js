import { pushTokenSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { forgetToken } from "./devices.js";

/**
 * Needs no sign-in, so a phone that signed out offline can call it later. Knowing the token is the
 * proof of being that phone, and an account that has moved to another phone keeps its pushes.
 */
export default async function clearPushToken({ db }, _caller, data) {
	await forgetToken(db, parse(pushTokenSchema, data).token);
	return {};
}
