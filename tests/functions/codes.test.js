import assert from "node:assert/strict";
import { test } from "node:test";
import { PROJECT_ID } from "../../dev/addresses.js";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import deleteAccount from "../../functions/accounts/deleteAccount.js";
import recoverAccount from "../../functions/accounts/recoverAccount.js";
import requestCode from "../../functions/accounts/requestCode.js";
import verifyAddress from "../../functions/accounts/verifyAddress.js";
import { MINUTE } from "../../functions/domain/time.js";
import { requireUser } from "../../functions/server/access.js";
import { anotherCode, codeIn, signIn } from "../support/accounts.js";
import { addUser, read } from "../support/fixtures.js";
import { assertRefused, createTestContext, outcomeOf, tally } from "../support/server.js";

const password = "a new password";
const unverified = (context, fields) => addUser(context, { emailVerified: false, ...fields });
const isVerified = async ({ auth }, { uid }) => (await auth.getUser(uid)).emailVerified;
const wait = ({ clock }, minutes) => clock.set(clock.now() + minutes * MINUTE);

const verificationCode = async (context, user, language) => {
	await requestCode(context, user, { purpose: "verify", language });
	return codeIn(context.mail.sent.at(-1));
};
const recoveryCode = async (context, email) => {
	await requestCode(context, null, { purpose: "recover", email });
	return codeIn(context.mail.sent.at(-1));
};
const recover = (context, email, code) => recoverAccount(context, null, { email, code, password });

test("signed in, a code verifies the address and changes nothing else", async () => {
	const context = createTestContext();
	const user = await unverified(context, { pushToken: "phone" });
	const profile = await read(context, `users/${user.uid}`);
	const code = await verificationCode(context, user, "ko");
	assert.equal(context.mail.sent[0].to, user.email);
	assert.equal(context.mail.sent[0].subject, "이메일 주소를 인증해 주세요");

	await assertRefused(verifyAddress(context, null, { code }), "sign-in-required");
	const spaced = ` ${code.slice(0, 4)} ${code.slice(4)}`;
	assert.deepEqual(await verifyAddress(context, user, { code: spaced }), { email: user.email });
	assert.equal(await isVerified(context, user), true);
	assert.deepEqual(await read(context, `users/${user.uid}`), profile);
});

test("the owner of an address takes it back from someone who registered it", async () => {
	// The emulator signs people in to its default project only.
	const context = { ...createTestContext(), auth: createEmulatorContext(PROJECT_ID).auth };
	const { uid, email, password: first } = await unverified(context, { pushToken: "their-phone" });
	const code = await recoveryCode(context, ` ${email.toUpperCase()} `);
	const squatter = await signIn({ email, password: first });

	const { customToken } = await recover(context, email, code);
	const owner = await signIn({ token: customToken });

	assert.equal(await signIn({ email, password: first }), null);
	assert.equal((await signIn({ email, password })).uid, uid);
	assert.equal(owner.token.email_verified, true);
	await assertRefused(requireUser(context, squatter), "sign-in-required");
	await assertRefused(deleteAccount(context, squatter), "sign-in-required");
	assert.equal((await requireUser(context, owner)).pushToken, null);
	await deleteAccount(context, owner);
});

test("a used code passes only for its own request, within its tries and its time", async () => {
	const context = createTestContext();
	const [{ email }, user] = [await addUser(context), await unverified(context)];
	const code = await recoveryCode(context, email);
	const withPassword = (password) => recoverAccount(context, null, { email, code, password });
	const rivals = await Promise.all(
		["first password", "second password"].map((each) => outcomeOf(withPassword(each))),
	);
	assert.deepEqual(rivals.toSorted(), ["code-expired", "ok"]);
	const guesses = Array.from({ length: 4 }, () => withPassword("a guess at it"));
	assert.deepEqual(await tally(guesses), { "code-expired": 4 });
	await assertRefused(
		withPassword(`${rivals[0] === "ok" ? "first" : "second"} password`),
		"code-expired",
	);

	const form = { code: await verificationCode(context, user) };
	await verifyAddress(context, user, form);
	wait(context, 15);
	await assertRefused(verifyAddress(context, user, form), "code-expired");
});

test("a recovery that was interrupted is finished by sending it again", async (t) => {
	const context = createTestContext();
	const user = await unverified(context);
	const code = await recoveryCode(context, user.email);
	t.mock.method(context.auth, "revokeRefreshTokens", () => Promise.reject(new Error("Down")), {
		times: 1,
	});
	await assert.rejects(recover(context, user.email, code), /Down/);
	assert.equal(await isVerified(context, user), false);
	await recover(context, user.email, code);
	assert.equal(await isVerified(context, user), true);
});

