import { act, screen, waitFor } from "@testing-library/react-native";
import { withServiceDay } from "../../functions/domain/availability.js";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { DAY, HOUR } from "../../functions/domain/time.js";
import { feed, memoryStore, NOW } from "./fakeServices";
import { aRestaurant, guideOf } from "./guideData";
import { closeApp, press, renderApp } from "./renderApp";

const inDays = (days, status) =>
	withServiceDay(
		withDefaults("bookings", {
			id: `table${days}`,
			restaurantId: "remei",
			slotTime: NOW + days * DAY,
			partySize: 2,
			guestName: "Test Guest",
			guestPhone: "+33612345678",
			status,
		}),
	);

const [AHEAD, LAST_WEEK, LAST_YEAR] = [
	inDays(1, "confirmed"),
	inDays(-7, "completed"),
	inDays(-365, "no_show"),
];

const open = ({ path = "bookings", store, online = true, ...bookings }) =>
	renderApp({
		path,
		store,
		user: {},
		services: {
			guide: guideOf([aRestaurant()]),
			device: { watchConnection: feed(online) },
			bookings: { getAvailability: async () => ({ times: [] }), ...bookings },
		},
	});

const storeOfFirstRelease = () => {
	const store = memoryStore();
	for (const [key, data] of Object.entries({
		"user/session": { user: { uid: "user-1" }, roles: ["visitor"], profile: null },
		"user/user-1/bookings": [AHEAD, LAST_WEEK, LAST_YEAR],
	}))
		store.items.set(`taula/${key}`, JSON.stringify({ version: 1, savedAt: NOW - DAY, data }));
	return store;
};

test.each([
	["at once", (store) => open({ store, online: false })],
	[
		"after a launch that read the upcoming ones",
		async (store) => {
			const app = await open({ path: "", store });
			await act(() => app.bookings.watchMine.next([AHEAD]));
			await closeApp(app);
			await open({ store, online: false });
		},
	],
	[
		"after a page of the past was read",
		async (store) => {
			const { bookings, device, persisted } = await open({ store });
			await act(() => bookings.watchMine.next([AHEAD]));
			await act(() => bookings.watchPast.next([LAST_WEEK]));
			await persisted.copies.forget(() => false);
			await act(() => device.watchConnection.next(false));
		},
	],
])("the copy that 1.0.0 saved opens whole offline %s", async (_when, goOffline) => {
	await goOffline(storeOfFirstRelease());
	for (const name of [/15 May.*Confirmed/, /7 May.*Completed/])
		expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
	await press(/14 May 2026.*No-show/);
	expect(await screen.findByText("The restaurant missed you")).toBeOnTheScreen();
});

test("the past is read once it is shown, and its first page then opens offline", async () => {
	const store = memoryStore();
	const watchMine = jest.fn(feed([AHEAD]));
	const watchPast = jest.fn(feed([LAST_WEEK]));
	const first = await open({ path: "", store, watchMine, watchPast });
	await waitFor(() => expect(watchMine).toHaveBeenCalledTimes(1));
	expect(watchMine.mock.lastCall[1]).toBe(NOW - 3 * HOUR);
	expect(watchPast).not.toHaveBeenCalled();
	await press("My bookings", "tab");
	await screen.findByText("Completed");
	await closeApp(first);

	await open({ store, online: false });
	expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
	await press(/Completed/);
	expect(await screen.findByText("We hope you enjoyed your meal")).toBeOnTheScreen();
});

test("a past that failed to load is not passed off as no bookings, and none is listed twice", async () => {
	const { bookings } = await open({ watchMine: feed([]) });
	await screen.findByLabelText("Loading");
	await act(() => bookings.watchPast.fail(new Refusal("unreachable")));
	expect(await screen.findByText("Your earlier bookings didn't load.")).toBeOnTheScreen();
	expect(screen.queryByText("No bookings yet")).toBeNull();

	await act(() => bookings.watchPast.next([]));
	expect(screen.getByText("No bookings yet")).toBeOnTheScreen();
	await act(() =>
		[bookings.watchMine, bookings.watchPast].forEach((list) => list.next([LAST_WEEK])),
	);
	expect(screen.getAllByText("Completed")).toHaveLength(1);
});

test("the booking form reads one past booking for the guest's phone number", async () => {
	const watchPast = jest.fn(feed([LAST_WEEK]));
	await open({ path: "restaurants/remei/book", watchMine: feed([]), watchPast });
	expect(await screen.findByRole("button", { name: /^Country code: France/ })).toBeOnTheScreen();
	expect(watchPast.mock.calls.map(([, { count }]) => count)).toEqual([1]);
});

test.each([
	["unreachable", 1],
	["busy", 0],
])("trying again after “%s” reconnects %i times", async (reason, times) => {
	const { bookings, reconnect } = await open({});
	await act(() => bookings.watchMine.fail(new Refusal(reason)));
	await press("Try again");
	expect(reconnect).toHaveBeenCalledTimes(times);

	await act(() => bookings.watchMine.next([AHEAD]));
	await act(() => bookings.watchPast.fail(new Refusal(reason)));
	await press("Try again");
	expect(reconnect).toHaveBeenCalledTimes(2 * times);
});
