import { getDocFromServer, getDocsFromServer, onSnapshot } from "firebase/firestore";
import { toRecord } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { PATIENCE_MS } from "../utils/waits.js";
import { timeRead } from "./readTimer.js";
import { rethrowAsRefusal, rethrowAsUnconfirmed, toRefusal, within } from "./refusals.js";

const CACHE_GRACE_MS = 1500;

const hasContent = (snapshot) => (snapshot.docs ? !snapshot.empty : snapshot.exists());
const contentOf = (snapshot) => (snapshot.docs ? snapshot.docs.map(toRecord) : toRecord(snapshot));

/**
 * Follows a document or a query, and returns the function that stops. `next` hears only what the
 * server has said, with this phone's own writes laid over it. Cut off, the SDK answers from a cache
 * that may be empty, or on a stalled connection not at all: `error` hears of either as
 * "unreachable", and `next` follows again once the server is back.
 */
export const watch = (source, { next, error }, options) => {
	const giveUp = () => error(new Refusal("unreachable"));
	const stopTiming = timeRead(giveUp, options);
	let grace;
	const stopWaiting = () => {
		stopTiming();
		clearTimeout(grace);
	};
	let isFirst = true;
	const unsubscribe = onSnapshot(
		source,
		{ includeMetadataChanges: true },
		(snapshot) => {
			const { fromCache } = snapshot.metadata;
			// What other listeners hold is offered at once, and tells nothing of the connection.
			if (isFirst && fromCache && hasContent(snapshot)) return;
			isFirst = false;
			stopWaiting();
			if (fromCache) grace = setTimeout(giveUp, CACHE_GRACE_MS);
			else next(contentOf(snapshot));
		},
		(failure) => {
			stopWaiting();
			error(toRefusal(failure));
		},
	);
	return () => {
		stopWaiting();
		unsubscribe();
	};
};

/** `watch` for a document that, to those whom the rules turn away, does not exist. */
export const watchIfAllowed = (source, { next, error }) =>
	watch(source, {
		next,
		error: (refusal) => (refusal.reason === "not-allowed" ? next(null) : error(refusal)),
	});

/** A document's record, or a query's records, from the server. */
export const read = (source, options) =>
	new Promise((resolve, reject) => {
		(source.type === "document" ? getDocFromServer(source) : getDocsFromServer(source))
			.finally(timeRead(() => reject(new Refusal("unreachable")), options))
			.then(contentOf)
			.catch(rethrowAsRefusal)
			.then(resolve, reject);
	});

/** Awaits a write for a limited time. The SDK goes on trying it for as long as the app runs. */
export const write = (pending) => within(PATIENCE_MS.answer, pending).catch(rethrowAsUnconfirmed);
