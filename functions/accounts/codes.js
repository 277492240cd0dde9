import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import * as logger from "firebase-functions/logger";
import { CODE_LENGTH } from "../domain/accountSchemas.js";
import { LIMITS } from "../domain/limits.js";
import { toRecord } from "../domain/records.js";
import { busy, invalid, Refusal } from "../domain/Refusal.js";
import { HOUR, MINUTE } from "../domain/time.js";
import { commitOptimistically, saveIfUnchanged, updateIfDue } from "../server/optimistic.js";
import { Overdue } from "../domain/within.js";

// A `claim` is `{email, purpose, uid}`, and a code opens only the claim that it was made for. An
// address with no account has no `uid` and is otherwise treated alike, so no answer reveals it.

const NO_CODE = {
	triesLeft: 0,
	requestedAt: [],
	used: false,
	finished: false,
	sentFor: null,
	runsUntil: 0,
};

// A callable is cut off after a minute.
const LONGEST_EFFECT = MINUTE;

const digestOf = (text) => createHash("sha256").update(text).digest("hex");

const codeRef = (db, { email }) => db.doc(`codes/${digestOf(email)}`);

const hashOf = ({ purpose, uid }, salt, ...secrets) =>
	promisify(scrypt)(JSON.stringify([purpose, uid, ...secrets]), salt, 32);

const isCurrent = (stored, now) => stored?.triesLeft > 0 && stored.expiresAt > now;

const withAnotherRequest = (requestedAt = [], now) => {
	const recent = requestedAt.filter((time) => time > now - HOUR);
	if (recent.length < LIMITS.codesPerHour) return [...recent, now];
	const minutes = Math.ceil((recent[0] + HOUR - now) / MINUTE);
	throw new Refusal("too-many-codes", { minutes }, "resource-exhausted");
};

/** Changes the code that has this salt, unless another has replaced it. */
const amend = async (ref, salt, fieldsOf) =>
	updateIfDue(await ref.get(), (stored) => salt.equals(stored.salt) && fieldsOf(stored));

/**
 * Replaces the address's code and hands the new one to `send`, unless the present one was made for
 * this `requestId`. A code that surely was not sent, and that nobody has guessed at, is taken back.
 */
export const issueCode = async ({ db, clock }, claim, send, requestId) => {
	const ref = codeRef(db, claim);
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	const salt = randomBytes(16);
	const hash = await hashOf(claim, salt, code);
	const sentFor = requestId
		? digestOf(JSON.stringify([claim.purpose, claim.uid, requestId]))
		: null;

	const replaced = await commitOptimistically(db, async () => {
		const snapshot = await ref.get();
		const [stored, now] = [toRecord(snapshot), clock.now()];
		if (sentFor && stored?.sentFor === sentFor && !stored.used && isCurrent(stored, now)) return {};
		const fields = {
			...NO_CODE,
			salt,
			hash,
			sentFor,
			triesLeft: LIMITS.codeTries,
			requestedAt: withAnotherRequest(stored?.requestedAt, now),
			expiresAt: new Date(now + LIMITS.codeMinutes * MINUTE),
			discardAt: new Date(now + HOUR),
		};
		return {
			result: { ...NO_CODE, ...snapshot.data() },
			write: (transaction) => saveIfUnchanged(transaction, snapshot, fields),
		};
	});
	if (!replaced) return;

	try {
		await send(code);
	} catch (cause) {
		const takesBack = ({ triesLeft, used }) =>
			!(cause instanceof Overdue) && triesLeft === LIMITS.codeTries && !used;
		await amend(ref, salt, (stored) => ({ ...(takesBack(stored) && replaced), sentFor: null }));
		logger.error("A code could not be mailed", cause);
		throw new Refusal("mail-failed", {}, "unavailable");
	}
};

/**
 * Uses the code up, or refuses it. A try is counted before its outcome is told. Since an answer can
 * be lost, a used code still passes for the request that used it: the same claim and `password`.
 * `effect` is what the code allows, and is not run again while it runs or once it has finished.
 */
export const redeemCode = async ({ db, clock }, claim, code, { password = "", effect } = {}) => {
	const ref = codeRef(db, claim);
	const { isRight, stored } = await commitOptimistically(db, async () => {
		const snapshot = await ref.get();
		const stored = toRecord(snapshot);
		if (!isCurrent(stored, clock.now())) throw invalid("code-expired", { field: "code" });
		const { salt, used } = stored;
		const hashOnceUsed = () => hashOf(claim, salt, code, password);
		const hash = await (used ? hashOnceUsed() : hashOf(claim, salt, code));
		const isRight = timingSafeEqual(stored.hash, hash) && Boolean(claim.uid);
		if (isRight && stored.runsUntil > clock.now()) throw busy();
		const runsUntil = effect && !stored.finished ? clock.now() + LONGEST_EFFECT : 0;
		const fields = isRight
			? { used: true, hash: used ? hash : await hashOnceUsed(), runsUntil }
			: { triesLeft: stored.triesLeft - 1 };
		return {
			result: { isRight, stored },
			write: (transaction) => saveIfUnchanged(transaction, snapshot, fields),
		};
	});
	if (!isRight) throw invalid(stored.used ? "code-expired" : "code-wrong", { field: "code" });
	if (!effect || stored.finished) return;
	try {
		await effect();
	} catch (error) {
		await amend(ref, stored.salt, () => ({ runsUntil: 0 }));
		throw error;
	}
	await amend(ref, stored.salt, () => ({ runsUntil: 0, finished: true }));
};
