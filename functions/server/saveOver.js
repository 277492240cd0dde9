import { unchanged } from "./optimistic.js";

/** A `write` for `commitOptimistically` that holds only if the document, or its absence, is as read. */
export const saveOver = (snapshot, fields) => (transaction) =>
	snapshot.exists
		? transaction.update(snapshot.ref, fields, unchanged(snapshot))
		: transaction.create(snapshot.ref, fields);
