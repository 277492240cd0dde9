import assert from "node:assert/strict";
import { test } from "node:test";
import { createPersisted } from "../../src/services/persisted/index.js";
import { memoryStore } from "../support/memoryStore.js";

const open = (store, migrations) =>
	createPersisted(store, { now: () => (store.time = (store.time ?? 0) + 1) }, migrations);

const menuKey = (id) => `restaurant/${id}/menu/ko`;
const menuOf = (note) => ({ sections: [], note });
const bytesIn = ({ items }) =>
	[...items].reduce((sum, entry) => sum + Buffer.byteLength(entry.join("")), 0);

test("what version 1 stored opens whole", async () => {
	const settings = {
		language: "ko",
		allergens: ["nuts"],
		neighbourhood: "04",
		usesLocation: false,
		askedForPush: true,
		pushRegistration: { token: "t", uid: "u" },
		picks: [{ restaurantId: "remei", quantities: { flan: 2, "bravas:tapa": 1 } }],
	};
	const copies = {
		"guide/checked": { "shard-0": "v" },
		"guide/shard-0": { version: "v", json: "[]" },
		"restaurant/remei/details": { name: "Remei", hours: [], photoUrls: [] },
		"restaurant/remei/menu/ko": {
			sections: [{ dishes: [{ allergens: ["milk"], traces: [], ingredients: ["우유"] }] }],
		},
		"user/session": { user: { uid: "u" }, roles: ["visitor"], profile: { allergens: ["milk"] } },
		"user/u/bookings": [{ restaurantId: "remei", status: "confirmed" }],
		"user/u/favourites": [{ restaurantId: "remei" }],
	};
	const stored = Object.entries({ settings, ...copies }).map(([key, data]) => [
		`taula/${key}`,
		JSON.stringify({ version: 1, savedAt: 5, data }),
	]);
	const persisted = open(memoryStore(new Map(stored)));
	assert.deepEqual(await persisted.settings.load(), { ...settings, deviceLanguage: null });
	for (const [key, data] of Object.entries(copies))
		assert.deepEqual((await persisted.copies.read(key)).data, data, key);
});

test("an entry goes through each migration made since it was stored, once", async () => {
	const store = memoryStore();
	const migrations = ["b", "c"].map((letter) => (menu) => menuOf(menu.note + letter));
	await open(store).copies.save(menuKey(1), menuOf("a"));
	await open(store, migrations.slice(0, 1)).copies.save(menuKey(2), menuOf("ab"));
	await open(store, migrations).copies.save(menuKey(3), menuOf("abc"));
	for (const id of [1, 2, 3])
		assert.equal((await open(store, migrations).copies.read(menuKey(id))).data.note, "abc");
});

test("one damaged setting costs none of the others", async () => {
	const store = memoryStore();
	await open(store).settings.save({ language: "xx", allergens: ["milk"], picks: 7 });
	const { language, allergens, picks } = await open(store).settings.load();
	assert.deepEqual(
		{ language, allergens, picks },
		{ language: null, allergens: ["milk"], picks: [] },
	);
});

test("copies stay under 4 MB across restarts: the oldest menus go, the guide and bookings stay", async () => {
	const store = memoryStore();
	await open(store).copies.save("guide/shard-0", { json: "[]" });
	await open(store).copies.save("user/u/bookings", []);
	for (const id of [1, 2, 3, 4, 1, 5, 6]) {
		await open(store).copies.save(menuKey(id), menuOf("문".repeat(300_000)));
		assert.ok(bytesIn(store) < 4_000_000);
	}
	assert.deepEqual(
		[...store.items.keys()].sort(),
		["guide/shard-0", ...[1, 4, 5, 6].map(menuKey), "user/u/bookings"].map((key) => `taula/${key}`),
	);
});

test("a copy that a full store cannot replace is not left to mislead", async () => {
	const store = memoryStore();
	const { copies } = open(store);
	await copies.save(menuKey(1), menuOf("old"));
	store.setItem = () => Promise.reject(new Error("full"));
	await copies.save(menuKey(1), menuOf("new"));
	assert.equal(await copies.read(menuKey(1)), null);
});

test("forgetting what is personal also catches a save still under way, and keeps the rest", async () => {
	const store = memoryStore();
	const persisted = open(store);
	await persisted.settings.save({ language: "de" });
	persisted.copies.save(menuKey(1), menuOf(""));
	persisted.copies.save("user/u/bookings", []);
	await persisted.forgetPersonal();
	assert.deepEqual([...store.items.keys()], ["taula/settings", `taula/${menuKey(1)}`]);
});
