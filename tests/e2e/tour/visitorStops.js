import { goOffline, intercept, tap, type } from "./steps.js";

const MENU = "/restaurants/:restaurant/menu";
const BOOK = "/restaurants/:restaurant/book?date=:day&time=20:30&partySize=2";
const ANY = /./;

const codeIsSent = intercept("requestCode", (route) =>
	route.fulfill({ json: { result: { email: "guest@taula.test" } } }),
);

export default {
	newcomer: { Welcome: ["/"] },
	guest: {
		Discover: ["/"],
		"Discover/neighbourhoods": ["/results?near=true", tap("neighbourhood.choose")],
		Results: ["/results?mood=cosy&date=:day&time=21:00&partySize=2"],
		"Results/map": ["/results?mood=cosy", tap("guide:results.map", "radio")],
		"Results/none": ["/finder/results?text=zzzzzz"],
		Finder: ["/finder"],
		"Finder/table": [
			"/finder",
			tap("guide:finder.freeTable", "checkbox"),
			type("guide:finder.search", "canelons", "searchbox"),
		],
		DishResults: ["/finder/dishes?text=escalivada"],
		Restaurant: ["/restaurants/:restaurant"],
		"Restaurant/missing": ["/restaurants/:draft"],
		Menu: [MENU],
		"Menu/allergens": [MENU, tap("menu:filter.all")],
		"Menu/search": [MENU, tap("menu:search"), type("menu:searchHint", "zzzzzz", "searchbox")],
		Dish: [`${MENU}/:dish`],
		Waiter: [MENU, tap("menu:waiter.tick", "checkbox"), tap("menu:waiter.title")],
		"MyBookings/signedOut": ["/bookings"],
		"Profile/signedOut": ["/profile"],
		"Manage/restricted": ["/manage"],
		Language: ["/language"],
		About: ["/about"],
		SignIn: ["/sign-in"],
		"SignUp/errors": ["/sign-up", tap("account:signUp.submit")],
		Recover: ["/recover"],
		"Recover/code": ["/recover?email=guest@taula.test", codeIsSent, tap("account:code.send")],
		"Menu/offline": [MENU, goOffline],
	},
	visitor: {
		Profile: ["/profile"],
		"Profile/signOut": ["/profile", tap("account:signOut.title")],
		Allergens: ["/allergens"],
		Favourites: ["/favourites"],
		AccountDetails: ["/account"],
		"AccountDetails/countries": ["/account", tap("phone.countryCode")],
		VerifyAddress: ["/account/verify", codeIsSent, tap("account:code.send")],
		DeleteAccount: ["/account/delete"],
		"DeleteAccount/question": ["/account/delete", tap("account:deletion.submit")],
		Booking: [BOOK],
		"Booking/calendar": [BOOK, tap("booking:openCalendar")],
		"Booking/errors": [BOOK, type("booking:phoneNumber", "12"), tap("booking:submit")],
		"Booking/closed": [BOOK.replace(":day", ":closedDay")],
		"Booking/loading": [BOOK, intercept("getAvailability", () => {}), tap("increase")],
		"Booking/discard": [BOOK, type(ANY, "Sasha"), tap("back")],
		MyBookings: ["/bookings"],
		BookingDetail: ["/bookings/:pending?sent=true"],
		"BookingDetail/declined": ["/bookings/:declined"],
		"BookingDetail/cancel": ["/bookings/:confirmed", tap("booking:cancelling.action")],
		ChangeBooking: ["/bookings/:confirmed/change"],
		"Booking/offline": [BOOK, goOffline],
	},
};
