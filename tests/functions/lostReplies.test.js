import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MINUTE } from "../../functions/domain/time.js";
import { CALLABLES, handlerOf } from "../support/callables.js";
import { restore, stateOf, templateOf } from "../support/projectState.js";
import { createTestContext } from "../support/server.js";
import { addValidRequests } from "../support/validRequests.js";

const model = createTestContext();
const { callers, requests } = await addValidRequests(model);
const start = await templateOf(model);

// What a repeat may renew: a counter, and the week for which an upload is kept.
const RENEWED = ["claimsRevision", "discardAt"];

const effectsOf = async (context) => ({
	...JSON.parse(
		JSON.stringify(await stateOf(context), (key, value) => (RENEWED.includes(key) ? true : value)),
	),
	mails: context.mail.sent.length,
});

// Where an answer tells what this very call did, or is made anew, the part that says it succeeded.
const GIST = {
	recoverAccount: ({ customToken }) => typeof customToken,
	removePhoto: Object.keys,
	exportMenu: ({ fileName }) => fileName,
	importMenu: ({ applied, problems }) => [applied, problems],
	importTranslations: ({ applied, skipped, remaining }) => [applied, skipped, remaining],
};

const prepare = async (name) => {
	const context = createTestContext();
	const [[who], data] = requests[name];
	const [handler] = await Promise.all([handlerOf(name), restore(context, start)]);
	const send = (more) => handler(context, callers[who], { ...data, ...more });
	if (!("dryRun" in data)) return { context, send };
	const { previewId } = await send({ dryRun: true });
	return { context, send: () => send({ previewId }) };
};

// Of two recoveries at once, one is told to wait, and is sent again when the other has ended.
const sendTogether = async (name, send) => {
	const calls = [send(), send()];
	await Promise.allSettled(calls);
	const again = (error) =>
		name === "recoverAccount" && error.reason === "busy" ? send() : Promise.reject(error);
	return Promise.all(calls.map((call) => call.catch(again)));
};

describe("a request sent again after its reply was lost", { concurrency: 4 }, () => {
	for (const name of CALLABLES) {
		test(`${name} succeeds again and does nothing twice, even while the first is under way`, async () => {
			const gistOf = GIST[name] ?? ((answer) => answer);
			const { context, send } = await prepare(name);
			const before = await effectsOf(context);
			const answer = await send();
			const once = await effectsOf(context);
			if (!/^(get|find|list|export)/.test(name)) assert.notDeepEqual(once, before);

			// No other callable sends anything, so none can wait for a mail server or a push service.
			assert.deepEqual([once.mails, context.push.sent], [Number(name === "requestCode"), []]);

			context.clock.set(context.clock.now() + MINUTE);
			assert.deepEqual(gistOf(await send()), gistOf(answer));
			assert.deepEqual(await effectsOf(context), once);

			const race = await prepare(name);
			const [first, second] = await sendTogether(name, race.send);
			assert.deepEqual(gistOf(second), gistOf(first));
			const count = ({ documents }) => Object.keys(documents).length;
			assert.equal(count(await stateOf(race.context)), count(once));
		});
	}
});
