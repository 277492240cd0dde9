import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES } from "../../functions/domain/codes.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import exportMenu from "../../functions/sheets/exportMenu.js";
import importMenu from "../../functions/sheets/importMenu.js";
import { addRestaurant, addUser } from "../support/fixtures.js";
import { addSection, localized, publishedDishes } from "../support/menus.js";
import { assertRefused, createTestContext } from "../support/server.js";
import { base64Of, bytesOf, rowsOf, workbookOf } from "../support/sheets.js";

const context = createTestContext();

const aRestaurant = async (dishes) => {
	const manager = await addUser(context, { roles: ["manager"] });
	const { id: restaurantId } = await addRestaurant(context, { managerIds: [manager.uid] });
	if (dishes) await addSection(context, restaurantId, dishes);
	const send = (file, options, caller = manager) =>
		importMenu(context, caller, {
			restaurantId,
			fileName: "carta.csv",
			fileBase64: base64Of(file),
			dryRun: false,
			...options,
		});
	return { manager, restaurantId, send, menu: () => readMenu(context, restaurantId) };
};

const FLAN = { originalName: "Flan", allergens: ["eggs", "milk"] };

test("a dry run shows what the real run then does", async () => {
	const { send, menu } = await aRestaurant();
	const file = "Sección;Plato;Precio;Alérgenos\nEntrantes;Croquetas de jamón;9,50;gluten, lácteos";
	const preview = await send(file, { dryRun: true });
	assert.deepEqual([preview.applied, (await menu()).dishes], [false, []]);

	assert.deepEqual(await send(file, { previewId: preview.previewId }), {
		...preview,
		applied: true,
	});
	for (const { originalName, priceCents, allergens } of [
		preview.dishes[0],
		(await menu()).dishes[0],
	])
		assert.deepEqual(
			[originalName, priceCents, allergens],
			["Croquetas de jamón", 950, ["gluten", "milk"]],
		);
});

test("one bad row, or a refused file, changes nothing", async () => {
	const { send, menu } = await aRestaurant([FLAN]);
	const before = await menu();
	const { applied, problems } = await send("Plato;Precio\nFlan;6\nPan;2\nRodaballo;s/m");
	assert.deepEqual([applied, problems.length, problems[0].row], [false, 1, 4]);
	await assertRefused(send("%PDF-1.7"), "file-is-pdf");
	await assertRefused(send(""), "file-empty");
	assert.deepEqual(await menu(), before);
});

test("a re-import keeps photos and translations, deletes nothing, and publishes allergens", async () => {
	const { send, menu, restaurantId } = await aRestaurant([FLAN, { originalName: "Sopa" }]);
	const [flan, soup] = (await menu()).dishes;
	const { dishes } = await send(
		"Plato;Precio;Alergenos\nFlan;6;huevo, leche, nueces\nPan;2;gluten",
	);
	assert.deepEqual(
		dishes.map(({ status, changes }) => [status, changes]),
		[
			["changed", ["priceCents", "allergens"]],
			["added", []],
		],
	);

	const allergens = ["eggs", "milk", "nuts"];
	assert.deepEqual((await menu()).dishes.slice(0, 2), [
		{ ...flan, priceCents: 600, allergens, revision: 1 },
		soup,
	]);
	for (const language of LANGUAGES) {
		const shown = await publishedDishes(context, restaurantId, language);
		assert.deepEqual(
			shown.map((dish) => dish.allergens),
			[allergens, []],
		);
	}
});

test("an allergen added after the preview is not removed unseen", async () => {
	const { send, menu } = await aRestaurant([FLAN]);
	const file = "Plato;Precio;Alergenos\nFlan;6;huevo, leche";
	const { previewId } = await send(file, { dryRun: true });
	await send("Plato;Gluten\nFlan;X");
	await assertRefused(send(file, { previewId }), "preview-outdated");
	assert.deepEqual((await menu()).dishes[0].allergens, ["gluten", "eggs", "milk"]);
});

test("a dry run foretells a menu that would be too large to publish", async () => {
	const { send, menu } = await aRestaurant();
	const rows = Array.from({ length: 400 }, (_, index) => `Tapa ${index};5;${"a".repeat(2000)}`);
	for (const dryRun of [true, false]) {
		const { problems } = await send(["Plato;Precio;Descripcion", ...rows].join("\n"), { dryRun });
		assert.deepEqual(problems, [{ row: null, reason: "menu-too-large" }]);
	}
	assert.deepEqual((await menu()).dishes, []);
});

test("400 dishes and the published menus are written in one commit", async () => {
	const { send, restaurantId } = await aRestaurant();
	await send(`Plato;Precio\n${Array.from({ length: 400 }, (_, at) => `Tapa ${at};5`).join("\n")}`);
	const written = [];
	for (const name of ["dishes", "publishedMenus"]) {
		const { docs } = await context.db
			.collection(name)
			.where("restaurantId", "==", restaurantId)
			.select()
			.get();
		written.push(...docs);
	}
	assert.equal(written.length, 400 + LANGUAGES.length);
	const times = written.flatMap(({ createTime, updateTime }) => [createTime, updateTime]);
	assert.equal(new Set(times.map((time) => time.valueOf())).size, 1);
});

test("an export imports back with no change, and a filled template adds its dish", async () => {
	const paella = {
		originalName: "=Paella",
		priceUnit: "person",
		minPersons: 2,
		portion: { kind: "tapa", priceCents: 450 },
		traces: ["fish"],
		ingredients: [localized("caldo (gamba, ñora)"), localized("sal, en escamas")],
	};
	const { send, menu, manager, restaurantId } = await aRestaurant([FLAN, paella]);
	const before = await menu();
	const { dishes } = await send(bytesOf(await exportMenu(context, manager, { restaurantId })));
	assert.deepEqual(
		dishes.map(({ status }) => status),
		["unchanged", "unchanged"],
	);
	assert.deepEqual(await menu(), before);

	const other = await aRestaurant();
	const copied = await other.send(bytesOf(await exportMenu(context, manager, { restaurantId })));
	assert.deepEqual(
		copied.dishes,
		dishes.map((dish) => ({ ...dish, status: "added" })),
	);

	const rows = await rowsOf(
		bytesOf(await exportMenu(context, manager, { restaurantId, template: true })),
	);
	assert.equal(rows.length, 1);
	await send(await workbookOf({ Carta: [...rows, ["Entrantes", "Pan", null, null, 2]] }));
	assert.deepEqual(
		(await menu()).dishes.map(({ originalName }) => originalName),
		["Flan", "=Paella", "Pan"],
	);
});

test("only that restaurant's managers import its menu", async () => {
	const { send, menu, manager, restaurantId } = await aRestaurant();
	const file = "Plato;Precio\nPan;2";
	const strangers = [await addUser(context), (await aRestaurant()).manager];
	for (const caller of [...strangers, await addUser(context, { roles: ["editor"] })]) {
		for (const dryRun of [true, false])
			await assertRefused(send(file, { dryRun }, caller), "not-allowed");
	}
	for (const caller of strangers)
		await assertRefused(exportMenu(context, caller, { restaurantId }), "not-allowed");
	await assertRefused(send(file, {}, null), "sign-in-required");
	await context.db.doc(`restaurants/${restaurantId}`).update({ managerIds: [] });
	await assertRefused(send(file, {}, manager), "not-allowed");
	assert.deepEqual((await menu()).dishes, []);
});
