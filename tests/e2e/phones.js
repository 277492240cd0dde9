import { readFileSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { createInstance } from "i18next";
import { createEmulatorContext } from "../../dev/emulatorContext.js";
import { LIMITS } from "../../functions/domain/limits.js";
import { openPhone } from "../support/browser.js";
import { emptyFirestore } from "../support/emulators.js";

export { expect };

const context = createEmulatorContext();

export const test = base.extend({
	/** The server's context. The guide starts empty, unless the emulators are a developer's own. */
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
	server: async ({}, use) => {
		if (process.env.E2E_OWNS_EMULATORS) await emptyFirestore();
		await use(context);
		if (process.env.E2E_OWNS_EMULATORS) context.clock.reset();
	},

	/**
	 * `openPhone`, for as many phones as a test needs. `prepare(page)` runs before the app loads.
	 * An uncaught error on a phone fails the test.
	 */
	phone: async ({ browser, server: _emptied }, use) => {
		const pages = [];
		const errors = [];
		await use(async ({ path = "/", prepare, ...options } = {}) => {
			const page = await openPhone(browser, { ...options, path: null });
			pages.push(page.on("pageerror", (error) => errors.push(error.message)));
			await prepare?.(page);
			await page.goto(path, { timeout: 90_000 });
			return page;
		});
		await Promise.all(pages.map((page) => page.context().close()));
		expect(errors).toEqual([]);
	},
});

/** The app's own texts in a language: `textsIn("ko")("guide:book")`. */
export const textsIn = (lng) => {
	const i18n = createInstance();
	i18n.init({
		lng,
		resources: {},
		defaultNS: "common",
		interpolation: { escapeValue: false, defaultVariables: { limits: LIMITS } },
	});
	return (key, options) => {
		const namespace = key.includes(":") ? key.split(":")[0] : "common";
		i18n.addResourceBundle(
			lng,
			namespace,
			JSON.parse(readFileSync(`src/locales/${lng}/${namespace}.json`, "utf8")),
		);
		return i18n.t(key, options);
	};
};

const byRole = (role) => (scope, name) =>
	scope.getByRole(role, { name, exact: typeof name === "string" });

// A string is a whole name; a RegExp may be part of one. Covered screens have no roles.
export const button = byRole("button");
export const checkbox = byRole("checkbox");
export const field = byRole("textbox");
export const heading = byRole("heading");
export const radio = byRole("radio");
export const tab = byRole("tab");

/** A text on the screen in front. Other tabs stay in the page, hidden from assistive technology. */
export const text = (page, content) =>
	page.getByText(content).and(page.locator(":visible:not([aria-hidden=true] *):not([inert] *)"));
