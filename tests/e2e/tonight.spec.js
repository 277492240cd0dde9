import { addVenue } from "../support/bookings.js";
import { addRestaurant, addUser } from "../support/fixtures.js";
import { addSection, localized } from "../support/menus.js";
import { button, checkbox, expect, heading, radio, tab, test, text, textsIn } from "./phones.js";

const t = textsIn("ko");

const octopus = (originalName, ko, fields) => ({
	originalName,
	name: localized(originalName, { ko }),
	priceCents: 1800,
	...fields,
});

test("in Korean with nuts chosen: find a dish, book for two tonight, make it three, show the waiter offline", async ({
	server,
	phone,
}) => {
	server.clock.set(Date.parse("2027-05-14T14:00:00Z"));
	const venue = await addVenue(server, {
		name: "Can Pop",
		times: ["20:30", "21:00", "21:30"],
		covers: 3,
	});
	await addSection(server, venue.restaurantId, [
		octopus("Pop a la brasa", "숯불문어구이", { allergens: ["molluscs"] }),
		octopus("Pop amb romesco", "로메스코 문어", { allergens: ["nuts", "molluscs"] }),
		octopus("Pop sense foto", "사진 없는 문어", { photoUrl: "" }),
	]);
	await addSection(server, (await addRestaurant(server, { status: "draft" })).id, [
		octopus("Pop secret", "비밀 문어"),
	]);
	const guest = await addUser(server, { language: "ko", phone: "+821012345678" });

	const page = await phone({ language: "ko", login: guest, settings: { allergens: ["nuts"] } });
	await tab(page, t("tabs.FinderTab")).click();
	await checkbox(page, t("guide:finder.freeTable")).click();
	await page.getByRole("searchbox").fill("문어");
	await button(page, t("guide:finder.showDishes")).click();
	await expect(button(page, /문어/)).toHaveText([/숯불문어구이.*€18\.00.*Can Pop/]);

	let taps = 0;
	await page.exposeFunction("countTap", () => (taps += 1));
	await page.evaluate(() =>
		document.addEventListener("pointerdown", () => window.countTap(), true),
	);
	await button(page, /숯불문어구이/).click();
	await button(page, t("increase", { label: "숯불문어구이" })).click();
	await button(page, /21:00/).click();
	await expect(radio(page, "21:00")).toBeChecked();
	await checkbox(page, new RegExp(t("booking:shareAllergens"))).click();
	await button(page, t("booking:submit")).click();
	await expect(heading(page, t("booking:outcome.pending.title"))).toBeVisible();
	expect(taps).toBe(5);
	const [booking] = await venue.bookings();
	expect(booking).toMatchObject({
		date: "2027-05-14",
		time: "21:00",
		partySize: 2,
		allergens: ["nuts"],
	});

	await venue.decide(booking, "confirmed");
	await expect(heading(page, t("booking:outcome.confirmed.title"))).toBeVisible();
	await button(page, t("booking:change.open")).click();
	await button(page, t("increase", { label: t("booking:partySize") })).click();
	await button(page, t("booking:change.submit")).click();
	await expect(heading(page, t("booking:outcome.pending.title"))).toBeVisible();
	await expect(text(page, t("guests", { count: 3 }))).toBeVisible();
	expect(await venue.taken()).toEqual({ "21:00": 3 });

	await page.context().setOffline(true);
	await button(page, t("menu:waiter.title")).click();
	for (const words of [
		"Frutos secos",
		"Fruita seca",
		t("allergens.nuts"),
		"1 × Pop a la brasa",
		t("offline"),
	])
		await expect(text(page, words)).toBeVisible();
	await expect(text(page, "€18.00")).toHaveCount(2);
});

test("results show their nearest free times from one call, and a full restaurant its next days", async ({
	server,
	phone,
}) => {
	server.clock.set(Date.parse("2027-05-14T14:00:00Z"));
	await addVenue(server, {
		name: "Can Lloc",
		times: ["20:00", "20:30", "21:30", "22:00", "23:00"],
	});
	const full = await addVenue(server, { name: "Can Ple", covers: 2 });
	await full.book(await addUser(server));

	const page = await phone({ path: "/finder" });
	const calls = [];
	page.on(
		"request",
		(request) =>
			request.method() === "POST" && request.url().endsWith("/findTables") && calls.push(request),
	);
	await checkbox(page, "With a free table").click();
	await button(page, "Show 2 restaurants").click();
	await expect(button(page, /^Book /)).toHaveText([
		"20:00",
		"20:30",
		"21:30",
		/15 May/,
		/16 May/,
		/17 May/,
	]);
	expect(calls).toHaveLength(1);

	await button(page, /15 May/).click();
	await expect(text(page, /15 May · 21:00 · 2 guests/)).toBeVisible();
});
