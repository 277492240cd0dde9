import { SHARD_COUNT } from "../../functions/domain/guideIndex.js";
import { addDays, instantOf, madridDate } from "../../functions/domain/time.js";
import { read, uniqueId } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { localized } from "../support/menus.js";
import { queueCard, translate } from "./editorialSteps.js";
import {
	button,
	checkbox,
	expect,
	field,
	heading,
	radio,
	tab,
	test,
	text,
	textsIn,
} from "./phones.js";

const french = textsIn("fr");

const untranslated = (originalName, ingredients) => ({
	originalName,
	name: { es: originalName },
	description: { es: "Con almendra." },
	ingredients: ingredients.map((es) => ({ es })),
	translationStatus: {},
});

const scrollUntil = (page, distance, isThere) =>
	expect.poll(() => page.mouse.wheel(0, distance).then(isThere), { intervals: [100] }).toBe(true);

test("a Spanish edit makes French stale in the queue, and French readers are told", async ({
	server,
	phone,
}) => {
	const name = `Can ${uniqueId()}`;
	const description = localized("Con ajo.", { fr: "À l’ail." });
	const { restaurantId, editor } = await addKitchen(
		server,
		[{ originalName: "Gambas", description }],
		{ name },
	);
	const [desk, visitor] = await Promise.all([
		phone({ path: "/editorial", login: editor }),
		phone({ path: `/restaurants/${restaurantId}/menu`, language: "fr" }),
	]);
	const note = text(visitor, french("translationUpdating"));
	await expect(button(visitor, /^Gambas/)).toBeVisible();
	await expect(note).toBeHidden();

	await desk.getByRole("searchbox").fill(name);
	await button(desk, new RegExp(name)).click();
	await button(desk, /^Menu/).click();
	await button(desk, /^Gambas/).click();
	await field(desk, "Description in Spanish").fill("Con ajo y guindilla.");
	await button(desk, "Save").click();
	await expect(note).toBeVisible();

	await expect(heading(desk, "Menu editor")).toBeVisible();
	await button(desk, "Back").click();
	await button(desk, /Translation queue/).click();
	await radio(desk, /^French/).click();
	const card = queueCard(desk, "Gambas");
	await expect(card).toContainText("Stale");
	await expect(card.getByText("y guindilla", { exact: true })).toBeVisible();
	await expect(field(card, "Description")).toHaveValue("À l’ail.");

	await translate(desk, "Gambas", { Description: "À l’ail et au piment." });
	await expect(note).toBeHidden();
	await button(visitor, /^Gambas/).click();
	await expect(text(visitor, "À l’ail et au piment.")).toBeVisible();

	await radio(desk, "Finished").click();
	await desk.getByRole("searchbox").fill("piment");
	await field(card, "Description").fill("À l’ail et au piment doux.");
	await button(desk, "Save").click();
	await expect(text(visitor, "À l’ail et au piment doux.")).toBeVisible();
});

test("publishing is refused for a dish without a photo, and the dish is named", async ({
	server,
	phone,
}) => {
	const { restaurantId, editor } = await addKitchen(
		server,
		[
			{ originalName: "Escalivada" },
			{ originalName: "Canelons", photoUrl: "" },
			{ ...untranslated("Romesco", ["ajo"]), noListedAllergens: false },
		],
		{ status: "draft" },
	);
	const desk = await phone({ path: `/editorial/${restaurantId}/publish`, login: editor });
	await button(desk, "Publish").click();
	await expect(desk.getByRole("alert")).toContainText("“Canelons” needs a photo");
	expect((await read(server, `restaurants/${restaurantId}`)).status).toBe("draft");

	await expect(heading(desk, "2 dishes to fix")).toBeVisible();
	await button(desk.getByRole("alert"), /^Add photo/).click();
	await expect(field(desk, "Original name")).toHaveValue("Canelons");
	await button(desk, "Back").click();
	await button(desk, "Translate · Romesco").click();
	await translate(desk, "Romesco", {
		Name: "Nut sauce",
		Description: "With almond.",
		"Ingredient · ajo": "garlic",
	});
	await button(desk, "Back").click();
	await expect(button(desk, /· Romesco$/)).toHaveText(["Declare allergens"]);

	await button(desk, "Preview").click();
	await radio(desk, "French").click();
	await expect(button(desk, /^Escalivada \(fr\)/)).toContainText("9,50");
	await expect(button(desk, /^Nut sauce/)).toContainText(french("allergensNotDeclared"));
	await expect(heading(desk, "Preview")).toBeVisible();
});

