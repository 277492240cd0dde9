import { sentPushes } from "../../dev/server/fakePushGateway.js";
import { addVenue } from "../support/bookings.js";
import { addUser, uniqueId } from "../support/fixtures.js";
import { addSection } from "../support/menus.js";
import { button, checkbox, expect, field, heading, radio, test, text } from "./phones.js";

const FRIDAY_NOON = Date.parse("2027-05-14T10:00:00Z");

test.beforeEach(({ server }) => server.clock.set(FRIDAY_NOON));

test("a new visitor finds a table for 4, signs up and books; the manager confirms and they get a push", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server, { name: "Cal Prova", covers: 4 });
	await addSection(server, venue.restaurantId, [
		{ originalName: "Escalivada" },
		{ originalName: "Flam", allergens: ["milk"] },
	]);

	const page = await phone({ language: null });
	await button(page, "Continue").click();
	await button(page, "Cosy").click();
	await button(page, /Cal Prova/).click();
	await button(page, "Menu").click();
	await checkbox(page, "Milk").click();
	await button(page, /Escalivada/).click();
	await expect(text(page, "aceite de oliva (en)")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Book").click();
	await button(page, "Party size: one more").click({ clickCount: 2, delay: 50 });
	await radio(page, "21:00").click();
	await field(page, "Phone").fill("07400 123456");
	await field(page, "Note (optional)").fill("By the window");
	await checkbox(page, /Tell the restaurant my allergens/).click();

	await button(page, "Sign in to book").click();
	await button(page, "Create an account").click();
	await field(page, "Name").fill("New Guest");
	await field(page, "E-mail").fill(`${uniqueId()}@taula.test`);
	await field(page, "Password").fill(uniqueId());
	await button(page, "Create account").click();

	await expect(field(page, "Note (optional)")).toHaveValue("By the window");
	await expect(field(page, "Name")).toHaveValue("New Guest");
	await button(page, "Request booking").click();
	await expect(heading(page, "Request sent")).toBeVisible();
	await expect(text(page, "Pending")).toBeVisible();
	await button(page, "See my bookings").click();
	await expect(button(page, /Cal Prova/)).toContainText(/21:00.*4 guests.*Pending/);
	const token = await page.evaluate(() => window.taula.push.token);
	await expect
		.poll(
			async () => (await server.db.collection("users").where("pushToken", "==", token).get()).size,
		)
		.toBe(1);

	const manager = await phone({ path: "/profile", login: venue.manager });
	await button(manager, /^Manage/).click();
	await button(manager, /Booking inbox/).click();
	const request = manager.getByRole("group", { name: "New Guest" });
	for (const detail of ["+44 7400 123456", "By the window", "Milk"])
		await expect(request).toContainText(detail);
	await button(request, "Confirm").click();

	await expect(button(page, /Cal Prova/)).toContainText("Confirmed");
	await expect
		.poll(() => sentPushes.all().filter((push) => push.token === token))
		.toEqual([expect.objectContaining({ title: expect.stringMatching(/confirmed/i) })]);
});

test("a slot that fills up is refused with the form kept, and is no longer offered", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server, { times: ["20:30", "21:00"], covers: 4 });
	const page = await phone({
		path: `/restaurants/${venue.restaurantId}/book`,
		login: await addUser(server),
	});
	await radio(page, "21:00").click();
	await field(page, "Phone").fill("07400 123456");

	await venue.book(await addUser(server), { partySize: 4 });
	await button(page, "Request booking").click();
	await expect(text(page, "This time was just taken")).toBeVisible();
	await expect(radio(page, /^\d\d:\d\d$/)).toHaveText(["20:30"]);
	await expect(field(page, "Phone")).toHaveValue("07400 123456");

	const other = await phone({ path: `/restaurants/${venue.restaurantId}/book` });
	await expect(radio(other, /^\d\d:\d\d$/)).toHaveText(["20:30"]);
});

test("90 minutes ahead Cancel is unavailable, with the reason; a later booking cancels", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server, { times: ["13:30", "21:00"] });
	const guest = await addUser(server);
	await venue.decide(await venue.book(guest, { time: "13:30" }), "confirmed");
	await venue.book(guest, { time: "21:00" });

	const page = await phone({ path: "/bookings", login: guest });
	await button(page, /13:30/).click();
	await expect(button(page, "Cancel booking")).toBeDisabled();
	await expect(text(page, /only while it is more than 2 hours away/)).toBeVisible();

	await button(page, "Back").click();
	await button(page, /21:00/).click();
	await button(page, "Cancel booking").click();
	await button(page.getByRole("alertdialog"), "Cancel booking").click();
	await expect(heading(page, "You cancelled this booking")).toBeVisible();
	expect(await venue.taken()).toEqual({ "13:30": 2 });
});

test("a phone in Seoul books 14 May 21:00 and sees 14 May 21:00, in Barcelona time", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server);
	const page = await phone({
		path: `/restaurants/${venue.restaurantId}/book`,
		login: await addUser(server),
		timezoneId: "Asia/Seoul",
	});
	await radio(page, "21:00").click();
	await expect(text(page, "Barcelona time")).toBeVisible();
	await field(page, "Phone").fill("+82 10-1234-5678");
	await button(page, "Request booking").click();

	await expect(text(page, /Friday,? 14 May · 21:00/)).toBeVisible();
	await expect(text(page, "2 guests · Barcelona time")).toBeVisible();
	expect(await venue.bookings()).toMatchObject([
		{ slotTime: Date.parse("2027-05-14T19:00Z"), guestPhone: "+821012345678" },
	]);
});
