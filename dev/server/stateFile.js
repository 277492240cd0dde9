import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";

export const STATE_FOLDER = new URL("../.state/", import.meta.url);

/** The emulator runs functions in several processes, so stand-ins keep their state in files. */
export const stateFile = (name) => {
	mkdirSync(STATE_FOLDER, { recursive: true });
	const path = new URL(name, STATE_FOLDER);
	return {
		read: () => readFileSync(path, { encoding: "utf8", flag: "a+" }),
		write: (text) => writeFileSync(path, text),
		append: (text) => appendFileSync(path, text),
	};
};

/** A list that every process can add to. */
export const stateList = (name) => {
	const file = stateFile(`${name}.jsonl`);
	return {
		add: (item) => file.append(`${JSON.stringify(item)}\n`),
		all: () =>
			file
				.read()
				.split("\n")
				.filter(Boolean)
				.map((line) => JSON.parse(line)),
		clear: () => file.write(""),
	};
};
