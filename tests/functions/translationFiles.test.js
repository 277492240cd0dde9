import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { withDishFields, withSectionTitle } from "../../functions/domain/menu.js";
import { withSpanish } from "../../functions/domain/translation.js";
import { editMenu } from "../../functions/menus/editMenu.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import exportTranslations from "../../functions/sheets/exportTranslations.js";
import importTranslations from "../../functions/sheets/importTranslations.js";
import { addRestaurant, addUser } from "../support/fixtures.js";
import { addSection, localized, publishedDishes, statuses } from "../support/menus.js";
import { assertRefused, createTestContext } from "../support/server.js";
import {
	base64Of,
	bytesOf,
	rowsOf,
	translatedWorkbook,
	translatedXliff,
} from "../support/sheets.js";

const inRussian = (spanish) => `=Перевод <${spanish}> & "ещё"`;

/** Sopa is done, Flan is stale in its description and lacks one ingredient, and Pan is missing. */
const aJob = async (format, context = createTestContext()) => {
	const editor = await addUser(context, { roles: ["editor"] });
	const { id: restaurantId } = await addRestaurant(context, {
		name: "Can Pep",
		description: localized("De mercado."),
	});
	const { dishes } = await addSection(context, restaurantId, [
		{ originalName: "Sopa" },
		{ originalName: "Flan" },
		{
			originalName: "Pa",
			name: { es: "Pan" },
			description: {},
			ingredients: [{ es: "sal" }],
			translationStatus: statuses("missing"),
		},
	]);
	const edit = (change) => editMenu(context, restaurantId, change);
	const editFlan = (fields) => edit((menu) => withDishFields(menu, dishes[1].id, fields));
	await editFlan({
		description: "- Con nata\ny caramelo.",
		ingredients: ["aceite de oliva", "sal"],
	});
	const job = { restaurantId, language: "ru" };
	return {
		context,
		restaurantId,
		edit,
		editFlan,
		get: (caller = editor) => exportTranslations(context, caller, { ...job, format }),
		send: async (file, options, caller = editor) =>
			importTranslations(context, caller, { ...job, fileBase64: base64Of(await file), ...options }),
		statuses: async () =>
			(await readMenu(context, restaurantId)).dishes.map((dish) => dish.translationStatus.ru),
	};
};

for (const [format, translated] of Object.entries({
	xlsx: translatedWorkbook,
	xliff: translatedXliff,
})) {
	const returned = async (job, translate = inRussian) =>
		translated(bytesOf(await job.get()), translate);

	describe(`a translator's ${format} file`, () => {
		test("is previewed, then finishes the language and reaches visitors", async () => {
			const job = await aJob(format);
			await job.edit((menu) => withSectionTitle(menu, menu.sections[0].id, "Para picar"));
			await job.edit((menu) => ({
				...menu,
				restaurant: withSpanish("restaurant", menu.restaurant, { description: "De mar." }),
			}));
			const file = await returned(job);
			const { completed, remaining, skipped, previewId } = await job.send(file, { dryRun: true });
			assert.deepEqual([completed, remaining, skipped], [4, 0, []]);
			assert.deepEqual(await job.statuses(), ["done", "stale", "missing"]);

			await job.send(file, { previewId });
			const [, flan] = await publishedDishes(job.context, job.restaurantId, "ru");
			assert.deepEqual(
				[flan.stale, flan.name, flan.description, flan.ingredients],
				[
					false,
					"Flan (ru)",
					inRussian("- Con nata\ny caramelo."),
					["aceite de oliva (ru)", inRussian("sal")],
				],
			);
			await assertRefused(job.get(), "nothing-to-translate");
			assert.ok((await job.send(file)).translations.every(({ status }) => status === "unchanged"));
		});

		test("leaves a row whose Spanish changed meanwhile stale, and lists it", async () => {
			const job = await aJob(format);
			const file = await returned(job);
			await job.editFlan({ description: "Con cacahuete." });
			const { skipped } = await job.send(file);
			assert.deepEqual(
				skipped.map(({ reason, now }) => [reason, now]),
				[["spanish-changed", "Con cacahuete."]],
			);
			assert.deepEqual(await job.statuses(), ["done", "stale", "done"]);
		});

		test("marks nothing done that was left blank, and may come back in parts", async () => {
			const job = await aJob(format);
			assert.equal((await job.send(bytesOf(await job.get()))).blank, 3);
			await job.send(returned(job, (spanish) => (spanish === "sal" ? "соль" : null)));
			assert.deepEqual(await job.statuses(), ["done", "stale", "missing"]);
			assert.equal((await job.get()).texts, 2);
			await job.send(returned(job));
			assert.deepEqual(await job.statuses(), ["done", "done", "done"]);
		});

		test("is refused for another language or restaurant", async () => {
			const job = await aJob(format);
			const file = await returned(job);
			await assertRefused(job.send(file, { language: "fr" }), "file-of-other-language");
			await assertRefused((await aJob(format, job.context)).send(file), "file-of-other-restaurant");
		});
	});
}

