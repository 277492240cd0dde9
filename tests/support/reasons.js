import { readdirSync, readFileSync } from "node:fs";

const ENGLISH = new URL("../../src/locales/en/", import.meta.url);

/** Every refusal reason that the app has a text for. */
export const TRANSLATED_REASONS = readdirSync(ENGLISH)
	.filter((file) => file.endsWith(".json"))
	.flatMap((file) => Object.keys(JSON.parse(readFileSync(new URL(file, ENGLISH))).reasons ?? {}));
