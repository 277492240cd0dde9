import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { FUNCTIONS_URL } from "../../dev/addresses.js";
import { OPERATOR } from "../../dev/operator.js";
import recoverAccount from "../../functions/accounts/recoverAccount.js";
import requestCode from "../../functions/accounts/requestCode.js";
import { LIMITS } from "../../functions/domain/limits.js";
import { submitDeletion } from "../../functions/web/deletionForm.js";
import { TEXTS } from "../../functions/web/texts/index.js";
import { anotherCode, codeIn } from "../support/accounts.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read } from "../support/fixtures.js";
import { assertRefused, createTestContext } from "../support/server.js";

const { problems } = TEXTS.en;

const setUp = async () => {
	const context = createTestContext();
	const user = await addUser(context);
	const post = (fields) => submitDeletion(context, "en", { email: user.email, ...fields });
	return {
		context,
		user,
		post,
		confirm: (code, fields) => post({ button: "delete", code, agreed: "on", ...fields }),
		lastCode: () => codeIn(context.mail.sent.at(-1)),
		profile: () => read(context, `users/${user.uid}`),
	};
};

test("the mailed code and a tick delete the account and cancel its booking", async () => {
	const { context, user, post, confirm, lastCode, profile } = await setUp();
	const { id } = await (await addVenue(context)).book(user);
	await post({ button: "send", email: ` ${user.email.toUpperCase()} ` });
	assert.equal(context.mail.sent[0].subject, "Delete your Taula account");

	const unticked = await confirm(lastCode(), { agreed: undefined });
	assert.deepEqual([unticked.errors, unticked.code], [{ agreed: problems.unticked() }, lastCode()]);
	assert.ok(await profile());

	assert.equal((await confirm(lastCode())).view, "done");
	assert.equal(await profile(), null);
	await assert.rejects(context.auth.getUser(user.uid), { code: "auth/user-not-found" });
	const booking = (await context.db.doc(`bookings/${id}`).get()).data();
	assert.deepEqual([booking.status, booking.guestName], ["cancelled", undefined]);
	assert.deepEqual((await confirm(lastCode())).errors, { code: problems["code-expired"]() });
});

test("a deletion code recovers nothing, and a recovery code deletes nothing", async () => {
	const { context, user, post, confirm, lastCode, profile } = await setUp();
	const { email } = user;
	await post({ button: "send" });
	const recovery = { email, code: lastCode(), password: "a new password" };
	await assertRefused(recoverAccount(context, null, recovery), "code-wrong");
	await requestCode(context, null, { purpose: "recover", email });
	assert.deepEqual((await confirm(lastCode())).errors, { code: problems["code-wrong"]() });
	assert.ok(await profile());
});

test("an address with no account gets the same pages, up to the limits on codes", async () => {
	const { user, post, confirm, lastCode } = await setUp();
	const pagesFor = async (email) => {
		const pages = [];
		for (let sent = 0; sent <= LIMITS.codesPerHour; sent += 1)
			pages.push(await post({ button: "resend", email }));
		for (let tried = 0; tried <= LIMITS.codeTries; tried += 1)
			pages.push(await confirm(anotherCode(lastCode() ?? "00000000"), { email }));
		return pages.map(({ email: _email, code: _code, ...page }) => page);
	};
	const known = await pagesFor(user.email);
	assert.deepEqual(await pagesFor("nobody@taula.test"), known);
	assert.match(known[LIMITS.codesPerHour].errors.form, /Too many codes.* 60 min/);
	assert.deepEqual(known.at(-1).errors, { code: problems["code-expired"]() });
});

test("a failure of mail or of the server is explained, and the input kept", async (t) => {
	const { context, user, post, confirm } = await setUp();
	const fail = () => Promise.reject(new Error("Down"));
	t.mock.method(context.mail, "send", fail);
	const { view, email, errors } = await post({ button: "send" });
	assert.deepEqual(
		[view, email, errors],
		["address", user.email, { form: problems["mail-failed"]() }],
	);
	t.mock.method(context.auth, "getUsers", fail);
	const page = await confirm("12345678");
	assert.deepEqual([page.code, page.errors], ["12345678", { form: problems.unknown() }]);
});

test("a malformed form is sent back with an error at its field", async () => {
	const { user, post } = await setUp();
	const junk = fc.oneof(fc.anything(), fc.constant("9".repeat(100_000)));
	const email = fc.oneof(junk, fc.constant(user.email));
	await fc.assert(
		fc.asyncProperty(fc.record({ email, code: junk, agreed: junk }), async (fields) => {
			const page = await post({ button: "delete", ...fields });
			assert.deepEqual(Object.keys(page.errors), [fields.email === user.email ? "code" : "email"]);
			assert.ok(JSON.stringify(page).length < 2000);
		}),
		{ seed: 9, numRuns: 60 },
	);
});

test("pages come in the asked language, name the operator and allow no script", async () => {
	for (const [path, accepted, language] of [
		["privacy", "ca, de-AT;q=0.8, en;q=0.5", "de"],
		["delete-account?lang=ko", "de", "ko"],
		["delete-account?lang=constructor", "ja", "en"],
	]) {
		const headers = { "Accept-Language": accepted };
		const response = await fetch(`${FUNCTIONS_URL}/web/${path}`, { headers });
		const html = await response.text();
		assert.ok(html.includes(`<html lang="${language}">`) && html.includes(OPERATOR.name), path);
		assert.match(
			response.headers.get("Content-Security-Policy"),
			/^default-src 'none'(?!.*script)/,
		);
		assert.equal(response.headers.get("Cache-Control"), "no-store");
	}
	assert.equal((await fetch(`${FUNCTIONS_URL}/web/serveWeb.js`)).status, 404);
});
