import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ALLERGENS, LANGUAGES } from "../../functions/domain/codes.js";
import publishRestaurant from "../../functions/editorial/publishRestaurant.js";
import deleteDish from "../../functions/menus/deleteDish.js";
import deleteSection from "../../functions/menus/deleteSection.js";
import { editMenu } from "../../functions/menus/editMenu.js";
import moveDish from "../../functions/menus/moveDish.js";
import moveSection from "../../functions/menus/moveSection.js";
import saveSection from "../../functions/menus/saveSection.js";
import setSoldOut from "../../functions/menus/setSoldOut.js";
import { read, uniqueId } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { addSection, localized, statuses } from "../support/menus.js";
import { assertRefused, createTestContext, tally } from "../support/server.js";

const context = createTestContext();
const named = (...names) => names.map((originalName) => ({ originalName }));
const namesOf = (dishes) => dishes.map(({ originalName }) => originalName);
const asNew = (fields) => ({ dishId: uniqueId(), revision: null, ...fields });

describe("editing a published menu", () => {
	test("an added allergen is in all seven menus and on the card when the save returns", async () => {
		const { dishes, save, shown, cards } = await addKitchen(context);
		await save(dishes[0], { allergens: ["nuts", "eggs"], traces: ["nuts", "soy"] });
		const copies = await Promise.all([...LANGUAGES.map(shown), cards()]);
		assert.deepEqual(
			copies.map(([{ allergens, traces }]) => ({ allergens, traces })),
			Array(8).fill({ allergens: ["eggs", "nuts"], traces: ["soy"] }),
		);
	});

	test("almendra becomes cacahuete: no language shows almond any more", async () => {
		const ingredients = [localized("almendra", { en: "almond" })];
		const { dishes, save, shown } = await addKitchen(context, [{ ingredients }]);
		await save(dishes[0], { ingredients: ["cacahuete"] });
		for (const language of LANGUAGES) {
			const [dish] = await shown(language);
			assert.deepEqual([dish.ingredients, dish.stale], [["cacahuete"], language !== "es"]);
		}
	});

	test("a price edit stales nothing", async () => {
		const { dishes, save, shown, stored } = await addKitchen(context);
		const portion = { kind: "half", priceCents: "11.50" };
		await save(dishes[0], { priceCents: "19,90", priceUnit: "person", minPersons: 2, portion });
		assert.deepEqual((await stored(dishes[0])).translationStatus, statuses("done"));
		const [dish] = await shown("ko");
		assert.deepEqual(
			[dish.priceCents, dish.priceUnit, dish.minPersons, dish.portion, dish.stale],
			[1990, "person", 2, { kind: "half", priceCents: 1150 }, false],
		);
	});

	test("a new dish is in no menu and has no card until it is complete", async () => {
		const kitchen = await addKitchen(context, named("Old"));
		const added = await kitchen.save(kitchen.dishes[0], asNew({ originalName: "New" }));
		for (const list of await Promise.all([...LANGUAGES.map(kitchen.shown), kitchen.cards()]))
			assert.deepEqual(namesOf(list), ["Old"]);
		const { menuSummary } = await read(context, `restaurants/${kitchen.restaurantId}`);
		assert.deepEqual([menuSummary.hiddenCount, menuSummary.untranslated.fr], [1, 2]);

		await kitchen.translate("dish", await kitchen.stored(added), "en");
		assert.deepEqual(namesOf(await kitchen.shown("ru")), ["Old", "New"]);
		assert.equal((await kitchen.cards()).length, 2);
	});

	test("an edit that would hide a visible dish is refused; in a draft it is kept", async () => {
		const live = await addKitchen(context, named("Fideuà"));
		const draft = await addKitchen(context, [{}, {}, {}], { status: "draft" });
		for (const [index, [changes, reason]] of [
			[{ photoUrl: "" }, "dish-needs-photo"],
			[{ ingredients: [] }, "dish-needs-ingredients"],
			[{ noListedAllergens: false }, "dish-needs-allergens"],
		].entries()) {
			await assertRefused(live.save(live.dishes[0], changes), reason, { dishName: "Fideuà" });
			assert.equal((await draft.save(draft.dishes[index], changes)).revision, 1);
		}
		assert.deepEqual([await draft.shown(), await draft.cards()], [null, []]);
	});

	test("sections and dishes are added, reordered, moved and deleted", async () => {
		const kitchen = await addKitchen(context, named("A", "B", "C"));
		const [a, b, c] = kitchen.dishes;
		const sectionId = uniqueId();
		for (const [handler, data, order] of [
			[moveDish, { dishId: c.id, sectionId: c.sectionId, index: 0 }, "CAB"],
			[saveSection, { sectionId, title: "Postres" }, "CAB"],
			[moveDish, { dishId: a.id, sectionId, index: 99 }, "CBA"],
			[moveSection, { sectionId, index: 0 }, "ACB"],
			[deleteDish, { dishId: b.id }, "AC"],
			[deleteDish, { dishId: b.id }, "AC"],
			[deleteSection, { sectionId }, "C"],
		]) {
			await kitchen.call(handler, kitchen.manager, data);
			assert.equal(namesOf(await kitchen.shown()).join(""), order);
		}
		assert.deepEqual([await kitchen.stored(a), namesOf(await kitchen.cards())], [null, ["C"]]);
		await assertRefused(kitchen.save(b), "dish-not-found");
		await assertRefused(kitchen.save(c, { sectionId }), "section-not-found");
	});

	test("sold out after midnight names the evening's service day, and outlasts an open form", async () => {
		const night = createTestContext("2027-05-14T22:30Z");
		const hours = [{ weekday: 5, open: "20:00", close: "01:00" }];
		const { dishes, manager, call, save, shown } = await addKitchen(night, [{}], { hours });
		await call(setSoldOut, manager, { dishId: dishes[0].id, soldOut: true });
		await save(dishes[0], { priceCents: 1 });
		assert.equal((await shown())[0].soldOutOn, "2027-05-14");
		await call(setSoldOut, manager, { dishId: dishes[0].id, soldOut: false });
		assert.equal((await shown())[0].soldOutOn, null);
	});
});

