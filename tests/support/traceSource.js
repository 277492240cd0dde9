import { posix } from "node:path";
import { scanSource } from "./scanSource.js";

const isFunction = (node) => node.type.includes("Function");
const functionAround = ({ parent }) => (isFunction(parent) ? parent : functionAround(parent));
const programOf = (node) => (node.parent ? programOf(node.parent) : node);
const moduleOf = (path) => path.replace(/\.js$/, "");

/** The `calls` in some folders' code, and ways to trace a value there back to where it is written. */
export const createTracer = (folders) => {
	const [sources, calls, returns] = [new Map(), [], []];
	for (const folder of folders) {
		scanSource(folder, /\b(collection\w*|query|where|orderBy|aggregate)\(/, (file, code) => ({
			Program: (program) => void sources.set(program, { file, code }),
			CallExpression: (call) => void calls.push(call),
			"ReturnStatement[argument]": ({ argument }) => void returns.push(argument),
		}));
	}
	const sourceOf = (node) => sources.get(programOf(node));

	const variableOf = (identifier) => {
		const { file, code } = sourceOf(identifier);
		let scope = code.getScope(identifier);
		while (scope && !scope.set.has(identifier.name)) scope = scope.upper;
		const variable = scope?.set.get(identifier.name);
		const { type, node, parent } = variable?.defs[0] ?? {};
		if (type !== "ImportBinding") return variable;
		const from = moduleOf(posix.join(file, "..", parent.source.value));
		const exporter = [...sources.values()].find((source) => moduleOf(source.file) === from);
		return exporter?.code.scopeManager.globalScope.childScopes[0].set.get(node.imported?.name);
	};

	/** A constant's value, or the arguments that a parameter is called with. */
	const originsOf = (identifier) => {
		const { type, node, parent, name } = variableOf(identifier)?.defs[0] ?? {};
		if (type === "FunctionName") return [node];
		if (type === "Variable")
			return parent.kind === "const" && node.id === name && node.init ? [node.init] : [];
		if (type !== "Parameter") return [];
		const [callee] = sourceOf(node).code.getDeclaredVariables(node.id ? node : node.parent);
		const passed = calls
			.filter((call) => callee && variableOf(call.callee) === callee)
			.map((call) => call.arguments[node.params.indexOf(name)]);
		return passed.every(Boolean) ? passed : [];
	};

	return {
		calls,
		originsOf,
		fileOf: (node) => sourceOf(node).file,
		nameFor: (node) => `${sourceOf(node).file}: ${sourceOf(node).code.getText(node)}`,
		/** The expressions that a call can return. */
		resultsOf: ({ callee }) =>
			originsOf(callee)
				.filter(isFunction)
				.flatMap((called) =>
					called.expression
						? [called.body]
						: returns.filter((result) => functionAround(result) === called),
				),
	};
};
