import { isDeepStrictEqual } from "node:util";
import { EMULATOR_PORTS, LOOPBACK } from "../../dev/addresses.js";

// These take a context from `createTestContext`. Only the REST API reads all collections at once.

const rootOf = ({ projectId }) => `projects/${projectId}/databases/(default)/documents`;

const askEmulator = async (context, method, body) => {
	const response = await fetch(
		`http://${LOOPBACK}:${EMULATOR_PORTS.firestore}/v1/${rootOf(context)}:${method}`,
		{ method: "POST", headers: { Authorization: "Bearer owner" }, body: JSON.stringify(body) },
	);
	if (!response.ok) throw new Error(await response.text());
	return response.json();
};

/** The fields of every document, by path, as the REST API gives them. */
export const documentsOf = async (context) => {
	const rows = await askEmulator(context, "runQuery", {
		structuredQuery: { from: [{ allDescendants: true }] },
	});
	return Object.fromEntries(
		rows
			.flatMap(({ document }) => document ?? [])
			.map(({ name, fields }) => [name.slice(rootOf(context).length + 1), fields]),
	);
};

/** All that a project holds: its `documents` by path and its sign-in `accounts` by id. */
export const stateOf = async (context) => {
	const [documents, { users }] = await Promise.all([
		documentsOf(context),
		context.auth.listUsers(),
	]);
	const accounts = users.map(({ uid, email, emailVerified, customClaims, passwordHash }) => [
		uid,
		{ email, emailVerified, customClaims, passwordHash },
	]);
	return { documents, accounts: Object.fromEntries(accounts) };
};

/** A state to start other projects from. Passwords cannot be copied, so it has none. */
export const templateOf = async (context) => {
	const state = await stateOf(context);
	for (const account of Object.values(state.accounts)) account.passwordHash = undefined;
	return state;
};

/** The keys under which two objects differ. */
export const differingKeys = (one, other) =>
	Object.keys({ ...one, ...other }).filter((key) => !isDeepStrictEqual(one[key], other[key]));

/** Brings a project from the state that it is in to another, which comes from `templateOf`. */
export const restore = async (context, wanted, present = { documents: {}, accounts: {} }) => {
	const writes = differingKeys(wanted.documents, present.documents).map((path) => {
		const [name, fields] = [`${rootOf(context)}/${path}`, wanted.documents[path]];
		return fields ? { update: { name, fields } } : { delete: name };
	});
	if (writes.length > 0) await askEmulator(context, "commit", { writes });
	const uids = differingKeys(wanted.accounts, present.accounts);
	if (uids.length === 0) return;
	await context.auth.deleteUsers(uids);
	await context.auth.importUsers(uids.map((uid) => ({ ...wanted.accounts[uid], uid })));
};