describe("several people at once", () => {
	test("the second to save a dish is told, and can save on top of the first", async () => {
		const { dishes, editor, save, stored } = await addKitchen(context);
		await save(dishes[0], { allergens: ["milk"] });
		await assertRefused(save(dishes[0], { priceCents: 5 }, editor), "edited-elsewhere", {
			revision: 1,
		});
		await save(await stored(dishes[0]), { priceCents: 5 }, editor);
		const { allergens, priceCents } = await stored(dishes[0]);
		assert.deepEqual([allergens, priceCents], [["milk"], 5]);
	});

	test("of simultaneous saves of one dish, one wins and the others are told", async () => {
		const { dishes, save } = await addKitchen(context);
		const saves = [1, 2, 3].map((priceCents) => save(dishes[0], { priceCents }));
		assert.deepEqual(await tally(saves), { ok: 1, "edited-elsewhere": 2 });
	});

	test("a stalled save cannot land on top of a later one that changed nothing", async () => {
		const { dishes, save, shown } = await addKitchen(context, [{ allergens: ["milk", "nuts"] }]);
		await save(dishes[0]);
		assert.equal((await save(dishes[0], { revision: 1 })).revision, 2);
		await assertRefused(save(dishes[0], { revision: 1, allergens: ["milk"] }), "edited-elsewhere");
		assert.deepEqual((await shown())[0].allergens, ["milk", "nuts"]);
	});

	test("a form sent twice saves once, with no conflict", async () => {
		const { dishes, save } = await addKitchen(context);
		for (const changes of [asNew(), { name: "Otro nombre" }]) {
			const saved = [await save(dishes[0], changes), await save(dishes[0], changes)];
			assert.deepEqual(
				saved.map(({ revision }) => revision),
				[1, 1],
			);
		}
	});

	test("simultaneous allergen edits of eight dishes all reach the published menu", async () => {
		const { dishes, save, shown } = await addKitchen(context, Array(8).fill({}));
		const declared = dishes.map((_, index) => [ALLERGENS[index]]);
		await Promise.all(dishes.map((dish, index) => save(dish, { allergens: declared[index] })));
		assert.deepEqual(
			(await shown()).map(({ allergens }) => allergens),
			declared,
		);
	});
});

describe("limits", () => {
	test("400 dishes and 40 sections", async () => {
		const kitchen = await addKitchen(context, Array(399).fill({}), { status: "draft" });
		await editMenu(context, kitchen.restaurantId, (menu) => ({
			...menu,
			sections: [
				...menu.sections,
				...Array.from({ length: 38 }, () => ({ ...menu.sections[0], id: uniqueId() })),
			],
		}));
		const newSection = (sectionId) =>
			kitchen.call(saveSection, kitchen.manager, { sectionId, title: "Más" });
		const addDish = () => kitchen.save(kitchen.dishes[0], asNew({ sectionId: "z-fortieth" }));
		await newSection("z-fortieth");
		await assertRefused(newSection(uniqueId()), "too-many-sections");
		await addDish();
		await assertRefused(addDish(), "too-many-dishes");
	});

	test("800 KB in any one language, which never stops an allergen edit", async () => {
		const long = localized("Largo.", { ko: "문".repeat(2000) });
		const dish = { description: long, localNote: long, isLocalSpeciality: true };
		const kitchen = await addKitchen(context, Array(65).fill(dish));
		const ingredients = Array.from({ length: 60 }, (_, index) => `${index}`.padEnd(200, "x"));
		await assertRefused(kitchen.save(kitchen.dishes[0], { ingredients }), "menu-too-large");

		// As a menu that reached the database by another road may be: already past the limit.
		await context.db
			.doc(`dishes/${kitchen.dishes[1].id}`)
			.update({ ingredients: ingredients.map((es) => ({ es })) });
		await kitchen.save(kitchen.dishes[0], { allergens: ALLERGENS });
		await kitchen.call(setSoldOut, kitchen.manager, {
			dishId: kitchen.dishes[0].id,
			soldOut: true,
		});
		assert.deepEqual((await kitchen.shown("ko"))[0].allergens, ALLERGENS);
	});

	test("one edit too large for a single commit is refused, with nothing written", async () => {
		const { restaurantId, shown } = await addKitchen(context);
		const dishes = Array(350).fill({ description: localized("x".repeat(1700)) });
		await assertRefused(addSection(context, restaurantId, dishes), "menu-too-large");
		assert.equal((await shown()).length, 1);
	});

	test("a draft that is past 800 KB is not published", async () => {
		const { dishes, call, editor } = await addKitchen(context, [{}], { status: "draft" });
		await context.db
			.doc(`dishes/${dishes[0].id}`)
			.update({ "description.ko": "문".repeat(280_000) });
		await assertRefused(call(publishRestaurant, editor), "menu-too-large");
	});
});

test("a published menu keeps its last visible dish", async () => {
	const { call, manager, dishes } = await addKitchen(context, [{}, { photoUrl: "" }]);
	await assertRefused(call(deleteDish, manager, { dishId: dishes[0].id }), "last-dish");
	await assertRefused(
		call(deleteSection, manager, { sectionId: dishes[0].sectionId }),
		"last-dish",
	);
});
