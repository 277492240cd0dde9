import { codeSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { verificationClaim } from "./codeClaims.js";
import { redeemCode } from "./codes.js";

export default async function verifyAddress(context, caller, data) {
	const claim = await verificationClaim(context, caller);
	await redeemCode(context, claim, parse(codeSchema, data).code);
	// The address is written too, or one swapped in during this call would count as verified.
	await context.auth.updateUser(claim.uid, { email: claim.email, emailVerified: true });
	return { email: claim.email };
}
