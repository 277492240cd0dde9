import { emailSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { requireUser } from "../server/access.js";
import { findAccount, requireAccount } from "./lookUp.js";

/** The caller's claim that their account's address is their own. */
export const verificationClaim = async (context, caller) => {
	await requireUser(context, caller);
	const { uid, email } = await requireAccount(context.auth, caller);
	return { purpose: "verify", uid, ...parse(emailSchema, { email }) };
};

/** Anyone's claim to whichever account has this address. */
export const addressClaim = async ({ auth }, purpose, email) => ({
	purpose,
	uid: (await findAccount(auth, { email }))?.uid,
	email,
});
