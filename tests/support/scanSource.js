import { readdirSync, readFileSync } from "node:fs";
import { Linter } from "eslint";

const ROOT = new URL("../../", import.meta.url);

/** The name of the function or method that a call calls. */
export const nameOf = ({ callee }) => callee?.name ?? callee?.property?.name;

/**
 * Walks the files of a folder whose text matches `pattern`. `visitorsOf(file, sourceCode)` returns
 * handlers by selector, as an ESLint rule does.
 */
export const scanSource = (folder, pattern, visitorsOf) => {
	const files = readdirSync(new URL(folder, ROOT), { recursive: true })
		.filter((file) => file.endsWith(".js") && !file.includes("node_modules"))
		.map((file) => `${folder}/${file}`);
	for (const file of files) {
		const text = readFileSync(new URL(file, ROOT), "utf8");
		if (!pattern.test(text)) continue;
		const create = ({ sourceCode }) => visitorsOf(file, sourceCode);
		const fault = new Linter()
			.verify(text, {
				languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
				plugins: { scan: { rules: { source: { create } } } },
				rules: { "scan/source": "error" },
			})
			.find(({ fatal }) => fatal);
		if (fault) throw new Error(`${file}: ${fault.message}`);
	}
};
