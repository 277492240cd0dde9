import { addDays, madridDate, MINUTE } from "../../functions/domain/time.js";
import { addGuests, addVenue } from "../support/bookings.js";
import { addRestaurant, read, WEEKDAYS } from "../support/fixtures.js";
import { button, checkbox, expect, field, radio, tab, test, text } from "./phones.js";

const hours = WEEKDAYS.map((weekday) => ({ weekday, open: "20:00", close: "01:00" }));
const card = (page, name) => page.getByRole("group", { name, exact: true });

test("a manager answers requests, cancels, marks a no-show and takes a call", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server, { name: "Zum Zum", hours, times: ["21:00", "00:30"] });
	await addRestaurant(server, {
		name: "Another",
		status: "draft",
		managerIds: [venue.manager.uid],
	});
	const date = addDays(madridDate(server.clock.now()), 3);
	const guests = await addGuests(server, 2);
	const first = await venue.book(guests[0], { date, guestName: "First", allergens: ["nuts"] });
	const [absentId] = await venue.store({
		guestName: "Absent",
		slotTime: server.clock.now() - 20 * MINUTE,
	});
	const stored = (id) => read(server, `bookings/${id}`);

	const page = await phone({ path: "/manage", login: venue.manager });
	await button(page, /1 of your 2 restaurants/).click();
	await radio(page, /Another/).click();
	await expect(button(page, /No slots yet/)).toBeVisible();
	await button(page, /1 of your 2 restaurants/).click();
	await radio(page, /Zum Zum.*1 pending/).click();
	await button(page, /Booking inbox/).click();

	const late = await venue.book(guests[1], {
		date,
		time: "00:30",
		guestName: "Late",
		partySize: 3,
	});
	await expect(card(page, "Late")).toContainText("00:30 is after midnight");
	await expect(card(page, "First")).toContainText("Nuts");
	await expect(text(page, "5 of 40 covers")).toBeVisible();
	await button(card(page, "First"), "Confirm").click();
	await expect(card(page, "First")).toBeHidden();
	await button(card(page, "Late"), "Decline").click();
	await button(page, "Decline request").click();
	await expect(text(page, "Request from Late declined")).toBeVisible();
	expect((await stored(late.id)).status).toBe("declined");

	await tab(page, "Confirmed").click();
	await button(card(page, "Absent"), "No-show").click();
	await button(page, "Mark as no-show").click();
	await expect(card(page, "Absent")).toBeHidden();
	await expect.poll(async () => (await stored(absentId)).status).toBe("no_show");
	await button(card(page, "First"), "Cancel booking").click();
	await button(page, "Cancel this booking").click();
	await expect(text(page, "Give a reason for cancelling.")).toBeVisible();
	await field(page, "Reason").fill("A pipe burst.");
	await button(page, "Cancel this booking").click();
	await expect(text(page, "Booking for First cancelled")).toBeVisible();
	expect(await stored(first.id)).toMatchObject({
		status: "cancelled",
		managerNote: "A pipe burst.",
	});

	await button(page, "Add a telephone booking").click();
	await page.getByRole("radiogroup", { name: "Date" }).getByRole("radio").nth(3).click();
	await radio(page, "21:00").click();
	await field(page, "Name").fill("Caller");
	await field(page, "Phone").fill("612 34 56 78");
	await checkbox(page, "Milk").click();
	await button(page, "Save booking").click();
	await expect(card(page, "Caller")).toContainText(/\+34 612 34 56 78.*By telephone.*Milk/);

	await server.db.doc(`restaurants/${venue.restaurantId}`).update({ managerIds: [] });
	await expect(text(page, "Your account doesn't have access to this.")).toBeVisible();
	await expect(card(page, "Caller")).toBeHidden();
});
