import { AxeBuilder } from "@axe-core/playwright";
import { sizes } from "../../../src/utils/styles/theme.js";
import { measureLayout } from "./measureLayout.js";
import { SAFE_AREA } from "./walk.js";

const ADDRESSES_AND_FILES = /\S+@\S+|\S+\.(csv|xlsx|xlf|com|org|cat)\b/g;
const RAW = [
	/\b[a-z]\w+[.:][a-z][\w-]+/, // A text's key.
	/\b[a-z]{2,}([A-Z][a-z]+|_[a-z]+)+\b/, // A field or a code.
	/^[a-z]+(-[a-z]+)+$/, // A refusal's reason.
	/[a-z]-[\da-f]{12}|\b(?=\w*\d)\w{20,}|\d{4}-\d\d-\d\d/, // An id or a stored date.
	/{{|\$t\(|\b(undefined|null|NaN)\b|\[object /,
];

const isRaw = (text) => RAW.some((pattern) => pattern.test(text.replace(ADDRESSES_AND_FILES, "")));

/** Clipped text, broken words, raw keys or ids, small targets, and what is outside the safe area. */
export const layoutFindings = async (page, safeArea = SAFE_AREA) => {
	const { texts, faults } = await page.evaluate(measureLayout, { target: sizes.target, safeArea });
	return [...new Set([...faults, ...texts.filter(isRaw).map((text) => `raw text: ${text}`)])];
};

/** What axe, with all of its default rules, calls serious or critical. */
export const axeFindings = async (page) => {
	// Sending axe to the page takes longer than running it, so it is sent once.
	const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
	const { violations } = await new AxeBuilder({ page, axeSource })
		// The app has no frames, for which the other mode opens a second page on every run.
		.setLegacyMode()
		.options({ reporter: "no-passes" })
		.analyze();
	return violations
		.filter(({ impact }) => ["serious", "critical"].includes(impact))
		.flatMap(({ id, nodes }) =>
			nodes.map(
				({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
			),
		);
};
