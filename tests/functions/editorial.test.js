import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { statusOf } from "../../functions/domain/translation.js";
import publishRestaurant from "../../functions/editorial/publishRestaurant.js";
import saveTranslation from "../../functions/editorial/saveTranslation.js";
import unpublishRestaurant from "../../functions/editorial/unpublishRestaurant.js";
import deleteDish from "../../functions/menus/deleteDish.js";
import deleteSection from "../../functions/menus/deleteSection.js";
import moveDish from "../../functions/menus/moveDish.js";
import moveSection from "../../functions/menus/moveSection.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import saveDish from "../../functions/menus/saveDish.js";
import saveSection from "../../functions/menus/saveSection.js";
import setSoldOut from "../../functions/menus/setSoldOut.js";
import createRestaurant from "../../functions/restaurants/createRestaurant.js";
import saveRestaurant from "../../functions/restaurants/saveRestaurant.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import { addKitchen, formOf } from "../support/kitchen.js";
import { entriesFor, localized, statuses } from "../support/menus.js";
import { assertRefused, createTestContext, tally } from "../support/server.js";

const context = createTestContext();
const DRAFT = { status: "draft" };

describe("translations", () => {
	test("a new Spanish description makes French stale until it is translated again", async () => {
		const translationStatus = statuses("done", { ko: "missing" });
		const kitchen = await addKitchen(context, [{ translationStatus }]);
		const french = async () =>
			(await kitchen.shown("fr")).map((dish) => [dish.description, dish.stale]);
		const saved = await kitchen.save(
			kitchen.dishes[0],
			{ description: "Al horno." },
			kitchen.editor,
		);
		assert.deepEqual(await french(), [["Hecho en casa. (fr)", true]]);

		await kitchen.translate("dish", await kitchen.stored(saved), "fr");
		assert.deepEqual(await french(), [["Al horno. [fr]", false]]);
		assert.deepEqual(
			(await kitchen.stored(saved)).translationStatus,
			statuses("stale", { fr: "done", ko: "missing" }),
		);
	});

	test("one made from Spanish that has since changed is never marked done", async () => {
		const { dishes, save, translate, stored } = await addKitchen(context, [{}, {}, {}]);
		await save(dishes[0], { description: "Al horno." });
		await save(dishes[1], { ingredients: ["aceite de oliva", "nueces"] });
		await assertRefused(translate("dish", dishes[0], "fr"), "source-changed");
		await assertRefused(translate("dish", dishes[1], "fr"), "source-changed");
		await tally([translate("dish", dishes[2], "fr"), save(dishes[2], { name: "Otro" })]);
		for (const dish of dishes) assert.equal((await stored(dish)).translationStatus.fr, "stale");
	});

	test("a dish form opened before a translation does not undo it", async () => {
		const { dishes, save, translate, shown } = await addKitchen(context);
		await translate("dish", dishes[0], "it");
		await save(dishes[0], { priceCents: 100 });
		assert.deepEqual((await shown("it"))[0].ingredients, ["aceite de oliva [it]"]);
	});

	test("section titles and restaurant descriptions go stale and are translated too", async () => {
		const { restaurantId, sections, manager, call, translate } = await addKitchen(context);
		await call(saveSection, manager, { sectionId: sections[0].id, title: "Tapas" });
		await call(saveRestaurant, manager, { description: "Brasa." });
		for (const [kind, path] of [
			["section", `sections/${sections[0].id}`],
			["restaurant", `restaurants/${restaurantId}`],
		]) {
			assert.equal(statusOf(kind, await read(context, path), "en"), "stale");
			await translate(kind, await read(context, path), "en");
			assert.equal(statusOf(kind, await read(context, path), "en"), "done");
		}
	});

	test("a translated ingredient enters the glossary, language by language", async () => {
		const es = "Sal/Pimienta";
		const { dishes, translate } = await addKitchen(context, [{ ingredients: [localized(es)] }]);
		for (const language of ["fr", "de"]) await translate("dish", dishes[0], language);
		const { id, ...entry } = await read(context, "glossary/es-sal%2Fpimienta");
		assert.deepEqual(entry, { es, fr: `${es} [fr]`, de: `${es} [de]` });
	});

	test("an entry that is no ingredient of the dish stays out of the glossary", async () => {
		const { dishes, call, editor } = await addKitchen(context);
		const strays = ["trufa", "a".repeat(2000)].map((source) => ({
			field: "ingredient",
			source,
			target: "x",
		}));
		const entries = [...entriesFor("dish", dishes[0], "fr"), ...strays];
		await call(saveTranslation, editor, {
			kind: "dish",
			itemId: dishes[0].id,
			language: "fr",
			entries,
		});
		assert.equal(await read(context, "glossary/es-trufa"), null);
	});
});

