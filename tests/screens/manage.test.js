import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { HOUR } from "../../functions/domain/time.js";
import { createManageViews } from "../../src/services/manageViews";
import { range } from "../../src/utils/lists";
import { memoryQueries } from "../support/memoryQueries";
import { feed, NOW } from "./fakeServices";
import { aRestaurant } from "./guideData";
import { press, renderApp, type } from "./renderApp";

const restaurant = aRestaurant({ managerIds: ["user-1"], photoUrls: ["photo:a", "photo:b"] });
const slot = { id: "slot-1", weekday: 5, time: "21:00", covers: 20 };

const aBooking = (id, fields) =>
	withDefaults("bookings", {
		id,
		restaurantId: "remei",
		userId: "guest",
		guestName: `Guest ${id}`,
		guestPhone: "+34612345678",
		partySize: 2,
		status: "pending",
		slotTime: NOW + 9 * HOUR,
		updatedAt: 0,
		...fields,
	});

/** Opens a page of Manage, whose views read from `queries`. */
const open = async (page, { bookings = [], role = "manager", ...services } = {}) => {
	const queries = memoryQueries({ bookings, slots: [slot] });
	const rendered = await renderApp({
		path: page ? `manage/remei/${page}` : "manage",
		user: { roles: ["visitor", role] },
		services: {
			staff: {
				watchRestaurant: feed(restaurant),
				watchPart: (part, _id, observer) => feed(part === "slots" ? [slot] : [])(observer),
			},
			manage: {
				watchRestaurants: feed([restaurant]),
				watchBooking: (id, observer) => feed(bookings.find((each) => each.id === id))(observer),
				...createManageViews(queries),
			},
			bookings: {
				getAvailability: async () => ({
					times: [{ time: "21:00", slotTime: "2027-05-14T19:00:00Z" }],
				}),
			},
			...services,
		},
	});
	return { ...rendered, queries };
};

const buttons = (name) => screen.queryAllByRole("button", { name });

test("the home counts today's covers and leads to the requests that wait", async () => {
	const { manage, device } = await open("", { bookings: [aBooking("a")] });
	await screen.findByText("2 of 20");
	await press("1 request is waiting for an answer");
	await press(/^Call Guest a/);
	await press("Confirm");
	await screen.findByText("Booking for Guest a confirmed");
	expect(device.call).toHaveBeenCalledWith("+34612345678");
	expect(manage.setBookingStatus).toHaveBeenCalledWith({
		bookingId: "a",
		status: "confirmed",
		seen: { slotTime: NOW + 9 * HOUR, partySize: 2 },
	});
});

test("a booking offers only the moves that are due, and none offline", async () => {
	const watchConnection = feed(true);
	const bookings = [-4, -1, 1].map((hours) =>
		aBooking(`at ${hours}`, { status: "confirmed", slotTime: NOW + hours * HOUR }),
	);
	await open("inbox?tab=confirmed", { bookings, device: { watchConnection } });
	await screen.findByText("Guest at 1");
	expect(["Cancel booking", "No-show", "Confirm"].map((name) => buttons(name).length)).toEqual([
		2, 1, 0,
	]);
	await act(() => watchConnection.next(false));
	expect(buttons("No-show")[0]).toBeDisabled();
});

test("a reason being typed outlives its booking's card", async () => {
	const { queries } = await open("inbox", { bookings: [aBooking("a", { rebookedAt: NOW })] });
	await screen.findByText("Changed by the guest");
	await press("Decline");
	await type("Reason (optional)", "We are full.");
	await act(() => queries.store({ bookings: [] }));
	expect(screen.getByDisplayValue("We are full.")).toBeOnTheScreen();
});

