import { screen, waitFor } from "@testing-library/react-native";
import { OPERATOR } from "../../dev/operator.js";
import { memoryStore } from "./fakeServices";
import { closeApp, press, renderApp } from "./renderApp";

test.each([
	["profile", "Privacy policy"],
	["sign-up", "How Taula uses your data"],
])("signed out, %s leads to the privacy policy and to its operator", async (path, link) => {
	const write = jest.fn();
	await renderApp({ path, services: { device: { write } } });
	await press(link);
	await screen.findByRole("heading", { name: "Allergens are health data" });
	await press(new RegExp(OPERATOR.name));
	await waitFor(() => expect(write).toHaveBeenCalledWith(OPERATOR.email));
});

test("the chosen language holds until the phone's settings name another", async () => {
	const store = memoryStore();
	const launch = async (deviceLanguage, title, settings = null) => {
		const services = { device: { languages: () => [deviceLanguage] } };
		const app = await renderApp({ path: "profile", store, settings, services });
		expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen();
		await closeApp(app);
	};
	await launch("de", "Your Taula", { language: "en" });
	await launch("de", "Your Taula");
	await launch("ru", "Ваша Taula");
	await launch("ja", "Ваша Taula");
});

test("an account that is being deleted is offered nothing that it is shut out of", async () => {
	await renderApp({ path: "profile", user: { roles: ["visitor", "manager"], deleting: true } });
	await screen.findByRole("button", { name: "Finish deleting" });
	expect(screen.queryAllByRole("button", { name: /Manage|Favourites/ })).toEqual([]);
});
