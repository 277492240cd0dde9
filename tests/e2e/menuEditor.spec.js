import sharp from "sharp";
import deleteDish from "../../functions/menus/deleteDish.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import { addVenue } from "../support/bookings.js";
import { addRestaurant, addUser } from "../support/fixtures.js";
import { addKitchen, plainImage } from "../support/kitchen.js";
import { addSection, localized } from "../support/menus.js";
import { button, checkbox, expect, field, heading, radio, tab, test, text } from "./phones.js";

const allergen = (page, group, name) => checkbox(page.getByRole("group", { name: group }), name);

const choosePhoto = async (page, buffer) => {
	const [chooser] = await Promise.all([
		page.waitForEvent("filechooser"),
		button(page, "Gallery").click(),
	]);
	await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
};

const storedPhotos = (page) => page.evaluate(() => [...window.taula.media.files]);

const save = async (page, label = "Save") => {
	await button(page, label).click();
	await expect(heading(page, "Menu editor")).toBeVisible();
};

test("a manager fills an empty menu, and no failure costs the form its input", async ({
	server,
	phone,
}) => {
	const { restaurantId, manager } = await addVenue(server);
	const page = await phone({
		path: `/menu-editor/${restaurantId}`,
		login: manager,
		dev: { fakeMedia: true },
	});
	await expect(button(page, "Import from a spreadsheet")).toBeVisible();
	await button(page, "Add a section").click();
	await field(page, "Title in Spanish").fill("Arroces");
	await button(page, "Save").click();
	await button(page, "Add a dish to Arroces").click();

	await field(page, "Original name").fill("Arròs negre");
	await field(page, "Name in Spanish").fill("Arroz negro");
	await field(page, "Price in €").fill("19,90");
	await radio(page, "Per person").click();
	await button(page, /people: one more/).click();
	await checkbox(page, "Tapa").click();
	await field(page, "Ingredients in Spanish").fill("arroz\nsepia, sal");
	await button(page, "Remove sal").click();
	await field(page, "Ingredients in Spanish").fill("alioli (ajo, huevo)");
	await checkbox(page, /No listed allergens/).click();
	await allergen(page, "Contains", "Molluscs").click();
	await button(page, "Add traces").click();
	await allergen(page, "May contain", "Fish").click();
	await button(page, "Save").click();
	await expect(text(page, /Enter a price from/)).toBeInViewport();
	await field(page, "Second portion's price in €").fill("6.5");

	await choosePhoto(page, Buffer.from("Not a picture"));
	await expect(text(page, /can't be read as a photo/)).toBeVisible();
	await choosePhoto(page, await plainImage(20_000, 8).jpeg().toBuffer());
	await expect(text(page, /too many pixels/)).toBeVisible();
	await choosePhoto(page, await plainImage(40, 30).png().toBuffer());
	await expect(page.getByRole("img", { name: "Photo of the dish" })).toBeVisible();

	const sideways = plainImage(2400, 1200)
		.withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 23/1 0/1" } })
		.withMetadata({ orientation: 6 });
	await page.evaluate(() => (window.taula.media.fail = true));
	await choosePhoto(page, await sideways.jpeg().toBuffer());
	await expect(text(page, /couldn't reach Taula/)).toBeVisible();
	await page.evaluate(() => (window.taula.media.fail = false));
	await button(page, "Try again").click();
	await expect.poll(() => storedPhotos(page)).toHaveLength(2);

	await page.route("**/saveDish", (route) => route.abort(), { times: 1 });
	await button(page, "Save").click();
	await expect(text(page, /couldn't reach Taula/)).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Keep editing").click();
	await button(page, "Save and add another").click();
	await expect(field(page, "Original name")).toHaveValue("");
	await button(page, "Back").click();
	await expect(text(page, "Hidden from visitors")).toBeVisible();
	await expect(text(page, "Missing: English translation by an editor")).toBeVisible();

	await expect.poll(() => storedPhotos(page)).toHaveLength(1);
	const [[photoUrl, dataUrl]] = await storedPhotos(page);
	const { format, width, height, exif } = await sharp(
		Buffer.from(dataUrl.split(",")[1], "base64"),
	).metadata();
	expect([format, width, height, exif]).toEqual(["jpeg", 800, 1600, undefined]);
	expect((await readMenu(server, restaurantId)).dishes).toMatchObject([
		{
			originalName: "Arròs negre",
			name: { es: "Arroz negro" },
			priceCents: 1990,
			priceUnit: "person",
			minPersons: 2,
			portion: { kind: "tapa", priceCents: 650 },
			ingredients: [{ es: "arroz" }, { es: "sepia" }, { es: "alioli (ajo, huevo)" }],
			allergens: ["molluscs"],
			noListedAllergens: false,
			traces: ["fish"],
			photoUrl,
		},
	]);
});

test("sections and dishes are sold out, reordered, moved, renamed and deleted", async ({
	server,
	phone,
}) => {
	const named = (...names) => names.map((originalName) => ({ originalName }));
	const { restaurantId, manager, shown } = await addKitchen(
		server,
		named("Bombes", "Cargols", "Xató", "Flam"),
	);
	await addSection(server, restaurantId, named("Mató"), localized("Dulces"));
	await addSection(server, restaurantId, named("Cava"), localized("Vinos"));
	const page = await phone({ path: `/menu-editor/${restaurantId}`, login: manager });
	const sellOut = async () => {
		await button(page, "Options for Xató").click();
		await page.getByRole("switch", { name: /Sold out today/ }).click();
	};

	await page.getByRole("searchbox").fill("xato");
	await expect(button(page, /^Options for/)).toHaveCount(1);
	await page.route("**/setSoldOut", (route) => route.abort(), { times: 1 });
	await sellOut();
	await expect(text(page, /couldn't reach Taula/)).toBeVisible();
	await expect(tab(page, /Sold out/)).toBeHidden();
	await sellOut();
	await button(page, "Clear search").click();

	await button(page, "Options for Flam").click();
	await button(page, "Move to another section").click();
	await radio(page, "Dulces").click();
	await button(page, "Reorder").click();
	await button(page, "Move Entrantes down").click();
	await tab(page, "Entrantes").click();
	await button(page, "Move Xató up").click();
	await button(page, "Move Xató up").click();
	await button(page, "Done").click();

	await button(page, "Options for Cargols").click();
	await button(page, "Delete dish").click();
	await button(page, "Delete").click();
	await tab(page, "Vinos").click();
	await button(page, "Edit section Vinos").click();
	await button(page, "Delete section").click();
	await expect(text(page, /1 dish is deleted too/)).toBeVisible();
	await button(page, "Delete").click();
	await button(page, "Edit section Dulces").click();
	await field(page, "Title in Spanish").fill("Postres");
	await button(page, "Save").click();
	await expect(heading(page, "Postres")).toBeVisible();

	const published = async () =>
		(await shown()).map((dish) => dish.originalName + (dish.soldOutOn ? " sold out" : ""));
	await expect.poll(published).toEqual(["Mató", "Flam", "Xató sold out", "Bombes"]);
});

test("two people edit one dish: the second is told, and neither's work is lost", async ({
	server,
	phone,
}) => {
	const kitchen = await addKitchen(server, [
		{ originalName: "Canelons", allergens: ["gluten"] },
		{},
	]);
	const [dish] = kitchen.dishes;
	const page = await phone({ path: `/menu-editor/${kitchen.restaurantId}`, login: kitchen.editor });
	await button(page, /^Canelons/).click();
	await field(page, "Description in Spanish").fill("Con bechamel.");
	await expect(text(page, /makes its translations stale/)).toBeVisible();
	await allergen(page, "Contains", "Milk").click();
	await page.getByRole("switch", { name: /Local speciality/ }).click();
	await field(page, "About this dish, in Spanish").fill("De San Esteban.");

	await kitchen.save(dish, { priceCents: 1400, allergens: ["gluten", "eggs"] });
	await expect(text(page, "Someone else edited this dish")).toBeVisible();
	await button(page, "Review the changes").click();
	await expect(text(page, "€14.00 · per dish")).toBeVisible();
	await expect(radio(page, /Your version/)).toContainText("Drops: eggs");
	await expect(button(page, "Continue")).toBeDisabled();
	await radio(page, /Both together/).click();
	await button(page, "Continue").click();
	await save(page);
	const merged = {
		description: { es: "Con bechamel." },
		allergens: ["gluten", "eggs", "milk"],
		isLocalSpeciality: true,
		localNote: { es: "De San Esteban." },
	};
	expect(await kitchen.stored(dish)).toMatchObject({ ...merged, priceCents: 1400 });

	await button(page, /^Canelons/).click();
	await field(page, "Price in €").fill("15");
	await kitchen.save(await kitchen.stored(dish), { traces: ["nuts"] });
	await button(page, "Review the changes").click();
	await kitchen.call(deleteDish, kitchen.manager, { dishId: dish.id });
	await expect(page.getByLabel("Photo of the dish")).toHaveCount(0);
	await button(page, "Continue").click();
	await save(page, "Save as a new dish");
	expect(await kitchen.stored(dish)).toMatchObject({
		...merged,
		traces: ["nuts"],
		priceCents: 1500,
		photoUrl: "",
	});
});

test("a dish stored without its restaurant's id appears in the editor", async ({
	server,
	phone,
}) => {
	const manager = await addUser(server, { roles: ["manager"] });
	const { id } = await addRestaurant(server, { managerIds: [manager.uid] });
	const section = await server.db
		.collection("sections")
		.add({ restaurantId: id, title: { es: "Postres" }, position: 0 });
	await server.db
		.collection("dishes")
		.add({ sectionId: section.id, originalName: "Mel i mató", priceCents: 500, position: 0 });
	const page = await phone({ path: `/menu-editor/${id}`, login: manager });
	await expect(button(page, /^Mel i mató/)).toBeVisible();
});
