import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { FUNCTIONS_URL } from "../../dev/addresses.js";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { signIn } from "../support/accounts.js";
import { CALLABLES, handlerOf } from "../support/callables.js";
import { mutationsOf, sizeOf, SMUGGLED, typeOf } from "../support/mutations.js";
import { differingKeys, restore, stateOf, templateOf } from "../support/projectState.js";
import { RUNS, SEED } from "../support/properties.js";
import { TRANSLATED_REASONS } from "../support/reasons.js";
import { createTestContext } from "../support/server.js";
import { addValidRequests } from "../support/validRequests.js";

const TRIES_A_VALUE = 8;

const model = createTestContext();
const { callers, requests } = await addValidRequests(model);
const start = await templateOf(model);

test("every callable has a valid request to start from", () => {
	assert.deepEqual(Object.keys(requests).sort(), CALLABLES.toSorted());
});

// A form's number arrives as text, and the protocol sends a field that was left out as null.
const isMistyped = ({ was, is }) =>
	was !== undefined &&
	(is ?? null) !== null &&
	typeOf(is) !== typeOf(was) &&
	!(typeof was === "number" && typeof is === "string");

const takesNothing = (data) => Object.keys(data).length === 0;

// A wrong code costs a try: the one thing that a refusal is meant to write.
const withoutTries = (state) =>
	JSON.parse(JSON.stringify(state, (key, value) => (key === "triesLeft" ? undefined : value)));

/** A callable on a project of its own. Its check sends attempts and returns those that were taken. */
const checkOf = async (name) => {
	const context = createTestContext();
	const [handler] = await Promise.all([handlerOf(name), restore(context, start)]);

	const isRefused = ([who, mutation]) =>
		handler(context, callers[who], mutation.data).then(
			() => false,
			(cause) => {
				if (cause instanceof Refusal && TRANSLATED_REASONS.includes(cause.reason)) return true;
				throw new Error(`No clear refusal of ${fc.stringify(mutation)} from ${who}`, { cause });
			},
		);

	const undo = async () => {
		const state = await stateOf(context);
		await restore(context, start, state);
		return differingKeys(state.documents, start.documents).map((path) => state.documents[path]);
	};

	// Reading a whole project takes longer than most refusals. So the attempts are first sorted, and
	// those that are refused are sent again between two readings.
	return async (attempts) => {
		const [taken, refused] = [[], []];
		for (const attempt of attempts) {
			if (await isRefused(attempt)) refused.push(attempt);
			else taken.push([...attempt, JSON.stringify(await undo())]);
		}
		await undo();
		const before = await stateOf(context);
		const mails = context.mail.sent.length;
		assert.ok((await Promise.all(refused.map(isRefused))).every(Boolean));
		assert.deepEqual(withoutTries(await stateOf(context)), withoutTries(before));
		assert.equal(context.mail.sent.length, mails);
		await undo();
		return taken;
	};
};

describe("whatever it is sent, by anyone", { concurrency: 4 }, () => {
	for (const name of CALLABLES) {
		test(`${name} refuses clearly and writes nothing, or takes what is harmless`, async () => {
			const [allowed, data] = requests[name];
			const check = await checkOf(name);
			const everyone = Object.keys(callers);
			const mayCall = await check(everyone.map((who) => [who, { data }]));
			assert.deepEqual(
				mayCall.map(([who]) => who),
				allowed,
			);

			const senders = fc.oneof(fc.constantFrom(...allowed), fc.constantFrom(...everyone));
			const count = sizeOf(data) * TRIES_A_VALUE;
			const attempts = fc.array(fc.tuple(senders, mutationsOf(data)), {
				minLength: count,
				maxLength: count,
			});
			await fc.assert(
				fc.asyncProperty(attempts, async (list) => {
					for (const [who, mutation, written] of await check(list)) {
						const told = `${fc.stringify(mutation)} was taken from ${who}`;
						assert.ok(allowed.includes(who), told);
						assert.doesNotMatch(written, new RegExp(`${SMUGGLED}|"NaN"|"Infinity"|\ufffd`), told);
						assert.ok(!isMistyped(mutation) || takesNothing(data), told);
					}
				}),
				{ seed: SEED, numRuns: RUNS, endOnFailure: true },
			);
		});
	}
});

test("over HTTP, every callable answers a faulty request with a reason", async () => {
	const live = await addValidRequests(createEmulatorContext());
	const tokens = {};
	for (const [who, user] of Object.entries(live.callers).filter(([, user]) => user))
		tokens[who] = (await signIn({ email: user.email, password: user.password })).idToken;

	const assertRefusedOverHttp = async (name, who, json) => {
		const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
			method: "POST",
			headers: {
				"Content-Type": "application/json",
				...(tokens[who] && { Authorization: `Bearer ${tokens[who]}` }),
			},
			body: `{"data": ${json}}`,
		});
		const answer = await response.json();
		const told = `${name} answered ${JSON.stringify(answer)} to ${json.slice(0, 300)}`;
		assert.ok(
			response.status < 500 && TRANSLATED_REASONS.includes(answer.error?.details?.reason),
			told,
		);
	};

	// JSON has no NaN or Infinity, and the deep values are too deep to write out.
	const canBeSent = (mutation) => !/NaN|Infinity|deep/.test(fc.stringify(mutation));
	for (const [index, name] of CALLABLES.entries()) {
		const [[who], data] = live.requests[name];
		await assertRefusedOverHttp(name, "signedOut", "null");
		if (takesNothing(data)) continue;
		const faulty = mutationsOf(data).filter(isMistyped).filter(canBeSent);
		for (const mutation of fc.sample(faulty, { seed: SEED + index, numRuns: RUNS }))
			await assertRefusedOverHttp(name, who, JSON.stringify(mutation.data));
	}
	for (const json of [
		`{"__proto__": ${JSON.stringify(live.requests.publishRestaurant[1])}}`,
		String.raw`{"restaurantId": "\ud83d"}`,
		'{"restaurantId": 1e999}',
		`{"restaurantId": ${"[".repeat(20_000)}${"]".repeat(20_000)}}`,
		'{"restaurantId": {"@type": "unknown"}}',
	])
		await assertRefusedOverHttp("publishRestaurant", "editor", json);
});