describe("with 1,000 bookings on a day and no ledger", () => {
	const bookings = range(1000).map((index) => aBooking(`${index}`));

	test("the home reads a few documents, and its figures follow a change", async () => {
		const { queries } = await open("", { bookings });
		await screen.findByText("2,000 of 20");
		await screen.findByText("1,000 requests are waiting for an answer");
		expect(queries.reads()).toBeLessThanOrEqual(20);

		const cancelled = aBooking("999", { status: "cancelled", updatedAt: NOW });
		await act(() => queries.store({ bookings: [...bookings.slice(0, -1), cancelled] }));
		await screen.findByText("1,998 of 20");
		await screen.findByText("999 requests are waiting for an answer");
		expect(queries.reads()).toBeLessThanOrEqual(6);
	});

	test("the inbox and a day read a page, and a link or a search leads to any guest", async () => {
		const { queries } = await open("inbox?bookingId=999", { bookings });
		await screen.findByText("Guest 999");
		await screen.findByText("2,000 of 20 covers");
		expect(queries.reads()).toBeLessThanOrEqual(31);

		await press(/2,000 of 20 covers/);
		await screen.findByText("2,000 of 20 covers");
		expect(queries.reads()).toBeLessThanOrEqual(31);

		await type("Name or phone", "guest 870");
		await screen.findByText("Guest 870");
		queries.reads();
		await press("Past", "tab");
		await type("Name or phone", "guest 871");
		await screen.findByText("Guest 871");
		expect(buttons("Confirm")).toHaveLength(1);
		expect(queries.reads()).toBeLessThanOrEqual(10);
	});

	test("the slot editor counts those affected, and reads the ones that it lists", async () => {
		const { queries } = await open("slots", { bookings });
		const rows = () => buttons(/More guests than covers/);
		await screen.findAllByText(/^1,?000 existing bookings are affected/);
		await waitFor(() => expect(rows()).toHaveLength(5));
		expect(queries.reads()).toBeLessThanOrEqual(25);
		await press("Show more");
		await waitFor(() => expect(rows()).toHaveLength(30));
		expect(queries.reads()).toBe(25);
	});

	test("the slot editor keeps its warning while it checks a change, and when that fails", async () => {
		const { queries } = await open("slots", { bookings });
		const warnings = () => screen.findAllByText(/^1,?000 existing bookings are affected/);
		await warnings();
		let fail;
		const total = new Promise((_resolve, reject) => (fail = reject));
		queries.readTotal = jest.fn(() => total);
		await press("Edit 21:00");
		await type("Time", "2130");
		await press("Done");
		await screen.findByText("Checking existing bookings…");
		expect(await warnings()).toHaveLength(2);
		await waitFor(() => expect(queries.readTotal).toHaveBeenCalled());
		await act(() => fail(new Refusal("unreachable")));
		await screen.findByText(/couldn't be checked/);
		expect(await warnings()).toHaveLength(2);
	});

	test("a page that failed is asked for again without further scrolling", async () => {
		const { queries } = await open("inbox", { bookings });
		const first = await screen.findByText("Guest 0");
		const [{ watchPage }, laterPage] = [queries, feed()];
		const asked = jest.fn((observer) => laterPage(observer));
		queries.watchPage = (request, observer) =>
			request.after ? asked(observer) : watchPage(request, observer);
		await fireEvent(first, "endReached");
		await act(() => laterPage.fail(new Refusal("unreachable")));
		await press("Try again");
		await waitFor(() => expect(asked).toHaveBeenCalledTimes(2));
	});

	test.each([
		["closures", [[/^First day/], [/14 May/, "radio"]], /Closed that day/],
		["profile", [[/^Friday/], ["Remove shift 1"], ["Done"]], /Outside opening hours/],
	])("so does a change in %s", async (page, presses, conflict) => {
		const { queries } = await open(page, { bookings });
		for (const control of presses) await press(...control);
		await screen.findByText(/^1,?000 existing bookings are affected/);
		await waitFor(() => expect(buttons(conflict)).toHaveLength(5));
		expect(queries.reads()).toBeLessThanOrEqual(25);
	});
});

test("slots that could not be saved stay, and are sent again under the same ids", async () => {
	const { manage } = await open("slots");
	manage.saveSlots.mockRejectedValueOnce(new Refusal("unreachable"));
	await press("Edit 21:00");
	await type("Time", "2130");
	await press("Done");
	await screen.findByText("21:30");
	await press("Save");
	await screen.findByText(/couldn't reach Taula/);
	await press("Save");
	await screen.findByText("Saved");
	const writes = [
		{ ...slot, covers: null },
		{ ...slot, id: expect.stringMatching(/^new-/), time: "21:30" },
	];
	expect(manage.saveSlots.mock.calls).toEqual([["remei", writes], manage.saveSlots.mock.calls[0]]);
});

test("an editor's profile form sends only the changed fields", async () => {
	const { staff } = await open("profile", { role: "editor" });
	await press("Move photo 1 later");
	await press(/^Friday/);
	await type("Opens", "19.30");
	await press("Done");
	await screen.findByText("19:30–01:00");
	await press("Save");
	await screen.findByText("Saved");
	expect(staff.saveRestaurant).toHaveBeenCalledWith({
		restaurantId: "remei",
		revision: 0,
		photoUrls: ["photo:b", "photo:a"],
		hours: [{ weekday: 5, open: "19:30", close: "01:00" }],
	});
});

test("after a save that got no answer, a field that is typed back is sent again", async () => {
	const { staff } = await open("profile");
	staff.saveRestaurant.mockRejectedValueOnce(new Refusal("unconfirmed"));
	await type("Name", "Can Nou");
	await press("Save");
	await screen.findByText(/couldn't reach Taula/);
	await act(() => staff.watchRestaurant.next({ ...restaurant, name: "Can Nou", menuRevision: 1 }));
	await type("Name", restaurant.name);
	await press("Save");
	await screen.findByText("Saved");
	expect(staff.saveRestaurant).toHaveBeenLastCalledWith({
		restaurantId: "remei",
		revision: 1,
		name: restaurant.name,
	});
});

test("one chosen date makes a closure of one day", async () => {
	const { staff } = await open("closures", { bookings: [aBooking("a")] });
	await press(/^First day/);
	await press(/14 May/, "radio");
	await screen.findByText("1 existing booking is affected");
	await press("Add closure");
	await screen.findByText("Saved");
	expect(staff.saveRestaurant).toHaveBeenCalledWith({
		restaurantId: "remei",
		revision: 0,
		closures: [{ from: "2027-05-14", to: "2027-05-14" }],
	});
});

test("a telephone booking that got no answer is sent again as the same booking", async () => {
	const { manage } = await open("phone-booking");
	manage.createPhoneBooking.mockRejectedValueOnce(new Refusal("unreachable"));
	await press("21:00", "radio");
	await type("Name", "Caller");
	await type("Phone", "612 34 56 78");
	await press("Save booking");
	await screen.findByText(/couldn't reach Taula/);
	await press("Save booking");
	await waitFor(() => expect(buttons("Save booking")).toHaveLength(0));
	const [[first], [second]] = manage.createPhoneBooking.mock.calls;
	expect(first).toMatchObject({ date: "2027-05-14", time: "21:00", guestPhone: "+34612345678" });
	expect(second).toEqual(first);
});
