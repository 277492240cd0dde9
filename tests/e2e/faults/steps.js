import { PATIENCE_MS } from "../../../src/utils/waits.js";
import { button, field, textsIn } from "../phones.js";

export const t = textsIn("en");

/** A phone whose clock can be moved on. */
export const START = { path: "/profile", prepare: (page) => page.clock.install() };

/** Opens a path inside the running app, since loading the page is what takes time. */
export const goTo = async (page, path) => {
	await page.locator("[role=tablist]").first().waitFor({ state: "attached" });
	await page.evaluate((url) => {
		window.history.pushState(null, "", url);
		window.dispatchEvent(new PopStateEvent("popstate"));
	}, path);
};

/** A step that taps the buttons with these texts in turn. A dialog's button is the last. */
export const taps =
	(...labels) =>
	async (page) => {
		for (const label of labels) await button(page, label).last().click();
	};

/** A step that fills in fields, by their labels. */
export const types = (values) => async (page) => {
	for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
};

/** A step that taps a button and hands the picker a file. */
export const picks = (label, name, mimeType, content) => async (page) => {
	const [chooser] = await Promise.all([page.waitForEvent("filechooser"), taps(label)(page)]);
	await chooser.setFiles({ name, mimeType, buffer: Buffer.from(await content) });
};

/** Waits for a message that is new, since the toast of an earlier try may still be there. */
export const readMessage = (page, message) =>
	page
		.getByText(message, { exact: true })
		.and(page.locator(":visible:not([data-read])"))
		.evaluate((node) => (node.dataset.read = ""));

/** Moves the phone's clock on by the longest that anyone has to wait. */
export const waitOut = (page, patience = "answer") => page.clock.fastForward(PATIENCE_MS[patience]);
