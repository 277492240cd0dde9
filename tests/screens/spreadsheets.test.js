import { act, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Refusal } from "../../functions/domain/Refusal.js";
import { files } from "../../src/services/files";
import { feed } from "./fakeServices";
import { aRestaurant } from "./guideData";
import { press, renderApp } from "./renderApp";

const mockDisk = new Map();
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
	Paths: { cache: "file:///cache" },
	File: jest.fn((...parts) => {
		const uri = parts.join("/");
		return {
			uri,
			create: () => mockDisk.set(uri, {}),
			write: async (content, { encoding }) => mockDisk.set(uri, { [encoding]: content }),
			base64: async () => mockDisk.get(uri).base64,
		};
	}),
}));

const FILE = { fileName: "carta.xlsx", fileBase64: "UEs=" };

const previewOf = (previewId) => ({
	previewId,
	problems: [],
	missingFromChart: ["lupin"],
	ignoredColumns: ["Coste"],
	ignoredSheets: [],
	dishes: [
		{
			row: 2,
			status: "changed",
			section: "Postres",
			originalName: "Flan",
			description: "",
			priceCents: 600,
			priceUnit: "dish",
			ingredients: [],
			allergens: ["milk"],
			traces: [],
			changes: ["priceCents"],
			before: { priceCents: 550 },
			removedAllergens: [],
			removedTraces: [],
		},
	],
});

const open = (path, role, services) =>
	renderApp({
		path,
		user: { roles: ["visitor", role] },
		services: {
			staff: { watchRestaurant: feed(aRestaurant()), watchPart: feed([]) },
			editorial: { watchOutline: feed([]), countDishes: async () => 0 },
			files: { pick: async () => FILE },
			...services,
		},
	});

describe("the phone's files", () => {
	const picking = (size) =>
		getDocumentAsync.mockResolvedValue({
			assets: [{ name: FILE.fileName, uri: "file:///picked", size }],
		});

	test("a picked file is read, unless it is too large or the picker was closed", async () => {
		mockDisk.set("file:///picked", { base64: FILE.fileBase64 });
		picking(2);
		expect(await files.pick()).toEqual(FILE);
		picking(3_000_000);
		await expect(files.pick()).rejects.toMatchObject({ reason: "file-too-large" });
		getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
		expect(await files.pick()).toBeNull();
	});

	test("an export is written under its name and handed to the share sheet", async () => {
		await files.share({ ...FILE, mimeType: "application/zip" });
		const [uri, { mimeType }] = shareAsync.mock.lastCall;
		expect([uri, mimeType]).toEqual(["file:///cache/carta.xlsx", "application/zip"]);
		expect(mockDisk.get(uri)).toEqual({ base64: FILE.fileBase64 });
	});
});

test("a menu file survives going offline and a failure, and an outdated preview is made anew", async () => {
	const importMenu = jest
		.fn()
		.mockResolvedValueOnce(previewOf("first"))
		.mockRejectedValueOnce(new Refusal("unreachable"))
		.mockRejectedValueOnce(new Refusal("preview-outdated"))
		.mockResolvedValueOnce(previewOf("second"))
		.mockResolvedValueOnce({ ...previewOf("second"), applied: true });
	const { device } = await open("manage/remei/import", "manager", { sheets: { importMenu } });
	await press("Choose a file");
	expect(await screen.findByText("Before: €5.50")).toBeOnTheScreen();
	expect(screen.getByText(/no column for: lupin/)).toBeOnTheScreen();

	await act(() => device.watchConnection.next(false));
	expect(screen.getByRole("button", { name: "Import 1 dish" })).toBeDisabled();
	await act(() => device.watchConnection.next(true));

	for (const outcome of [/couldn't reach Taula/, /menu has changed/, "Menu imported"]) {
		await press("Import 1 dish");
		expect(await screen.findByText(outcome)).toBeOnTheScreen();
	}
	expect(importMenu).toHaveBeenLastCalledWith({
		...FILE,
		restaurantId: "remei",
		dryRun: false,
		previewId: "second",
	});
});

test("a translator's file is previewed for the language that the link names", async () => {
	const importTranslations = jest.fn(async () => ({
		translations: [{ status: "added", source: "Sopa", target: "Suppe", before: "" }],
		skipped: [{ row: 6, reason: "spanish-changed", source: "Con nata.", now: "Con miel." }],
		problems: [],
		blank: 0,
		remaining: 1,
	}));
	await open("editorial/remei/files?language=de", "editor", { sheets: { importTranslations } });
	await press("Choose a file");
	expect(await screen.findByText("Suppe")).toBeOnTheScreen();
	expect(screen.getByText("The Spanish now reads: Con miel.")).toBeOnTheScreen();
	expect(importTranslations.mock.calls).toEqual([
		[{ ...FILE, restaurantId: "remei", language: "de", dryRun: true }],
	]);
});
