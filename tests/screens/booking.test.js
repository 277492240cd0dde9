import { act, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { feed } from "./fakeServices";
import { aRestaurant, guideOf } from "./guideData";
import { press, renderApp, type } from "./renderApp";

const OFFERS = [
	{ time: "14:00", slotTime: "2027-05-14T12:00:00.000Z" },
	{ time: "21:00", slotTime: "2027-05-14T19:00:00.000Z" },
	{ time: "00:30", slotTime: "2027-05-14T22:30:00.000Z" },
];

const aBooking = ({ slotTime, ...fields }) =>
	withDefaults("bookings", {
		id: "table",
		restaurantId: "remei",
		date: "2027-05-14",
		partySize: 2,
		status: "confirmed",
		guestName: "Test Guest",
		slotTime: Date.parse(slotTime),
		...fields,
	});

const open = (path, bookings) =>
	renderApp({
		path,
		user: {},
		settings: { allergens: ["milk"] },
		services: {
			guide: guideOf([aRestaurant()]),
			bookings: { getAvailability: jest.fn(async () => ({ times: OFFERS })), ...bookings },
		},
	});

const fillIn = async () => {
	await press("21:00", "radio");
	await press(/^Country code/);
	await type("Country or code", "france");
	await press(/^France/, "radio");
	await type("Phone", "06 12 34 56 78");
	await type("Note (optional)", "By the window");
};

test("a number typed the French way is sent as E.164, and allergens go only when ticked", async () => {
	const createBooking = jest.fn().mockRejectedValue(new Refusal("unreachable"));
	await open("restaurants/remei/book", { createBooking });
	await fillIn();
	await press("Request booking");
	expect(await screen.findByText(/couldn't reach Taula/)).toBeOnTheScreen();
	await press(/Tell the restaurant my allergens/, "checkbox");
	await press("Request booking");

	const sent = {
		bookingId: "new-1",
		restaurantId: "remei",
		date: "2027-05-14",
		time: "21:00",
		partySize: 2,
		guestName: "Test Guest",
		guestPhone: "+33612345678",
		note: "By the window",
	};
	expect(createBooking.mock.calls).toEqual([
		[{ ...sent, allergens: [] }],
		[{ ...sent, allergens: ["milk"] }],
	]);
});

test("faulty fields are named and nothing is sent; offline, only the button is disabled", async () => {
	const { bookings, device } = await open("restaurants/remei/book");
	await type("Name", "x".repeat(61));
	await type("Note (optional)", "x".repeat(201));
	await press("Request booking");
	for (const message of [
		"Choose a time.",
		"A name can have up to 60 characters.",
		"A note can have up to 200 characters.",
		/valid phone number/,
	]) {
		expect(await screen.findByText(message)).toBeOnTheScreen();
	}
	expect(bookings.createBooking).not.toHaveBeenCalled();

	await act(() => device.watchConnection.next(false));
	expect(screen.getByText("You are offline")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Request booking" })).toBeDisabled();
	expect(screen.getByLabelText("Name")).toBeEnabled();
});

test("the form warns of a time that could not be cancelled, and explains one after midnight", async () => {
	await open("restaurants/remei/book");
	await press("14:00", "radio");
	expect(screen.getByText(/won't be able to change or cancel/)).toBeOnTheScreen();
	await press("00:30", "radio");
	expect(screen.queryByText(/won't be able to change or cancel/)).toBeNull();
	expect(screen.getByText(/^00:30 is after midnight, on Saturday,? 15 May/)).toBeOnTheScreen();
	expect(within(screen.getByLabelText("Dinner")).getAllByRole("radio")).toHaveLength(2);
});

test("a full day offers the next days with room", async () => {
	const sunday = { time: "21:00", slotTime: "2027-05-16T19:00:00.000Z" };
	await open("restaurants/remei/book", {
		getAvailability: async ({ date }) => ({ times: date === "2027-05-16" ? [sunday] : [] }),
		findTables: async () => ({
			tables: { remei: { times: [], nextDays: [{ date: "2027-05-16", ...sunday }] } },
		}),
	});
	await press(/^Sun,? 16 May/);
	expect(await screen.findByRole("radio", { name: "21:00" })).toBeChecked();
});

test("a booking goes to the calendar at its true instant, and a restaurant's reason reaches the guest", async () => {
	const watchMine = feed([aBooking(OFFERS[2])]);
	const { calendar } = await open("bookings", { watchMine });
	await press(/Ca la Remei/);
	await press("Add to calendar");
	expect(calendar.add).toHaveBeenCalledWith(
		expect.objectContaining({
			title: "Table at Ca la Remei",
			start: Date.parse("2027-05-14T22:30Z"),
			location: "Carrer de la Prova, 1, Barcelona",
		}),
	);

	await act(() =>
		watchMine.next([
			aBooking({
				...OFFERS[2],
				status: "cancelled",
				changedBy: "manager",
				managerNote: "A pipe burst",
			}),
		]),
	);
	expect(screen.getByText("The restaurant cancelled this booking")).toBeOnTheScreen();
	expect(screen.getByText("A pipe burst")).toBeOnTheScreen();
});

test("a request that got no answer keeps its time, though it may have filled the slot itself", async () => {
	const createBooking = jest
		.fn()
		.mockRejectedValueOnce(new Refusal("unreachable"))
		.mockResolvedValue({ id: "table" });
	const { bookings, device } = await open("restaurants/remei/book", { createBooking });
	await fillIn();
	await press("Request booking");
	await screen.findByText(/couldn't reach Taula/);
	bookings.getAvailability.mockResolvedValue({ times: [OFFERS[0]] });
	for (const online of [false, true]) await act(() => device.watchConnection.next(online));
	await waitFor(() => expect(screen.queryByRole("radio", { name: "21:00" })).toBeNull());

	await press("Request booking");
	expect(await screen.findByText("Request sent")).toBeOnTheScreen();
	expect(createBooking.mock.lastCall[0].time).toBe("21:00");
});

/** Sends a request whose answer is lost, and gives the function that brings its booking. */
const loseAnswer = async () => {
	const createBooking = jest.fn().mockRejectedValueOnce(new Refusal("unreachable"));
	const watchMine = feed([]);
	await open("restaurants/remei/book", { createBooking, watchMine });
	await press("21:00", "radio");
	await type("Phone", "07400 123456");
	await type("Note (optional)", "A high chair ");
	await press("Request booking");
	await screen.findByText(/couldn't reach Taula/);
	const stored = { ...OFFERS[1], guestPhone: "+447400123456", note: "A high chair" };
	const arrive = (id = "new-1") => act(() => watchMine.next([aBooking({ ...stored, id })]));
	return { createBooking, arrive };
};

test.each([
	["leads to its booking once that arrives", "new-1", 1],
	["is not taken for another booking at its time", "table", 0],
])("a request that got no answer %s", async (_outcome, id, confirmations) => {
	const { arrive } = await loseAnswer();
	await arrive(id);
	expect(screen.queryAllByText("Your table is booked")).toHaveLength(confirmations);
	expect(screen.queryByText(/changes were not sent/)).toBeNull();
});

test.each([
	["allergens", () => press(/Tell the restaurant my allergens/, "checkbox")],
	["note", () => type("Note (optional)", "No nuts, please")],
	["time", () => press("14:00", "radio")],
])("a booking that arrives without the form's new %s says so", async (_what, change) => {
	const { arrive } = await loseAnswer();
	await change();
	await arrive();
	expect(screen.getByText(/your changes were not sent/)).toBeOnTheScreen();
	await press("See the earlier request");
	expect(await screen.findByText("Your table is booked")).toBeOnTheScreen();
});

test("another time after a lost answer books no second table", async () => {
	const { createBooking } = await loseAnswer();
	createBooking.mockResolvedValue({ id: "new-1", differs: true });
	await press("14:00", "radio");
	await press("Request booking");
	expect(await screen.findByText(/your changes were not sent/)).toBeOnTheScreen();
	expect(createBooking.mock.calls.map(([{ bookingId }]) => bookingId)).toEqual(["new-1", "new-1"]);
	await press("See the earlier request");
	expect(await screen.findByRole("heading", { name: "Your booking" })).toBeOnTheScreen();
});

test("a sheet on a covered screen takes no question, and comes back with its input", async () => {
	const { push } = await open("restaurants/remei/book", {
		watchMine: feed([aBooking(OFFERS[1])]),
	});
	await press(/^Country code/);
	await type("Country or code", "france");
	await act(() => push.onOpen.next("taula://bookings/table"));
	expect(screen.queryByLabelText("Country or code", { includeHiddenElements: true })).toBeNull();
	await userEvent.press(await screen.findByRole("button", { name: "Cancel booking" }));
	await press("Keep it");
	await press("Back");
	expect(await screen.findByLabelText("Country or code")).toHaveDisplayValue("france");
});

test("new details for a time already held are not passed off as sent", async () => {
	await open("restaurants/remei/book", {
		createBooking: async () => ({ id: "table", differs: true }),
	});
	await fillIn();
	await press("Request booking");
	expect(await screen.findByText(/already have another booking/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("By the window");
});

test("a link opens over a form with input, and a late answer replaces no other screen", async () => {
	let answer;
	const { push } = await open("restaurants/remei/book", {
		createBooking: () => new Promise((resolve) => (answer = resolve)),
	});
	await fillIn();
	await act(() => push.onOpen.next("taula://restaurants/other/book"));
	expect(await screen.findByLabelText("Note (optional)")).toHaveDisplayValue("");
	await press("Back");
	expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("By the window");

	await press("Request booking");
	await press("Back");
	await act(async () => answer({ id: "table" }));
	expect(screen.getByText("What's your mood?")).toBeOnTheScreen();
	expect(await screen.findByText("Request sent")).toBeOnTheScreen();
});
