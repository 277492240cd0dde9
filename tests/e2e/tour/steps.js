import { withDishFields } from "../../../functions/domain/menu.js";
import { editMenu } from "../../../functions/menus/editMenu.js";
import { expect, text } from "../phones.js";

// A step is `({page, t, ids, server}) => Promise`. Controls are named by their texts' keys.

const startOf = (text) =>
	new RegExp(
		`^${text
			.split(/{{.*?}}/)
			.map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"))
			.join(".*")}`,
	);

/** The first control of a role in the sheet or dialog in front, or else on the screen. */
const control = async ({ page, t }, role, key) => {
	const layer = page.locator("[aria-modal=true]").last();
	const scope = (await layer.count()) > 0 ? layer : page;
	return scope.getByRole(role, { name: typeof key === "string" ? startOf(t(key)) : key }).first();
};

export const tap =
	(key, role = "button") =>
	async (tour) =>
		(await control(tour, role, key)).click();

export const type =
	(key, typed, role = "textbox") =>
	async (tour) =>
		(await control(tour, role, key)).fill(typed);

export const upload = (name, content) => async (tour) => {
	const [chooser] = await Promise.all([
		tour.page.waitForEvent("filechooser"),
		tap("sheets:choose")(tour),
	]);
	const buffer = Buffer.from(typeof content === "string" ? content : await content(tour));
	await chooser.setFiles({ name, mimeType: "application/octet-stream", buffer });
	await (await control(tour, "heading", "sheets:review")).waitFor();
};

export const says =
	(key) =>
	({ page, t }) =>
		expect(text(page, t(key))).toBeVisible();

export const firstErrorIsInView = ({ page }) =>
	expect(page.getByRole("alert").first()).toBeInViewport({ ratio: 1 });

export const questionHasFocus = ({ page }) =>
	expect(page.getByRole("alertdialog").getByRole("heading")).toBeFocused();

/** A shorter window does to the page what a keyboard does. */
export const fieldStaysAboveKeyboard = async ({ page }) => {
	const size = page.viewportSize();
	await page.setViewportSize({ ...size, height: size.height - 300 });
	await expect(page.locator(":is(input, textarea):focus")).toBeInViewport({ ratio: 1 });
	await page.setViewportSize(size);
};

/** Drops long timers for good, so that no toast fades while its contrast is measured. */
export const keepToasts = ({ page }) =>
	page.evaluate(() => {
		const start = window.setTimeout;
		window.setTimeout = (run, ms, ...rest) => (ms >= 5000 ? 0 : start(run, ms, ...rest));
	});

export const goOffline = ({ page }) => page.context().setOffline(true);

/** Stands in for a callable until the next stop: `reply` gets Playwright's route. */
export const intercept =
	(callable, reply) =>
	({ page }) =>
		page.route(`**/${callable}`, reply);

export const editDishMeanwhile = ({ server, ids }) =>
	editMenu(server, ids.restaurant, (menu) =>
		withDishFields(menu, ids.dish, {
			priceCents: menu.dishes.find(({ id }) => id === ids.dish).priceCents + 10,
		}),
	);

/** The name changes too, since the header shows by it that the edit has reached the page. */
export const editAddressMeanwhile = async ({ page, server, ids }) => {
	const fields = { name: "Bar Nou de Gràcia", address: "Carrer de Verdi, 2" };
	await server.db.doc(`restaurants/${ids.empty}`).update(fields);
	await expect(text(page, fields.name)).toBeVisible();
};
