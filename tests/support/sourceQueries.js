import { nameOf } from "./scanSource.js";
import { createTracer } from "./traceSource.js";

const CLAUSES = ["where", "orderBy", "sum", "average"];
const JOINS = ["query", "aggregate", "getAggregateFromServer"];
const NEUTRAL = /^(limit|select|count|(start|end)(At|After|Before))$/;
// These change which index a query needs in ways that are not worked out here.
const UNSUPPORTED = ["collectionGroup", "limitToLast", "or"];

/** Every way to take one list from each of `choices`, joined. */
const combine = (choices) =>
	choices.reduce((all, lists) => all.flatMap((a) => lists.map((b) => [...a, ...b])), [[]]);

const isFilterOrOrder = (call) => ["where", "orderBy"].includes(nameOf(call));

const isExtended = ({ parent }) =>
	[...CLAUSES, ...JOINS].includes(nameOf(parent) ?? parent.property?.name) ||
	(NEUTRAL.test(parent.property?.name) && isExtended(parent.parent));

/**
 * Every form that the Firestore queries in some folders can take: `{at, collection, clauses}`, where
 * a clause is a field with its operator, its direction or "aggregate". What the source does not tell
 * is listed in `unread` as "<file>: <expression>", until `given` holds its values under that name.
 */
export const sourceQueries = (folders, given = {}) => {
	const { calls, fileOf, nameFor, originsOf, resultsOf } = createTracer(folders);
	const unread = new Set();
	const reached = new Set();

	// A condition or a given expression has one value throughout a form of a query.
	let chosen, undecided;
	const choose = (name, options) => {
		if (!(name in chosen)) undecided ??= { name, options };
		return chosen[name] ?? options[0];
	};

	// An expression's forms are lists of parts: strings, `{collection}` and `[field, mode]`.
	const formsOfAll = (nodes) => combine(nodes.map(formsOf));
	const traced = (nodes) => nodes.length > 0 && nodes.flatMap(formsOf);
	const asPart = (nodes, make) => formsOfAll(nodes).map((strings) => [make(...strings)]);

	const formsOfCall = (call) => {
		const [name, args, { object }] = [nameOf(call), call.arguments, call.callee];
		const added = (forms) => (object ? combine([formsOf(object), forms]) : forms);
		if (name === "documentId") return [["__name__"]];
		if (name === "collection") return asPart(args.slice(-1), (collection) => ({ collection }));
		if (isFilterOrOrder(call))
			return added(asPart(args.slice(0, 2), (field, mode = "asc") => [field, mode]));
		if (CLAUSES.includes(name)) return asPart(args, (field) => [field, "aggregate"]);
		if (JOINS.includes(name)) return added(formsOfAll(args));
		return NEUTRAL.test(name) ? added([[]]) : traced(resultsOf(call));
	};

	const READERS = {
		Literal: ({ value }) => [[value]],
		TemplateLiteral: ({ quasis, expressions }) =>
			asPart(expressions, (...strings) =>
				String.raw({ raw: quasis.map(({ value }) => value.cooked) }, ...strings),
			),
		ConditionalExpression: ({ test, consequent, alternate }) =>
			formsOf(choose(nameFor(test), [true, false]) ? consequent : alternate),
		ArrayExpression: ({ elements }) => formsOfAll(elements),
		ObjectExpression: ({ properties }) => formsOfAll(properties),
		Property: ({ value }) => formsOf(value),
		SpreadElement: ({ argument }) => formsOf(argument),
		Identifier: (node) => traced(originsOf(node)),
		CallExpression: formsOfCall,
	};

	function formsOf(node) {
		const name = nameFor(node);
		reached.add(node);
		if (given[name]) return [[choose(name, given[name])].flat()];
		const forms = READERS[node.type]?.(node);
		if (!forms) unread.add(name);
		return forms || [];
	}

	const formsOfQuery = (call, decided = {}) => {
		[chosen, undecided] = [decided, null];
		const forms = formsOf(call);
		if (!undecided) return forms;
		const { name, options } = undecided;
		return options.flatMap((option) => formsOfQuery(call, { ...decided, [name]: option }));
	};

	const isWhole = (call) =>
		(JOINS.includes(nameOf(call)) || (call.callee.object && isFilterOrOrder(call))) &&
		!isExtended(call);
	const queries = calls.filter(isWhole).flatMap((call) =>
		formsOfQuery(call).map(([{ collection }, ...clauses]) => ({
			at: `${fileOf(call)}:${call.loc.start.line}`,
			collection,
			clauses,
		})),
	);
	const isGiven = (node) => node && (given[nameFor(node)] || isGiven(node.parent));
	for (const call of calls) {
		const isLoose = isFilterOrOrder(call) && !reached.has(call) && !isGiven(call);
		if (isLoose || UNSUPPORTED.includes(nameOf(call))) unread.add(nameFor(call));
	}
	const used = new Set([...reached].map(nameFor));
	const needless = Object.keys(given).filter((name) => !used.has(name));
	const distinct = new Map(queries.map((query) => [JSON.stringify(query), query]));
	return { queries: [...distinct.values()], unread: [...unread], needless };
};
