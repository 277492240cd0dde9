import { setTimeout as pause } from "node:timers/promises";
import { GrpcStatus } from "firebase-admin/firestore";
import { toRecord } from "../domain/records.js";
import { busy } from "../domain/Refusal.js";

const LOST_RACE = [
	GrpcStatus.FAILED_PRECONDITION,
	GrpcStatus.ALREADY_EXISTS,
	GrpcStatus.NOT_FOUND,
	GrpcStatus.ABORTED,
];
const ATTEMPTS = 60;
const LONGEST_PAUSE_MS = 400;

/** The precondition that a document is still as this snapshot saw it. */
const unchanged = (snapshot) => ({ lastUpdateTime: snapshot.updateTime });

/** Updates or creates a document, failing the commit if it was written since this snapshot. */
export const saveIfUnchanged = (transaction, snapshot, fields) =>
	snapshot.exists
		? transaction.update(snapshot.ref, fields, unchanged(snapshot))
		: transaction.create(snapshot.ref, fields);

/**
 * Runs `decide`, which reads without locks and returns `{result, write?}`, and commits `write` in
 * one transaction. Where a precondition fails, or it returns `{stale: true}`, it decides again.
 * Transactions that lock what they read time out under a burst; this lets one caller win each round.
 */
export const commitOptimistically = async (db, decide) => {
	for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
		const { result, write, stale } = await decide(attempt);
		if (stale) continue;
		try {
			if (write)
				await db.runTransaction(async (transaction) => write(transaction), { maxAttempts: 1 });
			return result;
		} catch (error) {
			if (!LOST_RACE.includes(error.code)) throw error;
		}
		await pause(Math.random() * Math.min(LONGEST_PAUSE_MS, 25 * 2 ** attempt));
	}
	throw busy();
};

/** Gives a document that was just read the fields, if any, that `dueOf(record)` returns for it. */
export const updateIfDue = (first, dueOf) =>
	commitOptimistically(first.ref.firestore, async (attempt) => {
		const snapshot = attempt === 0 ? first : await first.ref.get();
		const fields = snapshot.exists && dueOf(toRecord(snapshot));
		return { write: fields && ((transaction) => saveIfUnchanged(transaction, snapshot, fields)) };
	});