test("a translator keeps typed text through a change of language and of the Spanish", async ({
	server,
	phone,
}) => {
	const name = `Can ${uniqueId()}`;
	const pepper = `ñora ${uniqueId()}`;
	// Enough dishes for the queue to be drawn a part at a time.
	const others = Array.from({ length: 30 }, (_, index) => untranslated(`Plat ${index}`, []));
	const kitchen = await addKitchen(
		server,
		[untranslated("Romesco", [pepper]), untranslated("Xató", [pepper]), ...others],
		{ name, status: "draft", description: {} },
	);
	const [dish] = kitchen.dishes;
	const desk = await phone({ path: "/editorial", login: kitchen.editor });
	await tab(desk, "To translate").click();
	await radio(desk, "French").click();
	await button(desk, new RegExp(`${name}.*32 translations to do`)).click();

	const card = queueCard(desk, "Romesco");
	await field(card, "Description").fill("Aux amandes.");
	await radio(desk, /^German/).click();
	await expect(field(card, "Description")).toHaveValue("");
	await radio(desk, /^French/).click();
	const lower = field(queueCard(desk, "Plat 4"), "Name");
	await lower.fill("Quatrième");
	await field(card, "Name").click();
	await scrollUntil(desk, 2000, () => lower.isHidden());
	await scrollUntil(desk, -20_000, () => lower.isVisible());
	await expect(lower).toHaveValue("Quatrième");

	await kitchen.save(dish, { description: "Con cacahuete." });
	await expect(card.getByLabel("Now: Con cacahuete. Before: Con almendra.")).toBeVisible();
	await expect(button(card, "Save and next")).toBeHidden();
	await button(card, "Continue with the new Spanish").click();
	await expect(field(card, "Description")).toHaveValue("Aux amandes.");
	await translate(desk, "Romesco", {
		Name: "Sauce romesco",
		Description: "Aux cacahuètes.",
		[`Ingredient · ${pepper}`]: "piment doux",
	});
	expect(await kitchen.stored(dish)).toMatchObject({
		description: { es: "Con cacahuete.", fr: "Aux cacahuètes." },
		translationStatus: { fr: "done" },
	});

	const next = queueCard(desk, "Xató");
	await expect(field(next, "Name")).toBeFocused();
	await expect(next).toBeInViewport({ ratio: 1 });
	await expect(radio(desk, /^French/)).not.toBeInViewport();
	await button(next, /piment doux/).click();
	await expect(field(next, /^Ingredient/)).toHaveValue("piment doux");

	await button(desk, "Back").click();
	await button(desk, new RegExp(`${name}.*31 translations to do`)).click();
	await expect(field(next, /^Ingredient/)).toHaveValue("piment doux");
	await button(next, "Discard").click();
	await expect(field(next, /^Ingredient/)).toHaveValue("");
});

test("the queue finds work that was stored directly, reads only that, and outlives the app", async ({
	server,
	phone,
}) => {
	const { db } = server;
	const { restaurantId, editor, sections } = await addKitchen(
		server,
		[untranslated("Romesco", [])],
		{ status: "draft", description: {} },
	);
	const sectionId = sections[0].id;
	const storeDirectly = (dishes) => {
		const batch = db.batch();
		for (const fields of dishes)
			batch.create(db.collection("dishes").doc(), { sectionId, priceCents: 900, ...fields });
		return batch.commit();
	};
	const done = { originalName: "Pa", name: localized("Pan"), translationStatus: { en: "done" } };
	await storeDirectly(Array.from({ length: 398 }, (_, position) => ({ ...done, position })));
	// Taula 1.0.0 kept no outline.
	await db.doc(`menuOutlines/${restaurantId}`).delete();

	const path = `/editorial/${restaurantId}/translate`;
	const desk = await phone({ path, login: editor, dev: { meter: true } });
	await expect(radio(desk, "English: 399 of 400 done")).toBeChecked();
	const name = field(queueCard(desk, "Romesco"), "Name");
	await name.fill("Nut sauce");

	await storeDirectly([{ ...untranslated("Xató", []), position: 399 }]);
	await desk.reload();
	await expect(queueCard(desk, "Xató")).toBeVisible();
	await expect(name).toHaveValue("Nut sauce");
	const { reads } = await desk.evaluate(() => window.taula.takeCount());
	expect(reads).toBeGreaterThan(2);
	// A launch may also fetch the guide index.
	expect(reads).toBeLessThanOrEqual(15 + SHARD_COUNT);
});

test("an editor moves a pin, shortens the hours, removes a manager and unpublishes, seeing the bookings that stand", async ({
	server,
	phone,
}) => {
	const { restaurantId, editor, manager, store } = await addKitchen(server);
	const date = addDays(madridDate(server.clock.now()), 2);
	await store({ slotTime: instantOf(date, "13:00"), partySize: 5 });
	await store({ slotTime: instantOf(date, "21:00"), partySize: 3 });
	const desk = await phone({ path: `/editorial/${restaurantId}`, login: editor });

	await button(desk, /^Place/).click();
	await field(desk, "Coordinates").fill("40.4168, -3.7038");
	await button(desk, "Save").click();
	await expect(text(desk, "This point is outside Barcelona.")).toBeVisible();
	await field(desk, "Coordinates").fill("41,40338, 2,16403");
	await button(desk, "Save").click();

	await button(desk, /^Restaurant profile/).click();
	await button(desk, /^Monday/).click();
	await field(desk, "Opens").first().fill("14:00");
	await checkbox(desk, "Every day").click();
	await button(desk, "Done").click();
	await button(desk, "Show").click();
	await expect(heading(desk, "1 existing booking is affected")).toBeVisible();
	await expect(text(desk, "5 guests")).toBeVisible();
	await button(desk, "Done").click();
	await button(desk, "Back").click();
	await button(desk, "Discard").click();

	await button(desk, /^Managers/).click();
	await button(desk, `Remove ${manager.email}`).click();
	await button(desk, "Remove").click();
	await expect(text(desk, "No manager yet")).toBeVisible();
	await button(desk, "Back").click();

	await button(desk, /^Publish checklist/).click();
	await button(desk, "Unpublish").click();
	await button(desk.getByRole("alertdialog"), "Unpublish").click();
	await expect(heading(desk, "2 bookings stand")).toBeVisible();
	await expect(text(desk, "5 guests")).toBeVisible();
	expect(await read(server, `restaurants/${restaurantId}`)).toMatchObject({
		lat: 41.40338,
		lng: 2.16403,
		managerIds: [],
		status: "unpublished",
	});
});
