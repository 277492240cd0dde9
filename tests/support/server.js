import assert from "node:assert/strict";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import { uniqueId } from "./fixtures.js";

/**
 * A server context on an empty project of its own in the emulators, where no trigger fires. Its
 * clock stands still, and `push.sent` and `mail.sent` list what was sent.
 */
export const createTestContext = (startTime = "2027-05-10T10:00:00Z") => {
	let now = Date.parse(startTime);
	const projectId = `demo-${uniqueId()}`;
	const clock = { now: () => now, set: (time) => (now = new Date(time).getTime()) };
	const push = {
		sent: [],
		send: async (token, title, body, options) =>
			void push.sent.push({ token, title, body, ...options }),
	};
	const mail = { sent: [], send: async (message) => void mail.sent.push(message) };
	return createEmulatorContext(projectId, { projectId, clock, push, mail });
};

/** Asserts that a handler refuses for this reason, with at least these details. */
export const assertRefused = (promise, reason, details = {}) =>
	assert.rejects(promise, (error) => {
		if (!error.reason) throw error;
		assert.equal(error.reason, reason);
		assert.deepEqual({ ...error.details, ...details }, error.details);
		return true;
	});

/** "ok", or the reason why the call was refused. Any other failure is thrown. */
export const outcomeOf = (promise) =>
	promise.then(
		() => "ok",
		(error) => error.reason ?? Promise.reject(error),
	);

/** Counts simultaneous calls by outcome, as in `{ok: 10, "slot-taken": 40}`. */
export const tally = async (calls) => {
	const counts = {};
	for (const outcome of await Promise.all(calls.map(outcomeOf)))
		counts[outcome] = (counts[outcome] ?? 0) + 1;
	return counts;
};
