import { APP_URL, LOOPBACK } from "../../dev/addresses.js";
import { devClock } from "../../dev/server/clock.js";
import { findChromium } from "../../scripts/lib/prerequisites.js";

export const launchOptions = () => ({
	executablePath: findChromium(),
	args: [
		"--disable-background-networking",
		"--disable-component-update",
		"--disable-sync",
		`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
	],
});

const prepareStorage = (entries) => {
	for (const [key, value] of Object.entries(entries)) {
		if (value && !localStorage.getItem(key)) localStorage.setItem(key, JSON.stringify(value));
	}
};

/**
 * Opens the app at `path` on a new phone, on the server's clock. With `language: null` the phone is
 * a fresh install, and with `login` it is signed in. `settings` are further stored settings, `dev`
 * the options of dev/app/options.js, and the rest goes to Playwright's `newContext`.
 */
export const openPhone = async (
	browser,
	{ path = "/", language = "en", login, settings, dev, ...options } = {},
) => {
	const context = await browser.newContext({
		baseURL: APP_URL,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
		timezoneId: "Europe/Madrid",
		...options,
	});
	await context.addInitScript(prepareStorage, {
		taulaDev: { clockOffset: devClock.now() - Date.now(), login, ...dev },
		"taula/settings": language && { version: 1, savedAt: 0, data: { language, ...settings } },
	});
	// Against `npm run dev`, saving a file would otherwise reload the page in mid-test.
	await context.routeWebSocket(/\/(hot|message)$/, () => {});
	const page = await context.newPage();
	if (path) await page.goto(path, { timeout: 90_000 });
	return page;
};
