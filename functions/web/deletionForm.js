import * as logger from "firebase-functions/logger";
import { addressClaim } from "../accounts/codeClaims.js";
import { redeemCode } from "../accounts/codes.js";
import { closeAccount } from "../accounts/deleteAccount.js";
import requestCode from "../accounts/requestCode.js";
import { codeSchema, emailSchema } from "../domain/accountSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { parse } from "../domain/validate.js";
import { TEXTS } from "./texts/index.js";

const PURPOSE = "delete";
const FIELDS = ["button", "email", "code", "agreed", "requestId"];

// Longer than any valid value, so that no more than this is ever sent back.
const LONGEST_INPUT = 300;

const textOf = (value) => (typeof value === "string" ? value.slice(0, LONGEST_INPUT) : "");

// A form that is posted twice, as on reloading, has the same `requestId` and mails one code.
const sendCode = async (context, language, { email, requestId }) => {
	await requestCode(context, null, {
		purpose: PURPOSE,
		email,
		language,
		requestId: requestId || undefined,
	});
	return { view: "code", code: "" };
};

const deleteByCode = async (context, language, { email, code, agreed }) => {
	const typed = parse(codeSchema, { code });
	if (!agreed) return { view: "code", errors: { agreed: TEXTS[language].problems.unticked() } };
	const claim = await addressClaim(context, PURPOSE, email);
	await redeemCode(context, claim, typed.code);
	await closeAccount(context, claim);
	return { view: "done" };
};

/** Each button: the view that it stands `on`, and what pressing it does. */
const BUTTONS = new Map([
	["send", { on: "address", press: sendCode }],
	["haveCode", { on: "address", press: () => ({ view: "code" }) }],
	["resend", { on: "code", press: sendCode }],
	["delete", { on: "code", press: deleteByCode }],
]);

const errorsOf = (language, error) => {
	if (!(error instanceof Refusal)) logger.error("The deletion page failed", error);
	const { problems } = TEXTS[language];
	const explain = problems[error.reason];
	return explain
		? { [error.details.field ?? "form"]: explain(error.details) }
		: { form: problems.unknown() };
};

/** Acts on a posted form. Returns the next page: its `view`, the input, and `errors` by field. */
export const submitDeletion = async (context, language, body) => {
	const input = Object.fromEntries(FIELDS.map((name) => [name, textOf(body?.[name])]));
	const { on, press } = BUTTONS.get(input.button) ?? BUTTONS.get("send");
	try {
		const { email } = parse(emailSchema, input);
		return { ...input, ...(await press(context, language, { ...input, email })) };
	} catch (error) {
		const errors = errorsOf(language, error);
		return { ...input, view: errors.email ? "address" : on, errors };
	}
};
