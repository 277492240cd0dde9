import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { PROJECT_ID } from "../dev/addresses.js";
import { LOGINS } from "../dev/logins.js";
import { main, run, Stop } from "./lib/processes.js";

const PLATFORMS = ["android", "ios"];
const DEV_WORDS = [
	PROJECT_ID,
	...Object.values(LOGINS).flatMap(({ email, password }) => [email, password]),
];
const DEV_SOURCE = /^\/?(dev|tests|scripts|bench)\//;

const check = (platform) => {
	const folder = join("dist/_expo/static/js", platform);
	const bundle = join(
		folder,
		readdirSync(folder).find((file) => file.endsWith(".hbc")),
	);
	const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8"));
	if (!sources.some((source) => /^\/?src\//.test(source)))
		throw new Stop(`The ${platform} source map names none of the app's files.`);

	// Either fault would close the app as it starts, and no browser would show it.
	const copiesOf = (path) => sources.filter((source) => source.includes(path)).length;
	if (copiesOf("/@firebase/app/") !== 1 || copiesOf("/@firebase/auth/dist/rn/index.js") !== 1)
		throw new Stop(`The ${platform} bundle needs one Firebase app and Auth's build for phones.`);

	const bytes = readFileSync(bundle);
	const leaks = [
		...sources.filter((source) => DEV_SOURCE.test(source)),
		...DEV_WORDS.filter((word) => bytes.includes(word)),
	];
	if (leaks.length > 0)
		throw new Stop(`The ${platform} bundle holds development code: ${leaks.join(", ")}`);
	console.log(`${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB, nothing from dev/`);
};

main(async () => {
	await run("npx", [
		"expo",
		"export",
		"--source-maps",
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
	]);
	PLATFORMS.forEach(check);
});
