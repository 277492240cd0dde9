import { act, screen, waitFor } from "@testing-library/react-native";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { HOUR } from "../../functions/domain/time.js";
import { range } from "../../src/utils/lists";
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
		...fields,
	});

/** Opens a page of Manage. `stored.next(bookings)` replaces what its queries answer from. */
const open = async (page, { bookings = [], role = "manager", ...services } = {}) => {
	const stored = feed(bookings);
	const answer = (select, { next }) => stored({ next: (all) => next(select(all)) });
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
				watchBooking: (id, observer) =>
					answer((all) => all.find((each) => each.id === id), observer),
				watchBookings: ({ statuses, most }, observer) =>
					answer(
						(all) => all.filter(({ status }) => statuses.includes(status)).slice(0, most),
						observer,
					),
			},
			bookings: {
				getAvailability: async () => ({
					times: [{ time: "21:00", slotTime: "2027-05-14T19:00:00Z" }],
				}),
			},
			...services,
		},
	});
	return { ...rendered, stored };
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
	const { stored } = await open("inbox", { bookings: [aBooking("a", { rebookedAt: NOW })] });
	await screen.findByText("Changed by the guest");
	await press("Decline");
	await type("Reason (optional)", "We are full.");
	await act(() => stored.next([]));
	expect(screen.getByDisplayValue("We are full.")).toBeOnTheScreen();
});

test("of 1,000 bookings on a day few are drawn, and a link or a search leads to any", async () => {
	await open("inbox?bookingId=999", { bookings: range(1000).map((index) => aBooking(`${index}`)) });
	await screen.findByText("Guest 999");
	expect(screen.queryAllByText("Confirm").length).toBeLessThan(50);
	await press(/2,000 of 20 covers/);
	await press("Past", "tab");
	await type("Name or phone", "guest 870");
	await screen.findByText("Guest 870");
	expect(buttons("Confirm")).toHaveLength(1);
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
		photoUrls: ["photo:b", "photo:a"],
		hours: [{ weekday: 5, open: "19:30", close: "01:00" }],
	});
});

test("one chosen date makes a closure of one day", async () => {
	const { staff } = await open("closures", { bookings: [aBooking("a")] });
	await press(/^First day/);
	await press(/14 May/, "radio");
	await screen.findByText("1 existing booking is affected");
	await press("Add closure");
	await screen.findByText("Saved");
	expect(staff.saveRestaurant.mock.calls[0][0].closures).toEqual([
		{ from: "2027-05-14", to: "2027-05-14" },
	]);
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
