import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { MAIL_PORT } from "../dev/addresses.js";
import { startMailCatcher } from "../dev/mailCatcher.js";
import { serveBuiltApp } from "./lib/app.js";
import { startEmulators } from "./lib/emulators.js";
import { findChromium, requireFreePorts } from "./lib/prerequisites.js";
import { main, run, Stop } from "./lib/processes.js";

// `npm test` runs every suite; `npm run test:<suite> -- <name>` runs the files of one that match.
const [only, ...names] = process.argv.slice(2);

let emulators;
const needEmulators = () => (emulators ??= startEmulators({ oneProcess: true }));

const nodeTests = (suite) => {
	const files = readdirSync(`tests/${suite}`).filter(
		(file) =>
			file.endsWith(".test.js") &&
			(names.length === 0 || names.some((name) => file.includes(name))),
	);
	if (files.length === 0) throw new Stop(`No test in tests/${suite} matches.`);
	return run("node", [
		"--test",
		"--test-reporter=spec",
		`--test-concurrency=${Math.min(3, availableParallelism())}`,
		...files.map((file) => `tests/${suite}/${file}`),
	]);
};

const SUITES = {
	unit: () => nodeTests("unit"),
	screens: () => run("npx", ["jest", `--maxWorkers=${availableParallelism()}`, ...names]),
	rules: () => needEmulators().then(() => nodeTests("rules")),
	functions: () => needEmulators().then(() => nodeTests("functions")),
	e2e: async () => {
		findChromium();
		await requireFreePorts({ mail: MAIL_PORT });
		await Promise.all([needEmulators(), serveBuiltApp()]);
		await startMailCatcher();

		await run("npx", ["playwright", "test", ...names], { env: { E2E_OWNS_EMULATORS: "true" } });
	},
};

main(async () => {
	if (only && !SUITES[only]) throw new Stop(`The suites are ${Object.keys(SUITES).join(", ")}.`);
	for (const suite of only ? [only] : Object.keys(SUITES)) {
		console.log(`\n# ${suite}`);
		console.time(suite);
		await SUITES[suite]();
		console.timeEnd(suite);
	}
});
