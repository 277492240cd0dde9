import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { createPushGateway } from "../../src/services/pushGateway";
import { feed, memoryStore } from "./fakeServices";
import { closeApp, press, renderApp, type } from "./renderApp";

jest.mock("expo-notifications", () => ({
	AndroidImportance: { HIGH: 6 },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(),
	getDevicePushTokenAsync: jest.fn(async () => ({ data: "token-1" })),
	dismissAllNotificationsAsync: jest.fn(),
	unregisterForNotificationsAsync: jest.fn(() => Promise.reject(new Error("Offline"))),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
}));

/** The real gateway on a phone that has not been asked yet, and whose owner answers `granted`. */
const gatewayAnswering = (granted) => {
	Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
	Notifications.requestPermissionsAsync.mockImplementation(async () => {
		Notifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: granted });
		return { granted };
	});
	return createPushGateway();
};

const unreachableOnce = () =>
	jest.fn().mockRejectedValueOnce(new Refusal("unreachable")).mockResolvedValue({});

/** Presses a button without waiting for what it starts. */
const begin = async (name) => userEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => jest.clearAllMocks());

test("a visitor is not asked at launch, allows pushes in Profile, and signs out of them", async () => {
	const { account } = await renderApp({
		path: "profile",
		user: {},
		services: { push: gatewayAnswering(true) },
	});
	await screen.findByRole("button", { name: "Allow" });
	expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
	expect(Notifications.setNotificationChannelAsync.mock.lastCall).toEqual(
		Platform.OS === "android" ? ["bookings", { name: "Bookings", importance: 6 }] : undefined,
	);

	await press("Allow");
	await waitFor(() =>
		expect(account.registerPushToken).toHaveBeenCalledWith({
			token: "token-1",
			platform: Platform.OS,
		}),
	);

	await act(() => account.watchUser.next(null));
	await waitFor(() => expect(account.clearPushToken).toHaveBeenCalledWith({ token: "token-1" }));
	expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
	expect(screen.getByText("You have been signed out on this phone.")).toBeOnTheScreen();
});

test("a manager is asked once, and a refusal leads to the phone's settings", async () => {
	const user = { roles: ["visitor", "manager"] };
	const { account, device, persisted } = await renderApp({
		path: "profile",
		user,
		services: { push: gatewayAnswering(false) },
	});
	await press("Open settings");
	expect(device.openSettings).toHaveBeenCalled();
	expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
	expect(account.registerPushToken).not.toHaveBeenCalled();
	expect((await persisted.settings.load()).askedForPush).toBe(true);
});

test("the gateway gives null where there is no token, and the link of every tap", async () => {
	const gateway = gatewayAnswering(true);
	Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error("No Play services"));
	expect([await gateway.register(), await gateway.register()]).toEqual([null, "token-1"]);

	const tapOn = (data) => ({ notification: { request: { content: { data } } } });
	Notifications.getLastNotificationResponse.mockReturnValueOnce(
		tapOn({ url: "taula://bookings/launch" }),
	);
	const opened = [];
	gateway.onOpen((url) => opened.push(url));
	const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
	for (const data of [null, { url: "taula://bookings/later" }]) onTap(tapOn(data));
	expect(opened).toEqual(["taula://bookings/launch", "taula://bookings/later"]);
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a slow sign-in shows the overlay, and a failed one keeps the input", async () => {
	let fail;
	const signIn = () => new Promise((_resolve, reject) => (fail = reject));
	await renderApp({
		path: "sign-in",
		services: { account: { signIn, requestCode: async (sent) => sent } },
	});
	await type("E-mail", "ana@taula.test");
	await type("Password", "a password");
	await begin("Sign in");
	await screen.findByText("Signing in…");
	await act(() => fail(new Refusal("unreachable")));
	await screen.findByText(/couldn't reach Taula/);
	await waitFor(() => expect(screen.queryByText("Signing in…")).toBeNull());
	expect(screen.getByLabelText("Password")).toHaveDisplayValue("a password");

	await press("Forgot your password?");
	await press("Send code");
	expect(await screen.findByText(/If ana@taula.test has an account/)).toBeOnTheScreen();
});

test("a missing profile is made on retry, in the app's language", async () => {
	const account = { watchProfile: feed(null), createProfile: unreachableOnce() };
	await renderApp({ path: "profile", user: {}, services: { account } });
	await press("Try again");
	await waitFor(() => expect(account.createProfile).toHaveBeenCalledTimes(2));
	expect(account.createProfile).toHaveBeenLastCalledWith({ displayName: "", language: "en" });
});

test("an interrupted deletion is finished from Profile", async () => {
	await renderApp({
		path: "profile",
		user: { deleting: true },
		services: { account: { deleteAccount: unreachableOnce() } },
	});
	await press("Finish deleting");
	for (const outcome of [/couldn't reach Taula/, "Your account has been deleted."]) {
		await begin("Delete my account");
		await press("Delete for good");
		await screen.findByText(outcome);
	}
	expect(await screen.findByRole("heading", { name: "Your Taula" })).toBeOnTheScreen();
});

test.each([
	["never comes", () => new Promise(() => {})],
	["is lost", () => Promise.reject(new Refusal("unconfirmed"))],
])("a deletion whose answer %s is told as done once the profile is gone", async (_how, answer) => {
	const deleteAccount = jest.fn(answer);
	const { account } = await renderApp({
		path: "account/delete",
		user: {},
		services: { account: { deleteAccount } },
	});
	account.createProfile.mockRejectedValue(new Refusal("sign-in-required"));
	account.signOut.mockImplementation(async () => account.watchUser.next(null));
	await begin("Delete my account");
	await press("Delete for good");
	await waitFor(() => expect(deleteAccount).toHaveBeenCalled());
	await act(() => account.watchProfile.next(null));
	expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
});

const failToDelete = async (reason, store) => {
	const deleteAccount = jest.fn().mockRejectedValue(new Refusal(reason));
	const app = await renderApp({
		path: "account/delete",
		user: { allergens: ["nuts"] },
		store,
		services: { account: { deleteAccount } },
	});
	await begin("Delete my account");
	await press("Delete for good");
	await waitFor(() => expect(deleteAccount).toHaveBeenCalled());
	return app;
};

const allergensLeftBy = async ({ account, persisted }) => {
	await act(() => account.watchUser.next(null));
	return (await persisted.settings.load()).allergens;
};

test.each([
	["unconfirmed", []],
	["unreachable", ["nuts"]],
])("a sign-in that ends after an %s deletion leaves %j on the phone", async (reason, left) => {
	expect(await allergensLeftBy(await failToDelete(reason))).toEqual(left);
});

test.each([
	["gone", undefined, []],
	["whole", { allergens: ["nuts"] }, ["nuts"]],
])("a deletion is remembered until a launch finds the account %s", async (_state, user, left) => {
	const store = memoryStore();
	await closeApp(await failToDelete("unconfirmed", store));
	expect(await allergensLeftBy(await renderApp({ user, store, settings: null }))).toEqual(left);
});

test.each([
	["sign-up", "Create an account", undefined],
	["allergens", "In your profile", { allergens: ["nuts"] }],
	["account", "Name and phone", {}],
	["account/verify", "Verify your e-mail", {}],
	["language", "Language", undefined],
	["about", "Credits", undefined],
])("%s opens from its link", async (path, name, user) => {
	await renderApp({ path, user });
	await waitFor(() => expect(screen.getByRole("heading", { name })).toBeOnTheScreen());
});
