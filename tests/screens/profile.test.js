import { screen, waitFor } from "@testing-library/react-native";
import { OPERATOR } from "../../dev/operator.js";
import { createPersisted } from "../../src/services/persisted";
import { createLanguageStore } from "../../src/stores/languageStore";
import { memoryStore } from "./fakeServices";
import { press, renderApp } from "./renderApp";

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

test.each([
	["ko", ["en", "es"], "ko"],
	["en", ["de", "ru"], "en"],
	["en", ["en", "ru", "ja"], "ru"],
	["ru", ["ru", "ja", "es"], "es"],
	["en", ["nl", "de"], "de"],
])("with %s chosen, a phone set to %j in turn ends in %s", async (language, phone, expected) => {
	const persisted = createPersisted(memoryStore(), { now: () => 0 });
	await persisted.settings.save({ language });
	let store;
	for (const code of phone) {
		const device = { languages: () => [code] };
		store = await createLanguageStore({ device, persisted }, await persisted.settings.load());
	}
	expect(store.getState().language).toBe(expected);
});

test("an account that is being deleted is offered nothing that it is shut out of", async () => {
	await renderApp({ path: "profile", user: { roles: ["visitor", "manager"], deleting: true } });
	await screen.findByRole("button", { name: "Finish deleting" });
	expect(screen.queryAllByRole("button", { name: /Manage|Favourites/ })).toEqual([]);
});
