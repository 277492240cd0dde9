import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { CODE_LENGTH } from "../domain/accountSchemas.js";
import { LIMITS } from "../domain/limits.js";
import { toRecord } from "../domain/records.js";
import { invalid, Refusal } from "../domain/Refusal.js";
import { HOUR, MINUTE } from "../domain/time.js";
import { commitOptimistically, unchanged } from "../server/optimistic.js";
import { saveOver } from "../server/saveOver.js";

// A `claim` is `{email, purpose, uid}`, and a code opens only the claim that it was made for. An
// address with no account has no `uid` and is otherwise treated alike, so no answer reveals it.

const codeRef = (db, { email }) =>
	db.doc(`codes/${createHash("sha256").update(email).digest("hex")}`);

const hashOf = ({ purpose, uid }, code, salt) =>
	promisify(scrypt)(JSON.stringify([purpose, uid, code]), salt, 32);

/** Returns a new code, which replaces the address's last one. */
export const issueCode = async ({ db, clock }, claim) => {
	const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
	const salt = randomBytes(16);
	const hash = await hashOf(claim, code, salt);
	return commitOptimistically(db, async () => {
		const snapshot = await codeRef(db, claim).get();
		const now = clock.now();
		const recent = (snapshot.get("requestedAt") ?? []).filter((time) => time > now - HOUR);
		if (recent.length >= LIMITS.codesPerHour) {
			const minutes = Math.ceil((recent[0] + HOUR - now) / MINUTE);
			throw new Refusal("too-many-codes", { minutes }, "resource-exhausted");
		}
		const fields = {
			salt,
			hash,
			triesLeft: LIMITS.codeTries,
			requestedAt: [...recent, now],
			expiresAt: new Date(now + LIMITS.codeMinutes * MINUTE),
			discardAt: new Date(now + HOUR),
		};
		return { result: code, write: saveOver(snapshot, fields) };
	});
};

/** Uses the code up, or refuses it. A try is counted before its outcome is told. */
export const redeemCode = async ({ db, clock }, claim, code) => {
	const isRight = await commitOptimistically(db, async () => {
		const snapshot = await codeRef(db, claim).get();
		const stored = toRecord(snapshot);
		if (!stored?.triesLeft || stored.expiresAt <= clock.now())
			throw invalid("code-expired", { field: "code" });
		const result = timingSafeEqual(stored.hash, await hashOf(claim, code, stored.salt));
		const triesLeft = result ? 0 : stored.triesLeft - 1;
		return {
			result,
			write: (transaction) => transaction.update(snapshot.ref, { triesLeft }, unchanged(snapshot)),
		};
	});
	if (!isRight || !claim.uid) throw invalid("code-wrong", { field: "code" });
};
