import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { countWithout } from "../../functions/domain/allergens.js";
import { dishKeyOf } from "../../functions/domain/dishSearch.js";
import { unpackCards } from "../../functions/domain/guideIndex.js";
import publishRestaurant from "../../functions/editorial/publishRestaurant.js";
import { rebuildDerived, rebuildIndex } from "../../functions/guide/rebuild.js";
import onRestaurantWritten, { refreshCard } from "../../functions/guide/refreshCard.js";
import { shardIdOf } from "../../functions/guide/shards.js";
import { addRestaurant, addUser, read } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { localized, publishedDishes } from "../support/menus.js";
import { createTestContext } from "../support/server.js";

const contentsOf = async ({ db }, collection) =>
	Object.fromEntries(
		(await db.collection(collection).get()).docs.map((doc) => [doc.id, doc.data()]),
	);

const indexed = async (context) =>
	Object.values(await contentsOf(context, "guideIndex")).flatMap(({ json = "[]" }) =>
		unpackCards(json),
	);

describe("the guide index", () => {
	test("has a card for each published restaurant, counting only its visible dishes", async () => {
		const context = createTestContext();
		const dishes = [{ allergens: ["milk"] }, { traces: ["milk"] }, {}, { photoUrl: "" }];
		const live = await addKitchen(context, dishes);
		const draft = await addRestaurant(context, { status: "draft" });
		for (const id of [live.restaurantId, draft.id]) await refreshCard(context, id);
		const [card, ...others] = await indexed(context);
		assert.deepEqual([card.id, others], [live.restaurantId, []]);
		assert.deepEqual(
			[countWithout(card.allergenMasks, ["milk"]), card.allergenMasks.length],
			[1, 3],
		);
		assert.doesNotMatch(JSON.stringify(card), new RegExp(live.manager.uid));
	});

	test("follows the stored state whatever an event says, changing one shard's version", async () => {
		const context = createTestContext();
		const ref = context.db.doc("restaurants/one");
		const versions = async () => (await read(context, "guideIndex/manifest")).versions;
		await rebuildIndex(context);
		const [empty, before] = [await versions(), await ref.get()];
		await addRestaurant(context, { id: "one" });
		const event = { params: { restaurantId: "one" }, data: { before, after: await ref.get() } };

		await onRestaurantWritten(context, event);
		const changed = Object.entries(await versions()).filter(
			([id, version]) => version !== empty[id],
		);
		const shard = await read(context, `guideIndex/${shardIdOf("one")}`);
		assert.deepEqual(changed, [[shard.id, shard.version]]);

		await ref.update({ status: "unpublished" });
		await onRestaurantWritten(context, event);
		assert.deepEqual([await indexed(context), await versions()], [[], empty]);
	});

	test("loses none of twelve restaurants refreshed at once in one shard", async () => {
		const context = createTestContext();
		const ids = Array.from({ length: 400 }, (_, number) => `place-${number}`)
			.filter((id) => shardIdOf(id) === "shard-0")
			.slice(0, 12);
		await Promise.all(ids.map((id) => addRestaurant(context, { id })));
		await Promise.all(ids.map((id) => refreshCard(context, id)));
		assert.equal((await indexed(context)).length, 12);
	});
});

test("dish cards are found by any language's name, and never a draft's or a hidden dish's", async () => {
	const context = createTestContext();
	const name = localized("Pulpo a la brasa", {
		en: "Grilled octopus",
		ko: "숯불문어구이",
		ru: "Осьминог",
	});
	const octopus = { originalName: "Pop amb fideuà", name };
	const { dishes, save } = await addKitchen(context, [
		octopus,
		{ ...octopus, ingredients: [] },
		{},
	]);
	await addKitchen(context, [octopus], { status: "draft" });
	const find = async (text) => {
		const query = context.db
			.collection("dishCards")
			.where("words", "array-contains", dishKeyOf(text));
		return (await query.get()).docs.map(({ id }) => id);
	};
	for (const text of ["fideua", "OCTOPUS", "octo", "문어", "осьминог", "pulpo"])
		assert.deepEqual(await find(text), [dishes[0].id], text);
	await save(dishes[0], { originalName: "Pop" });
	assert.deepEqual(await find("fideua"), []);
});

describe("rebuildDerived", () => {
	test("restores what is lost or wrong, and removes what has no source", async () => {
		const context = createTestContext();
		const { restaurantId, dishes, book, manager } = await addKitchen(context, [{}, {}]);
		const { restaurant: draft } = await addKitchen(context, [{}], { status: "draft" });
		await book(manager);
		await rebuildIndex(context);
		const collections = [
			"restaurants",
			"dishes",
			"publishedMenus",
			"dishCards",
			"guideIndex",
			"ledgers",
		];
		const everything = () => Promise.all(collections.map((name) => contentsOf(context, name)));
		const sound = await everything();

		const damage = {
			[`publishedMenus/${restaurantId}_fr`]: { restaurantId, json: "{}" },
			[`publishedMenus/${draft.id}_fr`]: { restaurantId: draft.id },
			[`dishCards/${dishes[0].id}`]: { restaurantId, words: [] },
			[`ledgers/${restaurantId}_2027-05-14`]: {
				restaurantId,
				date: "2027-05-14",
				taken: { "13:00": 9 },
			},
			[`guideIndex/${shardIdOf(restaurantId)}`]: { json: "broken" },
			"dishCards/deleted-dish": { restaurantId },
			"dishCards/orphan": { restaurantId: "gone" },
			"publishedMenus/gone_en": { restaurantId: "gone" },
			"ledgers/gone_2027-05-14": { restaurantId: "gone" },
		};
		for (const [path, fields] of Object.entries(damage)) await context.db.doc(path).set(fields);
		for (const path of [`dishCards/${dishes[1].id}`, "guideIndex/manifest"])
			await context.db.doc(path).delete();

		assert.deepEqual(await rebuildDerived(context), { restaurants: 2 });
		assert.deepEqual(await everything(), sound);
		assert.equal((await read(context, "glossary/es-aceite de oliva")).ko, "aceite de oliva (ko)");
	});

	test("documents with no optional field are published and indexed", async () => {
		const context = createTestContext();
		const { id: restaurantId } = await addRestaurant(context, { status: "draft" });
		await context.db
			.doc("sections/s")
			.set({ id: "s", restaurantId, title: { es: "Postres" }, position: 0 });
		await context.db.doc("dishes/d").set({
			id: "d",
			sectionId: "s",
			originalName: "Crema catalana",
			name: { es: "Crema catalana", en: "Catalan custard" },
			description: { es: "Con azúcar quemado." },
			priceCents: 600,
			ingredients: [{ es: "leche", en: "milk" }],
			allergens: ["milk"],
			photoUrl: "https://example.test/crema.jpg",
			isLocalSpeciality: true,
			position: 0,
			translationStatus: { en: "done" },
			updatedAt: new Date(0),
		});
		await publishRestaurant(context, await addUser(context, { roles: ["editor"] }), {
			restaurantId,
		});
		await rebuildDerived(context);
		const [dish] = await publishedDishes(context, restaurantId, "de");
		assert.deepEqual(
			[dish.name, dish.description, dish.ingredients, dish.traces, dish.priceUnit],
			["Catalan custard", "Con azúcar quemado.", ["milk"], [], "dish"],
		);
		assert.equal((await read(context, "dishCards/d")).restaurantId, restaurantId);
		assert.equal((await indexed(context))[0].photoUrl, dish.photoUrl);
	});
});
