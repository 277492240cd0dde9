import { codeRequestSchema, emailSchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { codeMail, noAccountMail } from "../messaging/compose.js";
import { addressClaim, verificationClaim } from "./codeClaims.js";
import { issueCode } from "./codes.js";

/**
 * Mails a code to the caller's own address ("verify") or else to the one given. An address with no
 * account is told so by mail, so the answer, its delay and its failures are the same.
 */
export default async function requestCode(context, caller, data) {
	const { purpose, language, requestId } = parse(codeRequestSchema, data);
	const claim =
		purpose === "verify"
			? await verificationClaim(context, caller)
			: await addressClaim(context, purpose, parse(emailSchema, data).email);
	const send = (code) =>
		context.mail.send({
			to: claim.email,
			...(claim.uid ? codeMail(language, purpose, code) : noAccountMail(language)),
		});
	await issueCode(context, claim, send, requestId);
	return { email: claim.email };
}