describe("publishing", () => {
	for (const [fault, reason] of [
		[{ photoUrl: "" }, "dish-needs-photo"],
		[{ ingredients: [] }, "dish-needs-ingredients"],
		[{ noListedAllergens: false }, "dish-needs-allergens"],
		[{ translationStatus: statuses("done", { en: "stale" }) }, "dish-needs-english"],
	]) {
		test(`${reason} names the first failing dish`, async () => {
			const dishes = [{}, { ...fault, originalName: "Fideuà" }, { photoUrl: "" }];
			const { call, editor, shown } = await addKitchen(context, dishes, DRAFT);
			await assertRefused(call(publishRestaurant, editor), reason, { dishName: "Fideuà" });
			assert.equal(await shown(), null);
		});
	}

	test("an empty menu is refused", async () => {
		const { call, editor } = await addKitchen(context, [], DRAFT);
		await assertRefused(call(publishRestaurant, editor), "menu-empty");
	});

	test("menus and cards come and go with it, while bookings stay and are listed", async () => {
		const kitchen = await addKitchen(context, [{}, {}], DRAFT);
		const sizes = async () =>
			(await Promise.all([...LANGUAGES.map(kitchen.shown), kitchen.cards()])).map(
				(list) => list?.length ?? 0,
			);
		await kitchen.call(publishRestaurant, kitchen.editor);
		assert.deepEqual(await sizes(), Array(8).fill(2));

		const { id, slotTime } = await kitchen.book(await addUser(context));
		assert.deepEqual(await kitchen.call(unpublishRestaurant, kitchen.editor), {
			id: kitchen.restaurantId,
			status: "unpublished",
			bookings: [
				{
					id,
					slotTime: Date.parse(slotTime),
					date: "2027-05-14",
					time: "21:00",
					partySize: 2,
					status: "pending",
				},
			],
		});
		assert.deepEqual(await sizes(), Array(8).fill(0));
		assert.equal((await kitchen.decide({ id }, "confirmed")).status, "confirmed");
	});

	test("unpublishing takes every card of a long menu", async () => {
		const { call, editor, cards } = await addKitchen(context, Array(201).fill({}));
		await call(unpublishRestaurant, editor);
		assert.deepEqual(await cards(), []);
	});
});

describe("restaurants", () => {
	test("only an editor creates one, as a draft, and a form sent twice makes one", async () => {
		const { restaurant, manager, editor } = await addKitchen(context);
		const form = { ...restaurant, restaurantId: uniqueId() };
		await assertRefused(createRestaurant(context, manager, form), "not-allowed");
		await createRestaurant(context, editor, form);
		const { id } = await createRestaurant(context, editor, { ...form, name: "Can Nou" });
		const { name, status, managerIds } = await read(context, `restaurants/${id}`);
		assert.deepEqual([id, name, status, managerIds], [form.restaurantId, "Can Nou", "draft", []]);
	});

	test("a save changes the fields that were sent and no others", async () => {
		const { restaurantId, call, manager, editor } = await addKitchen(context);
		const before = await read(context, `restaurants/${restaurantId}`);
		const hours = [{ weekday: 5, open: "20:00", close: "01:00" }];
		await call(saveRestaurant, manager, { phone: "+34 932 12 34 56", hours });
		await call(saveRestaurant, editor, { moods: ["treat"], description: null });
		await assertRefused(call(saveRestaurant, manager, { name: " " }), "name-required");
		assert.deepEqual(await read(context, `restaurants/${restaurantId}`), {
			...before,
			phone: "+34932123456",
			hours,
			moods: ["treat"],
			menuRevision: 3,
		});
	});
});

