import { ROOT_ROUTES, TAB_ROUTES } from "./routes";

export const SCHEME = "taula://";

const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const pathsOf = (routes) => mapValues(routes, ({ path }) => path);

// Naming each stack's first screen puts it under a linked one, so that Back has somewhere to go.
export const linking = {
	prefixes: [SCHEME],
	config: {
		initialRouteName: "Tabs",
		screens: {
			Tabs: {
				screens: mapValues(TAB_ROUTES, (routes) => ({
					initialRouteName: Object.keys(routes)[0],
					screens: pathsOf(routes),
				})),
			},
			...pathsOf(ROOT_ROUTES),
		},
	},
};
