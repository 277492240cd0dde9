const FILTERS = {
	"==": "ASCENDING",
	in: "ASCENDING",
	"array-contains": "CONTAINS",
	"array-contains-any": "CONTAINS",
};
const ORDERS = { asc: "ASCENDING", desc: "DESCENDING" };

/**
 * An index lists a query's equalities in any order, then its orderings, then its other ranges, then
 * what it adds up. Ranges and the closing document id take the direction of the last ordering.
 */
const needsOf = ({ clauses }) => {
	const having = (kinds) => clauses.filter(([, mode]) => kinds[mode]);
	const entries = (kinds) => having(kinds).map(([field, mode]) => `${field} ${kinds[mode]}`);
	const ordered = having(ORDERS).filter(([field]) => field !== "__name__");
	const last = ORDERS[ordered.at(-1)?.[1] ?? "asc"];
	const unordered = (isWanted) =>
		clauses
			.filter(([field, mode]) => isWanted(mode) && !ordered.some(([other]) => other === field))
			.map(([field]) => `${field} ${last}`)
			.sort();
	const order = new Set([
		...entries(ORDERS),
		...unordered((mode) => !FILTERS[mode] && !ORDERS[mode] && mode !== "aggregate"),
		...unordered((mode) => mode === "aggregate"),
	]);
	order.delete(`__name__ ${last}`);
	return { filters: entries(FILTERS).sort(), order: [...order] };
};

const serves = ({ collectionGroup, fields }, query) => {
	const { filters, order } = needsOf(query);
	const head = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
	const tail = head.splice(-order.length);
	return (
		collectionGroup === query.collection &&
		tail.join() === order.join() &&
		head.sort().join() === filters.join()
	);
};

// Firestore's own single-field indexes serve one ordering, or any number of equalities.
const isCompound = (query) => {
	const { filters, order } = needsOf(query);
	return order.length > 0 && filters.length + order.length > 1;
};

const isExempt = ({ collection, clauses }, { collectionGroup, fieldPath }) =>
	collection === collectionGroup &&
	clauses.some(([field]) => fieldPath === "*" || `${field}.`.startsWith(`${fieldPath}.`));

/** Where `sourceQueries` and the content of a firestore.indexes.json disagree. */
export const compareWithIndexes = (queries, { indexes, fieldOverrides }) => {
	const compound = queries.filter(isCompound);
	return {
		unserved: compound.filter((query) => !indexes.some((index) => serves(index, query))),
		unused: indexes.filter((index) => !compound.some((query) => serves(index, query))),
		exempt: queries.filter((query) => fieldOverrides.some((each) => isExempt(query, each))),
	};
};
