import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { LIMITS } from "../../functions/domain/limits.js";
import { privacyPolicy } from "../../functions/domain/privacy/index.js";
import { renderPage } from "../../functions/web/renderPage.js";
import { TEXTS } from "../../functions/web/texts/index.js";
import { colors } from "../../src/utils/styles/theme.js";

/** The texts' keys, each with the numbers that it quotes or the arguments that it takes. */
const outlineOf = (texts) =>
	JSON.stringify(texts, (_key, value) => {
		if (typeof value === "function") return value.length;
		return typeof value === "string" ? value.replace(/\D/g, "") : value;
	});

test("every language has English's texts, and its periods in the privacy policy", () => {
	assert.match(privacyPolicy("en").sections.bookings.text, RegExp(` ${LIMITS.contactDays} days`));
	for (const language of LANGUAGES) {
		assert.equal(outlineOf(TEXTS[language]), outlineOf(TEXTS.en), language);
		assert.equal(outlineOf(privacyPolicy(language)), outlineOf(privacyPolicy("en")), language);
	}
});

test("every page renders in every language, and text stays text", () => {
	const typed = `"'><script>`;
	const context = { operator: { name: typed, email: typed } };
	const errors = { email: typed, code: typed, agreed: typed, form: typed };
	for (const language of LANGUAGES) {
		for (const view of ["privacy", "address", "code", "done"]) {
			const html = renderPage(context, language, { view, email: typed, code: typed, errors });
			assert.match(html, /&quot;&#39;&gt;&lt;script&gt;/);
			assert.doesNotMatch(html, /<script|"'|undefined|https?:/);
		}
	}
});

test("the pages have the app's colours and logo", () => {
	const css = readFileSync("functions/web/public/style.css", "utf8");
	const tokens = [...css.matchAll(/--(\w+): (#\w+)/g)];
	assert.notEqual(tokens.length, 0);
	for (const [, name, value] of tokens) assert.equal(value.toUpperCase(), colors[name], name);
	assert.deepEqual(readFileSync("functions/web/public/logo.svg"), readFileSync("assets/logo.svg"));
});
