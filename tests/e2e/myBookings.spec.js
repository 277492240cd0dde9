import { EMULATOR_PORTS } from "../../dev/addresses.js";
import { DAY } from "../../functions/domain/time.js";
import { range } from "../../src/utils/lists.js";
import { addVenue } from "../support/bookings.js";
import { addUser } from "../support/fixtures.js";
import { button, expect, tab, test } from "./phones.js";

/** Notes the id of each booking that Firestore's answers bring to the page. */
const noteBookingsRead = (port) => {
	const answers = [];
	window.bookingsRead = () => new Set(answers.join().match(/documents\/bookings\/\w{20}/g)).size;
	const { fetch } = window;
	window.fetch = async (...request) => {
		const response = await fetch(...request);
		if (response.body && new URL(response.url).port === String(port)) {
			const index = answers.push("") - 1;
			const noting = new WritableStream({ write: (text) => void (answers[index] += text) });
			const text = response.clone().body.pipeThrough(new TextDecoderStream());
			text.pipeTo(noting).catch(() => {});
		}
		return response;
	};
};

test("a launch reads the upcoming bookings alone, and My bookings the past ten at a time", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server);
	const guest = await addUser(server);
	const now = server.clock.now();
	// Three share each time, so that pages end between bookings of one time.
	const past = range(24).map((index) => ({
		userId: guest.uid,
		status: "completed",
		slotTime: now - Math.ceil((index + 1) / 3) * DAY,
	}));
	await venue.store({ userId: guest.uid, slotTime: now + DAY }, ...past);

	const page = await phone({
		login: guest,
		viewport: { width: 390, height: 4000 },
		prepare: (fresh) => fresh.addInitScript(noteBookingsRead, EMULATOR_PORTS.firestore),
	});
	const read = () => page.evaluate(() => window.bookingsRead());
	await expect.poll(read).toBe(1);

	await tab(page, "My bookings").click();
	await expect(button(page, /Confirmed/)).toBeVisible();
	for (const shown of [10, 20, 24]) {
		if (shown > 10) await button(page, "Show earlier bookings").click();
		await expect(button(page, /Completed/)).toHaveCount(shown);
		await expect.poll(read).toBe(1 + shown);
	}
	await expect(button(page, "Show earlier bookings")).toHaveCount(0);
});
