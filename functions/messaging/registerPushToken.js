import { deviceSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { liveUser, userRefOf } from "../server/access.js";
import { takeToken } from "./devices.js";

/** A phone gets the pushes of the last account that signed in on it, and of no other. */
export default async function registerPushToken({ db }, caller, data) {
	const ref = userRefOf(db, caller);
	const { token, platform } = parse(deviceSchema, data);
	await db.runTransaction(async (transaction) => {
		const user = liveUser(await transaction.get(ref), caller);
		await takeToken(transaction, db, token, user.id);
		if (user.pushToken !== token || user.pushPlatform !== platform)
			transaction.update(ref, { pushToken: token, pushPlatform: platform });
	});
	return {};
}
