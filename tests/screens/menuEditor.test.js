import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { withDefaults } from "../../functions/domain/records.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { photoPicker } from "../../src/services/photoPicker";
import { range } from "../../src/utils/lists";
import { feed } from "./fakeServices";
import { aRestaurant } from "./guideData";
import { press, renderApp, type } from "./renderApp";

jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
	getPendingResultAsync: jest.fn(async () => null),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { assets: [{ uri: "file:///photo.heic", width: 8064, height: 6048 }] };

const aDish = (position, fields) =>
	withDefaults("dishes", {
		id: `dish-${position}`,
		sectionId: "starters",
		position,
		originalName: `Plat ${position}`,
		name: { es: "Plato" },
		priceCents: 950,
		...fields,
	});

const open = (path, { dishes = feed([aDish(0)]), media } = {}) => {
	const parts = {
		dishes,
		sections: feed([{ id: "starters", title: { es: "Entrantes" }, position: 0 }]),
	};
	const staff = {
		watchRestaurant: feed(aRestaurant({ managerIds: ["user-1"] })),
		watchPart: (part, ...rest) => parts[part](...rest),
	};
	return renderApp({
		path: `menu-editor/remei${path}`,
		user: { roles: ["visitor", "manager"] },
		services: { photoPicker, staff, media },
	});
};

let saveAsync;
beforeEach(() => {
	saveAsync = jest.fn(async () => ({ base64: "small" }));
	const release = () => {};
	ImageManipulator.manipulate.mockReturnValue({
		release,
		renderAsync: async () => ({ release, saveAsync }),
	});
});

test("400 dishes are drawn a few at a time, found by search, and leave no room for more", async () => {
	const { staff } = await open("", { dishes: feed(range(400).map((position) => aDish(position))) });
	expect((await screen.findAllByText(/^Plat \d+$/)).length).toBeLessThan(30);
	await type("Dish or ingredient", "399");
	await press("Options for Plat 399");
	await press(/Sold out today/, "switch");
	await waitFor(() =>
		expect(staff.setSoldOut).toHaveBeenCalledWith({
			restaurantId: "remei",
			dishId: "dish-399",
			soldOut: true,
		}),
	);
	await press("Add a dish");
	expect(await screen.findByText("A menu can have up to 400 dishes.")).toBeOnTheScreen();
	await press("Reorder");
	expect(screen.getByRole("button", { name: "Move Entrantes up" })).toBeDisabled();
});

test("the camera is asked for only on a tap, and a refusal leads to Settings", async () => {
	const { device } = await open("/dish");
	await screen.findByText("Camera");
	expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
	await press("Camera");
	await press("Open Settings");
	await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
	expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a recovered photo is squeezed under 2 MB, and taken back if it arrives after the form closed", async () => {
	let arrive;
	const upload = jest.fn(() => new Promise((resolve) => (arrive = resolve)));
	ImagePicker.getPendingResultAsync.mockResolvedValueOnce(PICKED);
	saveAsync.mockResolvedValueOnce({ base64: "x".repeat(3_000_000) });
	const { media } = await open("/dish", { media: { upload } });
	await press("Use it here");
	await waitFor(() =>
		expect(upload).toHaveBeenCalledWith(
			{ base64: "small", uploadId: expect.any(String) },
			"restaurants/remei",
		),
	);
	expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///photo.heic", {
		maxWidth: 1600,
		maxHeight: 1600,
	});
	expect(await screen.findByRole("button", { name: "Save", disabled: true })).toBeOnTheScreen();

	await press("Back");
	await press("Discard");
	await screen.findByText("What's your mood?");
	await act(() => arrive("photo:late"));
	await waitFor(() => expect(media.remove).toHaveBeenCalledWith("photo:late"));
});

test("a save that loses a race is merged, and sent again on the winner's revision", async () => {
	const dishes = feed([aDish(0)]);
	const { staff } = await open("/dish?dishId=dish-0", { dishes });
	staff.saveDish.mockRejectedValueOnce(new Refusal("edited-elsewhere", { revision: 1 }));
	await type("Price in €", "12,50");
	await press("Save");
	await screen.findByText(/someone else has just edited/);
	await act(() =>
		dishes.next([aDish(0, { revision: 1, allergens: ["milk"], isLocalSpeciality: true })]),
	);
	await press("Review the changes");
	await press("Continue");
	await press("Save");
	await screen.findByText("Saved");
	const [[first], [second]] = staff.saveDish.mock.calls;
	expect(first).toMatchObject({ revision: 0, priceCents: 1250, allergens: [] });
	expect(second).toEqual({ ...first, revision: 1, allergens: ["milk"] });
	expect(second).not.toHaveProperty("isLocalSpeciality");
});

test.each([
	["heard", true],
	["never heard", false],
])(
	"nuts put back after a save that was %s and got no answer are reviewed",
	async (_how, isHeard) => {
		const dishes = feed([aDish(0, { allergens: ["milk", "nuts"] })]);
		const { staff } = await open("/dish?dishId=dish-0", { dishes });
		let fail;
		staff.saveDish.mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));
		await fireEvent.press(await screen.findByRole("checkbox", { name: /nuts/i, checked: true }));
		await press("Save");
		await waitFor(() => expect(staff.saveDish).toHaveBeenCalled());
		if (isHeard) await act(() => dishes.next([aDish(0, { revision: 1, allergens: ["milk"] })]));
		await act(() => dishes.next([aDish(0, { revision: 2, allergens: ["milk", "nuts"] })]));
		await act(() => fail(new Refusal("unconfirmed")));
		expect(await screen.findByRole("button", { name: "Review the changes" })).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
	},
);

test("a photo is sent again under its id, and the next one under another", async () => {
	const upload = jest.fn(async () => "photo:a").mockRejectedValueOnce(new Refusal("unconfirmed"));
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
	await open("/dish", { media: { upload } });
	await press("Gallery");
	await press("Try again");
	await screen.findByRole("button", { name: "Save", disabled: false });
	await press("Gallery");
	await waitFor(() => expect(upload).toHaveBeenCalledTimes(3));
	const [first, again, next] = upload.mock.calls.map(([{ uploadId }]) => uploadId);
	expect(again).toBe(first);
	expect(next).not.toBe(first);
});
