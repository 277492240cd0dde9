import { readdirSync, readFileSync } from "node:fs";
import { Linter } from "eslint";

const ROOT = new URL("../../", import.meta.url);

const nameOf = ({ callee }) => callee?.name ?? callee?.property?.name;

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

const queriesIn = (file, text) => {
	const queries = new Map();
	const create = ({ sourceCode }) => ({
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
	});
	const [fault] = new Linter()
		.verify(text, {
			languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
			plugins: { scan: { rules: { queries: { create } } } },
			rules: { "scan/queries": "error" },
		})
		.filter(({ fatal }) => fatal);
	if (fault) throw new Error(`${file}: ${fault.message}`);
	return [...queries.values()];
};

/**
 * The Firestore queries written in a folder's code. A clause is a field with its operator or its
 * direction; a computed field is undefined. `partial` marks a query given more clauses at run time.
 */
export const sourceQueries = (folder) =>
	readdirSync(new URL(folder, ROOT), { recursive: true })
		.filter((file) => file.endsWith(".js") && !file.includes("node_modules"))
		.flatMap((file) => {
			const text = readFileSync(new URL(`${folder}/${file}`, ROOT), "utf8");
			return /\b(where|orderBy)\(/.test(text) ? queriesIn(`${folder}/${file}`, text) : [];
		});
