import { getActionFromState, StackActions } from "@react-navigation/native";
import { ROOT_ROUTES, TAB_ROUTES } from "./routes";

export const SCHEME = "taula://";

const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

const pathsOf = (routes) => mapValues(routes, ({ path }) => path);

// Naming each stack's first screen puts it under a linked one, so that Back has somewhere to go.
export const linking = {
	prefixes: [SCHEME],
	// A linked screen opens over an open one of its kind, whose form may hold input.
	getActionFromState: (state, config) => {
		const { name, params } = state.routes.at(-1);
		return name === "Tabs" ? getActionFromState(state, config) : StackActions.push(name, params);
	},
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
