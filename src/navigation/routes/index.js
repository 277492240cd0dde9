import account from "./account";
import editorial from "./editorial";
import manage from "./manage";
import menuEditor from "./menuEditor";
import sheets from "./sheets";
import visitor from "./visitor";

const routesOf = (stack) =>
	Object.assign(
		{},
		...[visitor, account, manage, menuEditor, editorial, sheets].map((area) => area[stack]),
	);

// A route is `{screen, path, roles?}`. The first of a tab's routes is its home.

/** Screens that cover the tab bar. */
export const ROOT_ROUTES = routesOf("root");

export const TAB_ROUTES = {
	DiscoverTab: routesOf("discover"),
	FinderTab: routesOf("finder"),
	BookingsTab: routesOf("bookings"),
	ProfileTab: routesOf("profile"),
};
