import { act, screen } from "@testing-library/react-native";
import { feed } from "./fakeServices";
import { aDish, aMenu, aRestaurant, DISHES, guideOf, MENU } from "./guideData";
import { press, renderApp, type } from "./renderApp";

const CRASHED = "This screen ran into a problem";
const DISCOVER = "What's your mood?";

// No text can be made of an object.
const brokenGuide = () => guideOf([aRestaurant()], [{ ...aDish("Flam"), name: {} }]);

beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

test("a crash leaves the form underneath as it was", async () => {
	const { push } = await renderApp({ path: "sign-in", services: { guide: brokenGuide() } });
	await type("E-mail", "ana@taula.test");
	await act(() => push.onOpen.next(`taula://${MENU}`));
	await screen.findByText(CRASHED);
	await press("Back");
	expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue("ana@taula.test");
});

test("a link that crashes again and again still leads to Discover", async () => {
	await renderApp({ path: MENU, services: { guide: brokenGuide() } });
	await press("Try again");
	await press("Go to Discover");
	expect(await screen.findByText(DISCOVER)).toBeOnTheScreen();
	expect(screen.queryByText(CRASHED, { includeHiddenElements: true })).toBeNull();
});

test("trying again drops that restaurant's saved copies, and no other's", async () => {
	const { guide, persisted } = await renderApp({ path: MENU, services: { guide: brokenGuide() } });
	await screen.findByText(CRASHED);
	await persisted.copies.save("restaurant/other/menu/en", aMenu(DISHES));
	guide.watchMenu = feed();
	await press("Try again");
	await screen.findByLabelText("Loading");
	await act(() => guide.watchMenu.next(aMenu(DISHES)));
	expect(await screen.findByText("Escalivada")).toBeOnTheScreen();
	expect(await persisted.copies.read("restaurant/other/menu/en")).not.toBeNull();
});

test("a tab that crashes keeps the tab bar, and says so in the user's language", async () => {
	await renderApp({ user: { displayName: {} }, settings: { language: "de" } });
	await press("Profil", "tab");
	await screen.findByText("Auf dieser Seite ist ein Fehler aufgetreten");
	expect(screen.queryByRole("button", { name: "Zurück" })).toBeNull();
	expect(screen.getAllByRole("tab")).toHaveLength(4);
	await press(/^Zu „/);
	expect(await screen.findByRole("tab", { name: "Entdecken", selected: true })).toBeOnTheScreen();
});

test("after a crash outside any screen, the app starts from Discover and not from its link", async () => {
	const onOpen = jest.fn().mockImplementationOnce(() => {
		throw new Error("The native module is missing");
	});
	await renderApp({ path: "sign-in", services: { push: { onOpen } } });
	await press("Go to Discover");
	expect(await screen.findByText(DISCOVER)).toBeOnTheScreen();
});