test("the sheet holds only what is due, with context, earlier wording and a word count", async () => {
	const exported = await (await aJob("xlsx")).get();
	const rows = await rowsOf(bytesOf(exported));
	assert.deepEqual(
		[exported.fileName, exported.texts, exported.words],
		["can-pep-es-ru.xlsx", 3, 6],
	);
	assert.match(rows[0][0], /Can Pep, del español al ruso\. Palabras por traducir: 6\./);
	assert.deepEqual(
		rows.slice(4).map((row) => row.slice(0, 6).join("|")),
		[
			"Descripción del plato «Flan» (Entrantes)|- Con nata\ny caramelo.||4|Hecho en casa.|Hecho en casa. (ru)",
			"Ingrediente de «Flan», «Pa»|sal||1||",
			"Nombre del plato «Pa» (Entrantes)|Pan||1||",
		],
	);
});

test("a corrected ingredient changes wherever it stands, and comes filled in elsewhere", async () => {
	const job = await aJob("xliff");
	const exported = bytesOf(await job.get());
	await job.send(translatedXliff(exported, inRussian));
	await job.send(translatedXliff(exported, (spanish) => spanish === "sal" && "соль"));
	const { dishes } = await readMenu(job.context, job.restaurantId);
	assert.deepEqual(
		dishes.slice(1).map(({ ingredients }) => ingredients.at(-1).ru),
		["соль", "соль"],
	);

	const next = await (await aJob("xliff", job.context)).get();
	assert.equal(next.words, 5);
	assert.match(bytesOf(next).toString(), /state-qualifier="leveraged-glossary">соль</);
});

test("rows that cannot be used are listed, and XLIFF is read as tools write it", async () => {
	const job = await aJob("xliff");
	const exported = bytesOf(await job.get()).toString();
	const withTargets = (...targets) =>
		job.send(
			exported.replace(/<target state.*/g, () => targets.shift() ?? ""),
			{ dryRun: true },
		);

	const marked = await withTargets(
		'<target><mrk mtype="seg">Со сливками</mrk> <![CDATA[& карамелью]]></target>',
		'<target state="new">sal</target>',
		'<target state="final">Pan</target>',
	);
	assert.deepEqual(
		marked.translations.map(({ target }) => target),
		["Со сливками & карамелью", "Pan"],
	);

	await job.edit((menu) => ({ ...menu, dishes: menu.dishes.slice(0, 2) }));
	const { skipped } = await withTargets(
		...["?? ????", "я".repeat(201), "Хлеб"].map((text) => `<target>${text}</target>`),
	);
	assert.deepEqual(
		skipped.map(({ reason }) => reason),
		["text-garbled", "title-too-long", "text-not-found"],
	);

	await assertRefused(job.send(exported.slice(0, -40)), "xliff-damaged");
	await assertRefused(job.send('<xliff version="2.0"/>'), "xliff-version");
	await assertRefused(job.send("Plato;Precio\nPan;2"), "translation-columns-missing");
});

test("only editors export and import translations", async () => {
	const job = await aJob("xliff");
	const file = translatedXliff(bytesOf(await job.get()), inRussian);
	const manager = await addUser(job.context, { roles: ["manager"] });
	await job.context.db.doc(`restaurants/${job.restaurantId}`).update({ managerIds: [manager.uid] });
	for (const caller of [manager, await addUser(job.context)]) {
		await assertRefused(job.get(caller), "not-allowed");
		for (const dryRun of [true, false])
			await assertRefused(job.send(file, { dryRun }, caller), "not-allowed");
	}
	await assertRefused(job.send(file, {}, null), "sign-in-required");
	assert.deepEqual(await job.statuses(), ["done", "stale", "missing"]);
});
