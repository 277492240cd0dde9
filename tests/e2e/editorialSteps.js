import { button, expect, field } from "./phones.js";

export const queueCard = (page, name) =>
	page.getByRole("group", { name: `Translation of ${name}` });

/** Fills a card of the translation queue with `texts`, by their fields' names, and saves it. */
export const translate = async (page, name, texts) => {
	const card = queueCard(page, name);
	for (const [label, text] of Object.entries(texts)) await field(card, label).fill(text);
	await button(card, "Save and next").click();
	await expect(card).toBeHidden();
};
