import * as logger from "firebase-functions/logger";
import { codeRequestSchema, emailSchema } from "../domain/accountSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { codeMail, noAccountMail } from "../messaging/compose.js";
import { issueCode } from "./codes.js";
import { recoveryClaim, verificationClaim } from "./codeClaims.js";

/**
 * Mails a code to the caller's own address ("verify") or to the one given ("recover"). An address
 * with no account is told so by mail, so the answer, its delay and its failures are the same.
 */
export default async function requestCode(context, caller, data) {
	const { purpose, language } = parse(codeRequestSchema, data);
	const claim =
		purpose === "verify"
			? await verificationClaim(context, caller)
			: await recoveryClaim(context, parse(emailSchema, data).email);
	const code = await issueCode(context, claim);
	const message = claim.uid ? codeMail(language, purpose, code) : noAccountMail(language);
	try {
		await context.mail.send({ to: claim.email, ...message });
	} catch (error) {
		logger.error("A code could not be mailed", error);
		throw new Refusal("mail-failed", {}, "unavailable");
	}
	return { email: claim.email };
}
