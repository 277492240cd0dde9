/**
 * A request that Taula turns down. `reason` is a stable code that the app translates, `details`
 * fills that message in, and `code` is the status that a callable answers with.
 */
export class Refusal extends Error {
	constructor(reason, details = {}, code = "failed-precondition") {
		super(reason);
		this.name = "Refusal";
		this.reason = reason;
		this.details = details;
		this.code = code;
	}
}

export const invalid = (reason, details) => new Refusal(reason, details, "invalid-argument");
export const notFound = (reason = "not-found") => new Refusal(reason, {}, "not-found");
export const notAllowed = () => new Refusal("not-allowed", {}, "permission-denied");
export const busy = () => new Refusal("busy", {}, "aborted");
export const signInRequired = () => new Refusal("sign-in-required", {}, "unauthenticated");
