import { getDocFromServer, getDocsFromServer, onSnapshot } from "firebase/firestore";
import { toRecord } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { toRefusal, within } from "./refusals";

const WRITE_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;
const CACHE_GRACE_MS = 1500;

const contentOf = (snapshot) => (snapshot.docs ? snapshot.docs.map(toRecord) : toRecord(snapshot));

/**
 * Follows a document or a query, and returns the function that stops. `next` hears only what the
 * server has confirmed: cut off from it, the SDK answers from its cache, which may be empty, and
 * that is reported to `error` as "unreachable". `next` follows again once the server is back.
 */
export const watch = (source, { next, error }) => {
	let timer;
	const unsubscribe = onSnapshot(
		source,
		{ includeMetadataChanges: true },
		(snapshot) => {
			clearTimeout(timer);
			if (snapshot.metadata.fromCache)
				timer = setTimeout(() => error(new Refusal("unreachable")), CACHE_GRACE_MS);
			else next(contentOf(snapshot));
		},
		(failure) => {
			clearTimeout(timer);
			error(toRefusal(failure));
		},
	);
	return () => {
		clearTimeout(timer);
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
export const read = (source) =>
	within(
		READ_TIMEOUT_MS,
		(source.type === "document" ? getDocFromServer(source) : getDocsFromServer(source)).then(
			contentOf,
		),
	);

/** Awaits a write, which the SDK would leave pending for as long as the server is out of reach. */
export const write = (pending) => within(WRITE_TIMEOUT_MS, pending);
