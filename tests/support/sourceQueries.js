import { nameOf, scanSource } from "./scanSource.js";

/** The `query(…)` call that a clause is part of, or the end of its chain of methods. */
const queryOf = (clause) => {
	let node = clause;
	if (clause.callee.type === "MemberExpression") {
		while (node.parent.object === node || node.parent.callee === node) node = node.parent;
		return node;
	}
	while (node && nameOf(node) !== "query") node = node.parent;
	return node ?? clause.parent;
};

/**
 * The Firestore queries written in a folder's code. A clause is a field with its operator or its
 * direction; a computed field is undefined. `partial` marks a query given more clauses at run time.
 */
export const sourceQueries = (folder) => {
	const queries = new Map();
	scanSource(folder, /\b(where|orderBy)\(/, (file, sourceCode) => ({
		"CallExpression:exit": (node) => {
			const [field, mode = "asc"] = node.arguments.map(({ value }) => value);
			if (!["where", "orderBy"].includes(nameOf(node))) return;
			if (nameOf(node.arguments[0]) === "documentId") return;
			const whole = queryOf(node);
			const source = sourceCode.getText(whole);
			queries.set(whole, {
				file,
				collection: /collection\((?:db, )?"(\w+)"/.exec(source)?.[1],
				partial: source.includes("..."),
				clauses: [...(queries.get(whole)?.clauses ?? []), [field, mode]],
			});
		},
	}));
	return [...queries.values()];
};
