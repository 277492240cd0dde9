import { act, screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { photoPicker } from "../../src/services/photoPicker";
import { PATIENCE_MS } from "../../src/utils/waits";
import { feed } from "./fakeServices";
import { aRestaurant, DISHES, guideOf, MENU } from "./guideData";
import { press, renderApp, type } from "./renderApp";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock("expo-image-picker", () => ({}));

const never = () => new Promise(() => {});
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("neither a picker nor a resize that hangs keeps a form from being saved", async () => {
	let answer;
	const pick = () => new Promise((resolve) => (answer = resolve));
	ImageManipulator.manipulate.mockReturnValue({ renderAsync: never });
	await renderApp({
		path: "manage/remei/profile",
		user: { roles: ["visitor", "manager"] },
		services: {
			staff: { watchRestaurant: feed(aRestaurant({ managerIds: ["user-1"] })) },
			photoPicker: { pick, prepare: photoPicker.prepare },
		},
	});
	const save = (disabled) => screen.findByRole("button", { name: "Save", disabled });
	await type("Name", "Can Nou");

	await press("Gallery");
	await save(true);
	await wait(PATIENCE_MS.transfer);
	await save(false);

	await act(() => answer({ uri: "file:///late.heic", width: 800, height: 600 }));
	await save(true);
	await wait(PATIENCE_MS.answer);
	await save(false);
	expect(screen.getByText("The photo wasn't added")).toBeOnTheScreen();
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Can Nou");
});

test("a menu that waits for Firebase to say who is signed in says so, and opens once it has", async () => {
	const { account } = await renderApp({
		path: MENU,
		services: { guide: guideOf([aRestaurant()], DISHES), account: { watchUser: feed() } },
	});
	await wait(PATIENCE_MS.answer);
	await press("Try again");
	expect(screen.queryByText(/couldn't reach Taula/)).toBeNull();
	await wait(PATIENCE_MS.answer);
	expect(screen.getByText(/couldn't reach Taula/)).toBeOnTheScreen();
	expect(screen.queryByText("Escalivada")).toBeNull();
	await act(() => account.watchUser.next(null));
	expect(await screen.findByText("Escalivada")).toBeOnTheScreen();
});
