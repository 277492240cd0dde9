import { addDays, madridDate } from "../../functions/domain/time.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read } from "../support/fixtures.js";
import { INLINE_PHOTO } from "../support/menus.js";
import { button, checkbox, expect, field, radio, test, text } from "./phones.js";

const fillTimes = async (scope, times) => {
	for (const [label, typed] of Object.entries(times)) await field(scope, label).fill(typed);
};

test("new hours, slots and closures change what is offered, and keep and list bookings", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server, { times: ["13:00"], photoUrls: [INLINE_PHOTO] });
	const path = `restaurants/${venue.restaurantId}`;
	const nextMonth = addDays(`${madridDate(server.clock.now()).slice(0, 8)}01`, 31).slice(0, 8);
	const date = `${nextMonth}14`;
	await venue.book(await addUser(server), { date, time: "13:00", partySize: 4, guestName: "Kept" });
	const page = await phone({ path: "/manage", login: venue.manager });
	const saveAndLeave = async (label = "Save") => {
		await button(page, label).click();
		await expect(button(page, label).and(page.locator(":not([aria-busy=true])"))).toBeDisabled();
		await button(page, "Back").click();
	};

	await test.step("the profile", async () => {
		await button(page, /Restaurant profile/).click();
		await field(page, "Name").fill("Can Nou");
		const chooser = page.waitForEvent("filechooser");
		await button(page, "Gallery").click();
		await (await chooser).setFiles("assets/icon.png");
		await button(page, "Move photo 2 earlier").click();
		await button(page, "Remove photo 2").click();

		await button(page, /^Monday/).click();
		const shift = (number) => page.getByRole("group", { name: `Shift ${number}` });
		await fillTimes(shift(1), { Opens: "14", Closes: "21" });
		await fillTimes(shift(2), { Opens: "20.30", Closes: "100" });
		await expect(text(page, "Closes at 01:00 the next day")).toBeVisible();
		await checkbox(page, "Every day").click();
		await button(page, "Done").click();
		await expect(text(page, /Two shifts overlap/)).toBeVisible();
		await fillTimes(shift(1), { Closes: "16h" });
		await button(page, "Done").click();
		await expect(button(page, /Kept · Outside opening hours/)).toBeVisible();

		await server.db.doc(path).update({ name: "Can Altre", address: "Carrer Nou, 2" });
		await expect(text(page, "Can Altre")).toBeVisible();
		await button(page, "Save").click();
		await expect(text(page, /Changed while you were editing: Name\./)).toBeVisible();
		await button(page, "Save mine").click();
		await expect(text(page, /^Saved$/)).toBeVisible();
		const saved = await read(server, path);
		expect(saved).toMatchObject({ name: "Can Nou", address: "Carrer Nou, 2" });
		expect(saved.photoUrls).toEqual([expect.stringContaining("/photo/")]);
		expect(saved.hours).toContainEqual({ weekday: 0, open: "20:30", close: "01:00" });
		await button(page, "Back").click();
	});

	await test.step("the slots", async () => {
		await button(page, "7 slots are outside opening hours").click();
		await button(page, "Remove").click();
		await button(page, "Add times").click();
		await fillTimes(page, { From: "2330", To: "0:30", "Covers per time": "12" });
		await button(page, "Add").click();
		await button(page, "Edit 00:00").click();
		await fillTimes(page, { Time: "14.15" });
		await button(page, "Done").click();
		await button(page, "Copy to other days").click();
		await checkbox(page, "Every day").click();
		await button(page, "Copy").click();
		await button(page, "Back").click();
		await button(page, "Keep editing").click();
		await saveAndLeave();
		expect(await venue.offered({ date })).toEqual(["14:15", "23:30", "00:30"]);
	});

	await test.step("a closure", async () => {
		await button(page, /Closures/).click();
		await button(page, /First day/).click();
		const month = new Date(date).toLocaleString("en-GB", { month: "long", timeZone: "UTC" });
		const day = (number) => radio(page, new RegExp(` ${number} ${month}`));
		do await button(page, "Next month").click();
		while (!(await day(10).isVisible()));
		await day(10).click();
		await button(page, /Last day/).click();
		await day(14).click();
		await expect(button(page, /Kept · Closed that day/)).toBeVisible();
		await saveAndLeave("Add closure");
		expect(await venue.offered({ date })).toEqual([]);
		expect(await venue.offered({ date: addDays(date, 1) })).toHaveLength(3);
	});

	expect(await venue.bookings()).toMatchObject([{ guestName: "Kept", status: "pending" }]);
});