describe("a manager's reach", () => {
	const everyEdit = ({ call, dishes: [dish] }, caller) => {
		const data = { ...formOf(dish), priceCents: 1, title: "Mío", index: 0, soldOut: true };
		const handlers = [
			saveDish,
			deleteDish,
			moveDish,
			setSoldOut,
			saveSection,
			deleteSection,
			moveSection,
		];
		return tally([
			...handlers.map((handler) => call(handler, caller, data)),
			call(saveRestaurant, caller, { name: "Mío" }),
		]);
	};

	test("stops at other restaurants, and ends the moment they are removed", async () => {
		const [kitchen, rival] = [await addKitchen(context), await addKitchen(context)];
		assert.deepEqual(await everyEdit(kitchen, null), { "sign-in-required": 8 });
		await context.db.doc(`restaurants/${kitchen.restaurantId}`).update({ managerIds: [] });
		await context.db.doc(`users/${kitchen.editor.uid}`).update({ roles: ["visitor"] });
		for (const caller of [rival.manager, kitchen.manager, kitchen.editor, await addUser(context)])
			assert.deepEqual(await everyEdit(kitchen, caller), { "not-allowed": 8 });
	});

	test("does not grow by naming another restaurant's dish or section", async () => {
		const [{ call, save, manager, dishes }, rival] = [
			await addKitchen(context),
			await addKitchen(context),
		];
		const before = await readMenu(context, rival.restaurantId);
		const { id: dishId, sectionId } = rival.dishes[0];
		await assertRefused(save(dishes[0], { dishId }), "dish-not-found");
		await assertRefused(save(dishes[0], { dishId, revision: null }), "not-allowed");
		await assertRefused(save(dishes[0], { sectionId }), "section-not-found");
		await assertRefused(call(saveSection, manager, { sectionId, title: "Mío" }), "not-allowed");
		await call(deleteDish, manager, { dishId });
		await call(deleteSection, manager, { sectionId });
		assert.deepEqual(await readMenu(context, rival.restaurantId), before);
		assert.equal((await rival.cards()).length, 1);
	});

	test("leaves out translations, status, curation, specialities and managers", async () => {
		const { call, save, translate, manager, editor, dishes, shown } = await addKitchen(context);
		const speciality = { isLocalSpeciality: true, localNote: "De Valls." };
		const fields = {
			status: "draft",
			moods: [],
			collections: [],
			managerIds: [],
			lat: 41.4,
			menuSummary: {},
		};
		const outcomes = await tally([
			...Object.entries(fields).map(([name, value]) =>
				call(saveRestaurant, manager, { [name]: value }),
			),
			translate("dish", dishes[0], "en", manager),
			call(publishRestaurant, manager),
			call(unpublishRestaurant, manager),
			save(dishes[0], speciality),
			call(saveRestaurant, editor, { status: "published" }),
		]);
		assert.deepEqual(outcomes, { "not-allowed": 11 });
		await assertRefused(save(dishes[0], { name: { es: "Uno", en: "One" } }), "invalid-input");

		await save(dishes[0], { name: "Otro", translationStatus: statuses("done") });
		assert.equal((await shown())[0].stale, true);
		await save(dishes[0], { ...speciality, revision: 1 }, editor);
		await save(dishes[0], { priceCents: 1, isLocalSpeciality: null, localNote: null, revision: 2 });
		assert.equal((await shown())[0].localNote, "De Valls.");
	});
});
