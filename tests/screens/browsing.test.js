import { fireEvent, screen } from "@testing-library/react-native";
import { Refusal } from "../../functions/domain/Refusal.js";
import { createI18n } from "../../src/config/i18n";
import { memoryStore } from "./fakeServices";
import { aRestaurant, guideOf } from "./guideData";
import { press, renderApp, type } from "./renderApp";

describe("languages", () => {
	test("the first launch preselects the phone's language and keeps the choice", async () => {
		const store = memoryStore();
		await renderApp({
			store,
			settings: null,
			services: { device: { languages: () => ["ca", "ko"] } },
		});
		expect(screen.getByRole("radio", { name: /한국어/ })).toBeChecked();
		await press(/English/, "radio");
		await press("Continue");
		expect(await screen.findByText("What's your mood?")).toBeOnTheScreen();
		expect(JSON.parse(store.items.get("taula/settings")).data.language).toBe("en");
	});

	test("Russian plurals are right without the Intl parts that Hermes lacks", async () => {
		const { t } = await createI18n("ru");
		expect([1, 2, 5, 21].map((count) => t("guide:results.count", { count }))).toEqual([
			"1 ресторан",
			"2 ресторана",
			"5 ресторанов",
			"21 ресторан",
		]);
	});
});

describe("finding", () => {
	test("a screen reader turns the gallery by its page control, and not past its end", async () => {
		const restaurant = aRestaurant({ photoUrls: ["photo:room", "photo:bar"] });
		await renderApp({ path: "restaurants/remei", services: { guide: guideOf([restaurant]) } });
		const control = await screen.findByRole("adjustable", { name: "Photos" });
		for (const [actionName, text] of [
			["increment", "2 of 2"],
			["increment", "2 of 2"],
			["decrement", "1 of 2"],
		]) {
			await fireEvent(control, "accessibilityAction", { nativeEvent: { actionName } });
			expect(control).toHaveAccessibilityValue({ text });
		}
	});

	test("location is asked for only on a tap, and without a fix the neighbourhoods are offered", async () => {
		const find = jest.fn().mockRejectedValue(new Refusal("location-unknown"));
		await renderApp({ services: { guide: guideOf([aRestaurant()]), location: { find } } });
		expect(find).not.toHaveBeenCalled();
		await press(/Near me/);
		expect(await screen.findByText(/couldn't find where you are/)).toBeOnTheScreen();
		await type("El Born, Gothic Quarter, Gràcia…", "gothic quarter");
		await press(/Barri Gòtic/, "radio");
		await press("See all: Near me");
		expect(await screen.findByText("Within 3 km")).toBeOnTheScreen();
		expect(screen.getByText("Gràcia · 3 km")).toBeOnTheScreen();
	});

	test("without a maps key the map says so, and the phone's apps call and give directions", async () => {
		const { device } = await renderApp({
			path: "restaurants/remei",
			services: { guide: guideOf([aRestaurant()]) },
		});
		expect(await screen.findByText("The map is unavailable")).toBeOnTheScreen();
		expect(screen.getByText("Opens today at 20:00")).toBeOnTheScreen();
		await press(/Call the restaurant/);
		await press(/Directions/);
		expect(device.call).toHaveBeenCalledWith("+34930000001");
		expect(device.directions).toHaveBeenCalledWith(
			expect.objectContaining({ lat: 41.4031, lng: 2.1569 }),
		);
	});
});
