import { addUser, uniqueId } from "../support/fixtures.js";
import { plainImage } from "../support/kitchen.js";
import { translate } from "./editorialSteps.js";
import { button, checkbox, expect, field, heading, radio, test, text, textsIn } from "./phones.js";

const french = textsIn("fr");

const create = async (desk, name) => {
	await button(desk, /^Editorial/).click();
	await button(desk, "New restaurant").first().click();
	await field(desk, "Restaurant name").fill(name);
	await button(desk, /^Choose a neighbourhood/).click();
	await desk.getByRole("searchbox").fill("gothic");
	await radio(desk, /Gòtic/).click();
	await expect(field(desk, "Coordinates")).toHaveValue("41.38129, 2.17731");
	await field(desk, "Address").fill("Carrer de la Prova, 7");
	await desk.getByTestId("map").click({ position: { x: 60, y: 60 } });
	await expect(field(desk, "Coordinates")).toHaveValue(/^41\.382\d+, 2\.174\d+$/);
	await checkbox(desk, "Catalan").click();
	await button(desk, "Create draft").click();

	await button(desk, /^Moods and collections/).click();
	await checkbox(desk, "Romantic").click();
	await button(desk, "Save").click();
	await expect(button(desk, /^Moods and collections/)).toContainText("Romantic");
};

const assign = async (desk, { email }) => {
	await button(desk, /^Managers/).click();
	await field(desk, "Manager's e-mail").fill(email);
	await button(desk, "Assign").click();
	await expect(button(desk, `Remove ${email}`)).toBeVisible();
	await button(desk, "Back").click();
};

const writeMenu = async (kitchen) => {
	await button(kitchen, /Menu editor/).click();
	await button(kitchen, "Add a section").first().click();
	await field(kitchen, "Title in Spanish").fill("Postres");
	await button(kitchen, "Save").click();
	await button(kitchen, "Add a dish to Postres").click();
	await field(kitchen, "Original name").fill("Mel i mató");
	await field(kitchen, "Name in Spanish").fill("Requesón con miel");
	await field(kitchen, "Price in €").fill("6,50");
	await field(kitchen, "Ingredients in Spanish").fill("requesón, miel,");
	await checkbox(kitchen.getByRole("group", { name: "Contains" }), "Milk").click();
	const choosing = kitchen.waitForEvent("filechooser");
	await button(kitchen, "Gallery").click();
	const buffer = await plainImage(800, 600).jpeg().toBuffer();
	await (await choosing).setFiles({ name: "dish.jpg", mimeType: "image/jpeg", buffer });
	await expect(kitchen.getByRole("img", { name: "Photo of the dish" })).toBeVisible();
	await button(kitchen, "Save").click();
	await expect(button(kitchen, /^Mel i mató/)).toBeVisible();
	await button(kitchen, "Back").click();
};

const saveAndLeave = async (kitchen) => {
	const save = button(kitchen, "Save");
	await save.click();
	await expect(save.and(kitchen.locator(":not([aria-busy=true])"))).toBeDisabled();
	await button(kitchen, "Back").click();
};

const openForDinner = async (kitchen) => {
	await button(kitchen, /Restaurant profile/).click();
	await button(kitchen, /^Monday/).click();
	await button(kitchen, "Add a shift").click();
	await field(kitchen, "Opens").fill("20:00");
	await field(kitchen, "Closes").fill("23:30");
	await checkbox(kitchen, "Every day").click();
	await button(kitchen, "Done").click();
	await saveAndLeave(kitchen);

	await button(kitchen, /Table slots/).click();
	await button(kitchen, "Add times").click();
	await field(kitchen, "From").fill("20:00");
	await field(kitchen, "To").fill("21:30");
	await field(kitchen, "Covers per time").fill("10");
	await button(kitchen, "Add").click();
	await button(kitchen, "Copy to other days").click();
	await checkbox(kitchen, "Every day").click();
	await button(kitchen, "Copy").click();
	await saveAndLeave(kitchen);
};

const translateAndPublish = async (desk) => {
	await button(desk, /Translation queue/).click();
	for (const [language, Title, Name, curd, honey] of [
		[/^English/, "Desserts", "Curd cheese with honey", "curd cheese", "honey"],
		[/^French/, "Les desserts", "Fromage frais au miel", "fromage frais", "miel"],
	]) {
		await radio(desk, language).click();
		await translate(desk, "Postres", { Title });
		await translate(desk, "Mel i mató", {
			Name,
			"Ingredient · requesón": curd,
			"Ingredient · miel": honey,
		});
	}
	await button(desk, "Back").click();
	await button(desk, /Ready to publish/).click();
	await button(desk, "Publish").click();
	await expect(text(desk, "Visitors can see this restaurant")).toBeVisible();
};

const readAndBook = async (visitor, name) => {
	await visitor.getByRole("searchbox").fill(name);
	await checkbox(visitor, french("moods.romantic")).click();
	await button(visitor, french("guide:finder.show", { count: 1 })).click();
	await button(visitor, new RegExp(name)).click();
	await expect(text(visitor, "Carrer de la Prova, 7")).toBeVisible();
	await button(visitor, french("menu:title")).click();

	await expect(heading(visitor, "Les desserts")).toBeVisible();
	const dish = button(visitor, /^Fromage frais au miel.*6,50/);
	await expect(dish).toContainText(french("allergens.milk"));
	await expect(dish.locator("img")).not.toHaveJSProperty("naturalWidth", 0);

	await button(visitor, french("guide:book")).click();
	const days = visitor.getByRole("radiogroup", { name: french("booking:date") });
	await days.getByRole("radio").nth(2).click();
	await radio(visitor, "21:00").click();
	await button(visitor, french("booking:submit")).click();
	await expect(text(visitor, french("booking:outcome.pending.title"))).toBeVisible();
};

test("from no restaurant to a visitor reading its menu in French and booking", async ({
	server,
	phone,
}) => {
	test.slow();
	const name = `Can ${uniqueId()}`;
	const [editor, owner, guest] = await Promise.all([
		addUser(server, { roles: ["editor"] }),
		addUser(server),
		addUser(server, { displayName: "Invitée Test", phone: "+33639981234" }),
	]);
	const [desk, kitchen, visitor] = await Promise.all([
		phone({ path: "/profile", login: editor }),
		phone({ path: "/profile", login: owner }),
		phone({ path: "/finder", login: guest, language: "fr" }),
	]);

	await create(desk, name);
	await assign(desk, owner);
	await button(kitchen, /^Manage/).click();
	await writeMenu(kitchen);
	await openForDinner(kitchen);
	await translateAndPublish(desk);
	await readAndBook(visitor, name);

	await button(kitchen, /Booking inbox/).click();
	await expect(kitchen.getByRole("group", { name: "Invitée Test" })).toContainText("21:00");
});
