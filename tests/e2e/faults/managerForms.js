import { read } from "../../support/fixtures.js";
import { button, radio, tab, text } from "../phones.js";
import { DIRECT_WRITE } from "./line.js";
import { t, taps, types } from "./steps.js";

const saved = (page) => page.getByText(t("saved"), { exact: true });

/** For requests from Ada and Bo, and Cy's confirmed booking, whose time has come. */
export const inboxForms = ({ kitchen, date }) => {
	const { restaurantId } = kitchen;
	const move = (name, status) => (page) =>
		button(page.getByRole("group", { name, exact: true }), t(`manage:moves.${status}`)).click();
	const ends = (name, status) => ({
		sends: "setBookingStatus",
		done: (page) => text(page, t(`manage:decided.${status}`, { name })),
		stored: async () =>
			(await kitchen.bookings()).flatMap((each) => (each.guestName === name ? each.status : [])),
		expected: [status],
	});
	const turnDown = (name, status, label) => ({
		...ends(name, status),
		source: ["TurnDownModal"],
		fill: (page) => move(name, status)(page).then(() => types({ [label]: "A pipe burst." })(page)),
		submit: taps(t(`manage:turnDown.${status}.action`)),
	});
	return {
		"confirm a request": {
			...ends("Ada", "confirmed"),
			source: ["InboxActions"],
			path: `/manage/${restaurantId}/inbox`,
			submit: move("Ada", "confirmed"),
		},
		"decline a request": turnDown("Bo", "declined", t("manage:turnDown.optionalReason")),
		"mark a no-show": {
			...ends("Cy", "no_show"),
			source: ["InboxActions"],
			fill: (page) => tab(page, t("manage:inbox.tabs.confirmed")).click(),
			submit: (page) =>
				move("Cy", "no_show")(page).then(() => taps(t("manage:noShow.action"))(page)),
		},
		"cancel a guest's booking": turnDown("Ada", "cancelled", t("manage:turnDown.reason")),
		"take a telephone booking": {
			...ends("Di", "confirmed"),
			source: ["PhoneBookingForm"],
			sends: "createPhoneBooking",
			path: `/manage/${restaurantId}/phone-booking?date=${date}`,
			fill: async (page) => {
				await radio(page, "21:00").click();
				await types({ [t("booking:phoneNumber")]: "612 34 56 78", [t("booking:name")]: "Di" })(
					page,
				);
			},
			submit: taps(t("manage:phoneBooking.submit")),
		},
	};
};

export const scheduleForms = ({ server, kitchen: { restaurantId } }) => {
	const restaurant = () => read(server, `restaurants/${restaurantId}`);
	const slots = server.db.collection("slots").where("restaurantId", "==", restaurantId);
	const closures = {
		source: ["ClosuresForm"],
		sends: "saveRestaurant",
		done: saved,
		stored: async () => (await restaurant()).closures.length,
	};
	return {
		"the restaurant's profile": {
			source: ["RestaurantProfileForm"],
			sends: "saveRestaurant",
			path: `/manage/${restaurantId}/profile`,
			fill: types({ [t("manage:profile.name")]: "Can Nou" }),
			submit: taps(t("save")),
			done: saved,
			stored: async () => (await restaurant()).name,
			expected: "Can Nou",
		},
		"add a slot": {
			source: ["SlotEditor"],
			sends: DIRECT_WRITE,
			path: `/manage/${restaurantId}/slots`,
			fill: async (page) => {
				await taps(t("manage:slots.addTimes"))(page);
				await types({
					[t("manage:slots.from")]: "14:00",
					[t("manage:slots.to")]: "14:00",
					[t("manage:slots.covers")]: "12",
				})(page);
				await taps(t("manage:slots.add"))(page);
				await page.getByRole("dialog").waitFor({ state: "detached" });
			},
			submit: taps(t("save")),
			retry: taps(t("save")),
			done: saved,
			stored: async () => (await slots.where("time", "==", "14:00").get()).size,
			expected: 1,
		},
		"add a closure": {
			...closures,
			path: `/manage/${restaurantId}/closures`,
			fill: async (page) => {
				await taps(new RegExp(t("manage:closures.from")), t("calendar.next"))(page);
				await radio(page, / 20 /).click();
			},
			submit: taps(t("manage:closures.add")),
			expected: 1,
		},
		"remove a closure": {
			...closures,
			submit: taps(
				new RegExp(t("manage:closures.remove", { dates: "" })),
				t("manage:closures.reopen.action"),
			),
			expected: 0,
		},
	};
};
