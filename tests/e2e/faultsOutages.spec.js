import { addDays, HOUR, madridDate } from "../../functions/domain/time.js";
import { readMenu } from "../../functions/menus/readMenu.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { loseReply } from "./faults/line.js";
import { goTo, readMessage, START, t, taps, types, waitOut } from "./faults/steps.js";
import { button, expect, field, heading, radio, test, text } from "./phones.js";

const LISTENERS = /Firestore\/Listen\//;
const TOKEN_RENEWAL = /securetoken/;

const hang = () => {};

const says = (page, reason) => expect(text(page, t(`reasons.${reason}`)).first()).toBeVisible();

// Firestore may come back by itself, and take the button away, before the tap lands.
const mendAndRetry = async (page) => {
	const retry = await button(page, t("retry")).elementHandle();
	await page.unroute(LISTENERS);
	await retry.evaluate((node) => node.click());
};

test("a visitor gets through while mail, listeners, token renewal and push are down", async ({
	server,
	phone,
}) => {
	const kitchen = await addKitchen(server, [{ originalName: "Flam" }]);
	const restaurant = `/restaurants/${kitchen.restaurantId}`;
	const guest = await addUser(server, { phone: "+34612345678" });
	const page = await phone({ ...START, path: "/recover" });
	await page.route("**/registerPushToken", hang);

	await test.step("a code that cannot be mailed", async () => {
		const email = `${uniqueId()}@undeliverable.test`;
		await types({ [t("account:email")]: email })(page);
		await taps(t("account:code.send"))(page);
		await readMessage(page, t("account:reasons.mail-failed"));
		await expect(field(page, t("account:email"))).toHaveValue(email);
	});

	await test.step("a profile that never comes", async () => {
		await goTo(page, "/sign-in");
		await types({ [t("account:email")]: guest.email, [t("account:password")]: guest.password })(
			page,
		);
		await page.route(LISTENERS, hang);
		await taps(t("signIn"))(page);
		await page.waitForFunction(() => localStorage["taula/user/session"]);
		await waitOut(page);
		await page.getByRole("tab", { name: t("tabs.ProfileTab") }).click();
		await expect(text(page, t("account:profile.loadFailed"))).toBeVisible();
		await mendAndRetry(page);
		await expect(heading(page, "Test Guest")).toBeVisible();
	});

	await test.step("a connection that stalls without breaking", async () => {
		await page.route(LISTENERS, hang);
		await goTo(page, `${restaurant}/menu`);
		await heading(page, t("menu:title")).waitFor();
		await waitOut(page);
		await says(page, "unreachable");
		await mendAndRetry(page);
		await expect(button(page, /^Flam/)).toBeVisible();
	});

	await test.step("an expired token that cannot be renewed", async () => {
		const date = addDays(madridDate(server.clock.now()), 3);
		await goTo(page, `${restaurant}/book?date=${date}&time=21:00&partySize=2`);
		await expect(radio(page, "21:00")).toBeChecked();
		await page.route(TOKEN_RENEWAL, hang);
		await page.clock.fastForward(HOUR);
		await taps(t("booking:submit"))(page);
		await expect(button(page, t("booking:submit"))).toBeDisabled();
		await waitOut(page);
		await says(page, "unreachable");
		expect(await kitchen.bookings()).toEqual([]);
		await page.unroute(TOKEN_RENEWAL);
	});

	await test.step("a booking whose reply is lost shows up by itself", async () => {
		await page.route("**/createBooking", loseReply);
		await taps(t("booking:submit"))(page);
		await expect(heading(page, t("booking:outcome.pending.title"))).toBeVisible();
		expect(await kitchen.bookings()).toMatchObject([{ status: "pending" }]);
	});

	await test.step("push is registered once it is back", async () => {
		const tokenOf = async () => (await read(server, `users/${guest.uid}`)).pushToken;
		expect(await tokenOf()).toBeNull();
		await page.route("**/registerPushToken", (route) => route.continue());
		await expect
			.poll(() => waitOut(page, "transfer").then(tokenOf))
			.toBe(await page.evaluate(() => window.taula.push.token));
	});
});

test("what is changed again after a lost reply is saved, and taken for nobody else's", async ({
	server,
	phone,
}) => {
	const { restaurantId, editor, dishes } = await addKitchen(server, [{}], {
		name: "Can Vell",
		address: "Carrer Vell, 1",
	});
	const page = await phone({ ...START, login: editor });

	const forms = [
		[`/manage/${restaurantId}/profile`, "manage:profile.name", "Can Nou", "Can Vell"],
		[
			`/editorial/${restaurantId}/place`,
			"editorial:place.address",
			"Carrer Nou, 2",
			"Carrer Vell, 1",
		],
		[
			`/menu-editor/${restaurantId}/dish?dishId=${dishes[0].id}`,
			"menuEditor:form.price",
			"12",
			"13",
		],
	];
	for (const [path, label, first, second] of forms) {
		await goTo(page, path);
		await page.route(/save(Restaurant|Dish)$/, loseReply, { times: 1 });
		await field(page, t(label)).fill(first);
		await taps(t("save"))(page);
		await says(page, "unconfirmed");
		await field(page, t(label)).fill(second);
		await taps(t("save"))(page);
		await readMessage(page, t("saved"));
	}
	expect(await readMenu(server, restaurantId)).toMatchObject({
		restaurant: { name: "Can Vell", address: "Carrer Vell, 1" },
		dishes: [{ priceCents: 1300 }],
	});
});
