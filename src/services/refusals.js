import { Refusal } from "../../functions/domain/Refusal.js";
import { Overdue, within as bounded } from "../../functions/domain/within.js";

const REASONS = {
	"permission-denied": "not-allowed",
	unauthenticated: "sign-in-required",
	unavailable: "unreachable",
	"deadline-exceeded": "unreachable",
	// A callable that never reached the server fails as "internal" too.
	internal: "unreachable",
	"network-request-failed": "unreachable",
	"resource-exhausted": "busy",
};

/** Every failure leaves the services as a Refusal, whose reason the app can translate. */
export const toRefusal = (error) => {
	if (error instanceof Refusal) return error;
	const reason = error.details?.reason ?? REASONS[String(error.code).split("/").at(-1)];
	return Object.assign(new Refusal(reason ?? "unknown", error.details), { cause: error });
};

export const rethrowAsRefusal = (error) => {
	throw toRefusal(error);
};

/** For a write: without an answer, nobody can tell whether it was made. */
export const rethrowAsUnconfirmed = (refusal) => {
	throw refusal.reason === "unreachable" ? new Refusal("unconfirmed") : refusal;
};

/** The promise's outcome, or a refusal for this reason once the time is up. */
export const within = (milliseconds, promise, reason = "unreachable") =>
	bounded(milliseconds, promise).catch((error) => {
		throw error instanceof Overdue ? new Refusal(reason) : toRefusal(error);
	});
