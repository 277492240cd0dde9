import { fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../App";
import { withDefaults } from "../../functions/domain/records.js";
import { fakeServices, memoryStore } from "./fakeServices";

/**
 * Starts the whole app from the link `taula://<path>`, and returns its services. `user` holds the
 * profile fields of whoever is signed in. With `settings: null`, the store is left as it is.
 */
export const renderApp = async ({
	path = "",
	user,
	settings,
	store = memoryStore(),
	services: overrides = {},
} = {}) => {
	const services = fakeServices({
		user: user && withDefaults("users", { id: "user-1", displayName: "Test Guest", ...user }),
		store,
		overrides,
	});
	if (settings !== null) await services.persisted.settings.save({ language: "en", ...settings });
	Linking.getInitialURL.mockResolvedValue(`taula://${path}`);
	await render(<App services={services} />);
	await screen.findAllByRole("heading");
	return services;
};

export const press = async (name, role = "button") =>
	fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
	fireEvent.changeText(await screen.findByLabelText(label), text);

/** Ends the app once all that it was saving is stored. */
export const closeApp = async ({ persisted }) => {
	await screen.unmount();
	await persisted.copies.forget(() => false);
};
