import { button, expect, heading, radio, text } from "../phones.js";
import { DIRECT_WRITE } from "./line.js";
import { t, taps, types } from "./steps.js";

/** For a slot of three covers, so that the guest's own booking leaves no room for a second. */
export const guestForms = ({ server, venue, date }) => {
	const { restaurantId } = venue;
	const hearts = server.db.collection("favourites").where("restaurantId", "==", restaurantId);
	const heart = {
		source: ["FavouriteButton"],
		sends: DIRECT_WRITE,
		stored: async () => (await hearts.get()).size,
	};
	const stored = async () => ({
		bookings: (await venue.bookings()).map(({ status, partySize }) => [status, partySize]),
		covers: (await venue.taken(date))["21:00"] ?? 0,
	});
	return {
		"add a favourite": {
			...heart,
			path: `/restaurants/${restaurantId}`,
			submit: taps(t("guide:favourites.add")),
			done: (page) => button(page, t("guide:favourites.remove")),
			expected: 1,
		},
		"remove a favourite": {
			...heart,
			submit: taps(t("guide:favourites.remove")),
			done: (page) => button(page, t("guide:favourites.add")),
			expected: 0,
		},
		"book a table": {
			source: ["BookingForm", "useTableForm"],
			sends: "createBooking",
			path: `/restaurants/${restaurantId}/book?date=${date}&time=21:00&partySize=2`,
			fill: async (page) => {
				await expect(radio(page, "21:00")).toBeChecked();
				await types({
					[t("booking:phoneNumber")]: "07400 123456",
					[t("booking:note")]: "A high chair",
				})(page);
			},
			submit: taps(t("booking:submit")),
			done: (page) => heading(page, t("booking:outcome.pending.title")),
			stored,
			expected: { bookings: [["pending", 2]], covers: 2 },
		},
		"change the booking": {
			source: ["ChangeBookingForm"],
			sends: "changeBooking",
			fill: async (page) => {
				await taps(
					t("booking:change.open"),
					t("increase", { label: t("booking:partySize") }),
				)(page);
				await expect(radio(page, "21:00")).toBeChecked();
			},
			submit: taps(t("booking:change.submit")),
			done: (page) => button(page, t("booking:change.open")),
			stored,
			expected: { bookings: [["pending", 3]], covers: 3 },
		},
		"cancel the booking": {
			source: ["BookingActions"],
			sends: "cancelBooking",
			submit: taps(t("booking:cancelling.action"), t("booking:cancelling.action")),
			done: (page) => text(page, t("booking:outcome.cancelled.message")),
			stored,
			expected: { bookings: [["cancelled", 3]], covers: 0 },
		},
	};
};
