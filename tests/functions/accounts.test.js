import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { promisify } from "node:util";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import assignManager from "../../functions/accounts/assignManager.js";
import createProfile from "../../functions/accounts/createProfile.js";
import deleteAccount from "../../functions/accounts/deleteAccount.js";
import listManagers from "../../functions/accounts/listManagers.js";
import removeManager from "../../functions/accounts/removeManager.js";
import { manages, requireAccess } from "../../functions/server/access.js";
import { ROOT } from "../../scripts/lib/processes.js";
import { rolesOf } from "../support/accounts.js";
import { addRestaurant, addUser, read, uniqueId } from "../support/fixtures.js";
import { assertRefused, createTestContext } from "../support/server.js";

const context = createTestContext();
const editor = await addUser(context, { roles: ["editor"] });

const signUp = async () => {
	const { uid } = await context.auth.createUser({ email: `${uniqueId()}@taula.test` });
	return { uid, token: {} };
};
const assertRoles = async ({ uid }, roles, where = context) =>
	assert.deepEqual(await rolesOf(where, uid), { claims: roles, profile: roles });

test("createProfile makes a visitor, once, whatever else it is sent", async () => {
	const user = await signUp();
	const form = { displayName: " 김민지 ", language: "ko", roles: ["editor"], pushToken: "x" };
	await Promise.all([createProfile(context, user, form), createProfile(context, user, form)]);
	await createProfile(context, user, { displayName: "Other", language: "fr" });
	const { displayName, language, pushToken } = await read(context, `users/${user.uid}`);
	assert.deepEqual([displayName, language, pushToken], ["김민지", "ko", null]);
	await assertRoles(user, ["visitor"]);
});

test("a profile made before the name was known takes the name", async () => {
	const user = await signUp();
	await createProfile(context, user, { displayName: null, language: null });
	await createProfile(context, user, { displayName: "Ana" });
	assert.equal((await read(context, `users/${user.uid}`)).displayName, "Ana");
});

test("createProfile refuses bad input and a caller with no account", async () => {
	const user = await signUp();
	await assertRefused(
		createProfile(context, user, { displayName: "a".repeat(61) }),
		"name-too-long",
	);
	await assertRefused(createProfile(context, user, { language: "xx" }), "invalid-input");
	await assertRefused(createProfile(context, null), "sign-in-required");
	await assertRefused(createProfile(context, { uid: "gone", token: {} }), "sign-in-required");
});

test("the manager role comes with the first restaurant and goes with the last", async () => {
	const user = await addUser(context, { displayName: "Jordi" });
	const [first, second] = [await addRestaurant(context), await addRestaurant(context)];
	for (const { id } of [first, first, second])
		await assignManager(context, editor, { restaurantId: id, email: user.email.toUpperCase() });
	assert.deepEqual(await listManagers(context, editor, { restaurantId: first.id }), {
		managers: [{ id: user.uid, email: user.email, displayName: "Jordi" }],
	});

	await removeManager(context, editor, { restaurantId: first.id, userId: user.uid });
	await assertRefused(requireAccess(context, user, first.id, manages), "not-allowed");
	await assertRoles(user, ["visitor", "manager"]);

	await removeManager(context, editor, { restaurantId: second.id, userId: user.uid });
	await assertRoles(user, ["visitor"]);
	assert.deepEqual((await read(context, `restaurants/${second.id}`)).managerIds, []);
});

test("a manager moved between restaurants by two editors at once stays a manager", async () => {
	const user = await addUser(context, { roles: ["manager"] });
	const from = await addRestaurant(context, { managerIds: [user.uid] });
	const to = await addRestaurant(context);
	await Promise.all([
		removeManager(context, editor, { restaurantId: from.id, userId: user.uid }),
		assignManager(context, editor, { restaurantId: to.id, email: user.email }),
	]);
	await assertRoles(user, ["visitor", "manager"]);
});

test("only a living account with a verified address is assigned", async () => {
	const { id: restaurantId } = await addRestaurant(context);
	for (const [{ email }, reason] of [
		[await addUser(context, { emailVerified: false }), "account-unverified"],
		[await addUser(context, { deleting: true }), "account-not-found"],
		[{ email: "nobody@taula.test" }, "account-not-found"],
		[{ email: "nobody" }, "email-invalid"],
	]) {
		const assigning = assignManager(context, editor, { restaurantId, email });
		await assertRefused(assigning, reason, { field: "email" });
	}
	assert.deepEqual(await listManagers(context, editor, { restaurantId }), { managers: [] });
});

test("only editors assign, remove and list managers, whatever a token claims", async () => {
	const manager = await addUser(context, { roles: ["manager"] });
	const { id } = await addRestaurant(context, { managerIds: [manager.uid] });
	const data = { restaurantId: id, email: manager.email, userId: manager.uid };
	const formerEditor = { ...manager, token: { roles: ["editor"] } };
	for (const handler of [assignManager, removeManager, listManagers]) {
		await assertRefused(handler(context, formerEditor, data), "not-allowed");
		await assertRefused(handler(context, null, data), "sign-in-required");
	}
});

test("make-editor promotes a verified account and explains a refusal", async () => {
	const emulators = createEmulatorContext();
	const user = await addUser(emulators, { emailVerified: false });
	const makeEditor = () =>
		promisify(execFile)(process.execPath, ["scripts/makeEditor.js", user.email], { cwd: ROOT });
	await assert.rejects(makeEditor(), { code: 1, stderr: /is not verified/ });
	await emulators.auth.updateUser(user.uid, { emailVerified: true });
	await makeEditor();
	await assertRoles(user, ["visitor", "editor"], emulators);
	await deleteAccount(emulators, user);
});

test("a profile changes once more after its new claims are set, so that the app fetches them", async (t) => {
	const [user, { id: restaurantId }] = [await addUser(context), await addRestaurant(context)];
	const changedAt = async () => (await context.db.doc(`users/${user.uid}`).get()).updateTime;
	const setClaims = context.auth.setCustomUserClaims.bind(context.auth);
	let whenSet;
	t.mock.method(context.auth, "setCustomUserClaims", async (...args) => {
		await setClaims(...args);
		whenSet = await changedAt();
	});
	await assignManager(context, editor, { restaurantId, email: user.email });
	assert.ok((await changedAt()) > whenSet);
});

test("a manager whose sign-in account was deleted in Firebase's console can be removed", async () => {
	const { uid } = await addUser(context, { roles: ["manager"] });
	const { id } = await addRestaurant(context, { managerIds: [uid] });
	await context.auth.deleteUser(uid);
	await removeManager(context, editor, { restaurantId: id, userId: uid });
	assert.deepEqual((await read(context, `restaurants/${id}`)).managerIds, []);
});
