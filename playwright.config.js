import { defineConfig } from "@playwright/test";
import { launchOptions } from "./tests/support/browser.js";

export default defineConfig({
	testDir: "tests/e2e",
	// The tests share one set of emulators, which each of them empties.
	workers: 1,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: "only-on-failure" },
});
