import { reasonOf } from "../../functions/domain/validate.js";
import { nameOf, scanSource } from "./scanSource.js";

/** The strings that an expression can come to, as far as they are written out in it. */
const stringsOf = (node) => {
	if (node?.type === "ConditionalExpression")
		return [node.consequent, node.alternate].flatMap(stringsOf);
	if (node?.type === "LogicalExpression") return [node.left, node.right].flatMap(stringsOf);
	return typeof node?.value === "string" ? [node.value] : [];
};

/**
 * The keys that the app passes to `t`, each with its file's namespaces. Of a key that is put
 * together at run time, `key` is the fixed beginning and `partial` is set.
 */
export const sourceKeys = () => {
	const keys = [];
	scanSource("src", /\bt\(/, (file) => {
		const namespaces = [];
		return {
			CallExpression: (call) => {
				const [first, options] = call.arguments;
				if (nameOf(call) === "useTranslation") namespaces.push(...stringsOf(first));
				if (nameOf(call) !== "t") return;
				const named = stringsOf(options?.properties?.find(({ key }) => key?.name === "ns")?.value);
				const partial = first.type === "TemplateLiteral";
				for (const key of partial ? [first.quasis[0].value.cooked] : stringsOf(first))
					keys.push({ file, key, partial, namespaces: named.length > 0 ? named : namespaces });
			},
		};
	});
	return keys;
};

const REASON_FIRST = ["Refusal", "invalid", "notFound", "refuse", "cellProblem", "inTime"];
const REASON_LAST = ["within", "wholeNumberRule", "setFieldError"];
const YUP_RULES =
	/^(required|defined|typeError|min|max|length|matches|email|integer|positive|oneOf|notOneOf)$/;

const reasonArgumentOf = (call) => {
	const name = nameOf(call);
	if (REASON_FIRST.includes(name)) return call.arguments[0];
	if (name === "test") return call.arguments[1];
	return REASON_LAST.includes(name) || YUP_RULES.test(name) ? call.arguments.at(-1) : null;
};

const isCode = (text) => reasonOf(text) === text;
const isHyphenated = (text) => isCode(text) && text.includes("-");

/** Every reason that the server or the app can refuse with, mapped to a file that does. */
export const sourceReasons = () => {
	const reasons = new Map();
	const visitorsOf = (file) => {
		const add = (node, counts = isCode) => {
			for (const reason of stringsOf(node).filter(counts)) reasons.set(reason, file);
		};
		// The server's guards, such as `whyNot`, return the reason that their caller refuses with.
		const addReturned = (node) => file.startsWith("functions") && add(node, isHyphenated);
		return {
			"CallExpression, NewExpression": (call) => add(reasonArgumentOf(call)),
			"Property[key.name='reason']": ({ value }) => add(value),
			"Property[key.name='message']": ({ value }) => add(value, isHyphenated),
			"VariableDeclarator[id.name='reason']": ({ init }) => add(init),
			"AssignmentPattern[left.name='reason']": ({ right }) => add(right),
			"VariableDeclarator[id.name=/REASONS|REFUSED/] Property": ({ value }) => add(value),
			ArrowFunctionExpression: ({ body }) => addReturned(body),
			ReturnStatement: ({ argument }) => addReturned(argument),
		};
	};
	for (const folder of ["functions", "src"]) scanSource(folder, /"/, visitorsOf);
	return reasons;
};