test("a recovery sent again waits for the first, but for no more than a minute", async (t) => {
	const context = createTestContext();
	const user = await unverified(context);
	const code = await recoveryCode(context, user.email);
	await new Promise((reached) => {
		t.mock.method(context.auth, "updateUser", () => new Promise(() => reached()), { times: 1 });
		recover(context, user.email, code);
	});
	wait(context, 0.9);
	await assertRefused(recover(context, user.email, code), "busy");
	await assertRefused(recover(context, user.email, anotherCode(code)), "code-expired");
	assert.equal(await isVerified(context, user), false);
	wait(context, 0.1);
	await recover(context, user.email, code);
	assert.equal(await isVerified(context, user), true);
});

test("a code serves only its own purpose and address", async () => {
	const context = createTestContext();
	const [user, other] = [await unverified(context), await unverified(context)];
	await verificationCode(context, other);
	const code = await verificationCode(context, user);
	await assertRefused(recover(context, user.email, code), "code-wrong");
	await assertRefused(verifyAddress(context, other, { code }), "code-wrong");
	await context.auth.updateUser(user.uid, { email: "swapped@taula.test" });
	await assertRefused(verifyAddress(context, user, { code }), "code-expired");
	assert.equal(await isVerified(context, user), false);
});

test("a code ends after 15 minutes, or when the next one is sent", async () => {
	const context = createTestContext();
	const user = await unverified(context);
	const replaced = await verificationCode(context, user);
	const late = await verificationCode(context, user);
	await assertRefused(verifyAddress(context, user, { code: replaced }), "code-wrong");
	wait(context, 15);
	await assertRefused(verifyAddress(context, user, { code: late }), "code-expired");
	const code = await verificationCode(context, user);
	wait(context, 14.9);
	await verifyAddress(context, user, { code });
});

test("simultaneous guesses get five tries between them", async () => {
	const context = createTestContext();
	const { email } = await addUser(context);
	const code = await recoveryCode(context, email);
	const guesses = Array.from({ length: 8 }, () => recover(context, email, anotherCode(code)));
	assert.deepEqual(await tally(guesses), { "code-wrong": 5, "code-expired": 3 });
	await assertRefused(recover(context, email, code), "code-expired");
});

test("a faulty form is refused by field and costs no try", async () => {
	const context = createTestContext();
	const { email } = await addUser(context);
	const code = await recoveryCode(context, email);
	for (const [field, value, reason] of [
		["password", "1234567", "password-too-short"],
		["code", "123", "code-incomplete"],
		["email", `${email}, other@taula.test`, "email-invalid"],
	]) {
		const form = { email, code, password, [field]: value };
		await assertRefused(recoverAccount(context, null, form), reason, { field });
	}
	const [stored] = (await context.db.collection("codes").get()).docs;
	assert.equal(stored.get("triesLeft"), 5);
	const kept = [stored.id, ...Object.values(stored.data())].join();
	assert.ok(!kept.includes(code) && !kept.includes(email), "code and address are stored hashed");
});

test("an address with no account gets the same answers, limits and failures", async (t) => {
	const story = async (hasAccount) => {
		const context = createTestContext();
		const email = hasAccount ? (await addUser(context)).email : "nobody@taula.test";
		const told = [await outcomeOf(recover(context, email, "00000000"))];
		const guess = anotherCode((await recoveryCode(context, email)) ?? "00000000");
		assert.equal(Boolean(codeIn(context.mail.sent[0])), hasAccount);
		for (let n = 0; n < 6; n += 1) told.push(await outcomeOf(recover(context, email, guess)));

		wait(context, 20);
		t.mock.method(context.mail, "send", () => Promise.reject(new Error("Down")), { times: 1 });
		for (let n = 0; n < 5; n += 1) told.push(await outcomeOf(recoveryCode(context, email)));
		await assertRefused(recoveryCode(context, email), "too-many-codes", { minutes: 40 });
		wait(context, 40);
		return [...told, await outcomeOf(recoveryCode(context, email))];
	};
	const expected = ["code-expired", ...Array(5).fill("code-wrong"), "code-expired"];
	expected.push("mail-failed", ...Array(5).fill("ok"));
	assert.deepEqual(await Promise.all([story(true), story(false)]), [expected, expected]);
});
