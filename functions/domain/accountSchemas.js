import { object, string } from "yup";
import { LANGUAGES } from "./codes.js";
import { LIMITS } from "./limits.js";
import { restaurantIdSchema } from "./menuSchemas.js";
import { optionalPhoneRule } from "./phone.js";
import { emailRule, idRule, nameRule, omittable, typedRule } from "./validate.js";

export const CODE_LENGTH = 8;

/** The Android notification channel that the app creates and the server addresses. */
export const PUSH_CHANNEL = "bookings";

const LONGEST_PASSWORD = 1024;

const languageRule = omittable(string().oneOf(LANGUAGES)).default("en");

const newPasswordRule = string()
	.required("password-too-short")
	.min(LIMITS.passwordLength, "password-too-short")
	.max(LONGEST_PASSWORD, "password-too-long");

const codeRule = string()
	.transform((code) => (typeof code === "string" ? code.replace(/[\s-]/g, "") : code))
	.required("code-incomplete")
	.matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), "code-incomplete");

export const emailSchema = object({ email: emailRule });

export const detailsSchema = object({ displayName: nameRule, phone: optionalPhoneRule });

export const signInSchema = emailSchema.shape({ password: string().required("password-required") });

export const signUpSchema = emailSchema.shape({ displayName: nameRule, password: newPasswordRule });

export const newProfileSchema = object({
	displayName: typedRule.ensure().max(LIMITS.nameLength, "name-too-long"),
	language: languageRule,
});

export const codeRequestSchema = object({
	purpose: string().required().oneOf(["verify", "recover", "delete"]),
	language: languageRule,
	requestId: omittable(idRule.optional()),
});

export const codeSchema = object({ code: codeRule });

export const recoverySchema = emailSchema.shape({ code: codeRule, password: newPasswordRule });

// An APNs token becomes part of a URL's path.
export const pushTokenSchema = object({
	token: string()
		.required()
		.matches(/^[\w:-]{1,1024}$/),
});

export const deviceSchema = pushTokenSchema.shape({
	platform: string().required().oneOf(["android", "ios"]),
});

export const assignManagerSchema = restaurantIdSchema.concat(emailSchema);

export const removeManagerSchema = restaurantIdSchema.shape({ userId: idRule });
