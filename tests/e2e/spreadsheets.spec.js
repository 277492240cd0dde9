import { readFile } from "node:fs/promises";
import { withDishFields } from "../../functions/domain/menu.js";
import { editMenu } from "../../functions/menus/editMenu.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import { addRestaurant, addUser } from "../support/fixtures.js";
import { addSection, localized, publishedDishes, statuses } from "../support/menus.js";
import { rowsOf, translatedWorkbook, translatedXliff, workbookOf } from "../support/sheets.js";
import { button, expect, heading, radio, test, text } from "./phones.js";

const download = async (page, name) => {
	const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
	return readFile(await file.path());
};

const upload = async (page, name, content) => {
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		button(page, /^Choose a/).click(),
	]);
	await chooser.setFiles({
		name,
		mimeType: "application/octet-stream",
		buffer: Buffer.from(await content),
	});
};

const count = (page, name) => page.getByRole("group", { name });

test("a menu goes from the template into the app, out again and back unchanged", async ({
	server,
	phone,
}) => {
	const login = await addUser(server, { roles: ["manager"] });
	const { id } = await addRestaurant(server, { managerIds: [login.uid] });
	await addSection(server, id, [{ originalName: "Flan", allergens: ["eggs", "milk"] }]);
	const stored = async () =>
		(await readMenu(server, id)).dishes.map((dish) => [
			dish.originalName,
			dish.priceCents,
			dish.allergens,
		]);
	const page = await phone({ path: `/manage/${id}/import`, login });

	const [headings] = await rowsOf(await download(page, /Get the template/));
	const filledIn = (price, allergens) =>
		workbookOf({
			Carta: [
				headings,
				["Entrantes", "Flan", null, null, 6, null, "huevo"],
				["Del mar", "Gambas", null, "A la plancha", price, "gamba, sal", allergens],
			],
		});

	await upload(page, "carta.pdf", "%PDF-1.7");
	await expect(text(page, "This is a PDF")).toBeVisible();
	await button(page, "Back").click();
	await expect(heading(page, "Import menu")).toBeVisible();

	await upload(page, "carta.xlsx", filledIn("s/m", "marisco"));
	await expect(text(page, "2 problems to fix")).toBeVisible();
	await expect(text(page, "Precio · “s/m”")).toBeVisible();
	await expect(text(page, "could mean more than one allergen")).toBeVisible();
	await expect(button(page, /^Import/)).toHaveCount(0);

	await upload(page, "carta.xlsx", filledIn("18,50 €", "crustáceos"));
	await expect(text(page, "Removes: milk")).toBeVisible();
	await button(page, "Import 2 dishes").click();
	await expect(heading(page, "Remove allergens from 1 dish?")).toBeVisible();
	expect(await stored()).toEqual([["Flan", 950, ["eggs", "milk"]]]);
	await button(page, "Remove and import").click();
	await expect(text(page, "Menu imported")).toBeVisible();
	expect(await stored()).toEqual([
		["Flan", 600, ["eggs"]],
		["Gambas", 1850, ["crustaceans"]],
	]);

	await button(page, "Done").click();
	await upload(page, "export.xlsx", await download(page, /Export your menu/));
	await expect(count(page, "Unchanged: 2")).toBeVisible();
	await expect(text(page, "This file changes nothing.")).toBeVisible();

	await upload(page, "carta.csv", Buffer.from("Sección;Plato;PVP\r\nPostres;Piña;4,50", "latin1"));
	await button(page, "Import 1 dish").click();
	await button(page, "Open the menu editor").click();
	await expect(text(page, "Piña").first()).toBeVisible();
});

test("translations go out and come back as XLSX and XLIFF, and a changed text stays stale", async ({
	server,
	phone,
}) => {
	const login = await addUser(server, { roles: ["editor"] });
	const { id } = await addRestaurant(server, { description: localized("De mercado.") });
	const { dishes } = await addSection(server, id, [
		{ originalName: "Flan" },
		{ name: { es: "Sopa", en: "Soup" }, translationStatus: statuses("done", { fr: "missing" }) },
	]);
	const describeFlan = (description) =>
		editMenu(server, id, (menu) => withDishFields(menu, dishes[0].id, { description }));
	const inFrench = (spanish) =>
		({ Sopa: "Soupe", "Con nata.": "À la crème.", "Con miel.": "Au miel." })[spanish];
	await describeFlan("Con nata.");

	const page = await phone({ path: `/editorial/${id}/files`, login });
	await radio(page, /French/).click();
	const workbook = await download(page, "Export and share");
	await expect(text(page, "2 texts · 3 words to translate")).toBeVisible();

	await describeFlan("Con miel.");
	await upload(page, "fr.xlsx", translatedWorkbook(workbook, inFrench));
	await expect(count(page, "Left out: 1")).toBeVisible();
	await expect(text(page, "The Spanish now reads: Con miel.")).toBeVisible();
	await button(page, "Import 1 translation").click();
	await expect(text(page, "1 item is missing or stale")).toBeVisible();
	expect(await publishedDishes(server, id, "fr")).toMatchObject([
		{ stale: true },
		{ name: "Soupe" },
	]);

	await radio(page, "XLIFF 1.2").click();
	await upload(page, "fr.xlf", translatedXliff(await download(page, "Export and share"), inFrench));
	await button(page, "Import 1 translation").click();
	await expect(text(page, "Everything is translated in this language.")).toBeVisible();
	expect((await publishedDishes(server, id, "fr"))[0]).toMatchObject({
		description: "Au miel.",
		stale: false,
	});
});
