import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";
import sharp from "sharp";
import { LANGUAGES } from "../../functions/domain/codes.js";
import lock from "../../package-lock.json" with { type: "json" };

// The config as it stands once every plugin has run.
const config = JSON.parse(
	execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
		env: { ...process.env, APP_ENV: "testing", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	}),
);
const { infoPlist, privacyManifests } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

const distinct = (list) => [...new Set(list)].sort();

/** What the pattern captures in each installed library's copy of a file. */
const inLibraries = (file, pattern) =>
	Object.keys(lock.packages)
		.filter((folder) => folder.startsWith("node_modules") && existsSync(`${folder}/${file}`))
		.flatMap((folder) => [...readFileSync(`${folder}/${file}`, "utf8").matchAll(pattern)])
		.map(([, captured]) => captured);

test("Android is asked for exactly the permissions that the app uses", () => {
	const own = manifest["uses-permission"].map(({ $ }) => $);
	const isRemoved = (name) =>
		own.some((entry) => entry["android:name"] === name && entry["tools:node"] === "remove");
	const asked = distinct([
		...own.map((entry) => entry["android:name"]),
		...inLibraries("android/src/main/AndroidManifest.xml", /<uses-permission[^>]*:name="(.+?)"/g),
	]);
	assert.deepEqual(
		asked.filter((name) => !isRemoved(name)).map((name) => name.replace("android.permission.", "")),
		[
			"ACCESS_COARSE_LOCATION",
			"ACCESS_FINE_LOCATION",
			"ACCESS_NETWORK_STATE",
			"CAMERA",
			"INTERNET",
			"POST_NOTIFICATIONS",
			"VIBRATE",
			"WRITE_EXTERNAL_STORAGE",
		],
	);
});

test("iOS has exactly the permissions that the app uses, each explained in every language", () => {
	const keys = Object.keys(infoPlist)
		.filter((key) => /Usage|BackgroundModes/.test(key))
		.sort();
	assert.deepEqual(keys, [
		"NSCalendarsUsageDescription",
		"NSCameraUsageDescription",
		"NSLocationWhenInUseUsageDescription",
		"NSPhotoLibraryUsageDescription",
	]);
	const textsIn = (language) => JSON.parse(readFileSync(config.locales[language])).ios;
	for (const key of keys) {
		assert.equal(infoPlist[key], textsIn("en")[key]);
		const texts = LANGUAGES.map((language) => textsIn(language)[key]).filter(Boolean);
		assert.equal(distinct(texts).length, LANGUAGES.length, key);
	}
});

test("iOS's privacy manifest gives a reason for each API that a library declares", () => {
	const declared = ["ios", "ReactCommon/react/timing"].flatMap((folder) =>
		inLibraries(`${folder}/PrivacyInfo.xcprivacy`, /(NSPrivacyAccessedAPICategory\w+)/g),
	);
	assert.deepEqual(
		privacyManifests.NSPrivacyAccessedAPITypes.map((entry) => entry.NSPrivacyAccessedAPIType),
		distinct(declared),
	);
});

test("both systems' settings offer the app's languages", () => {
	assert.deepEqual(infoPlist.CFBundleLocalizations, LANGUAGES);
	assert.equal(manifest.application[0].$["android:localeConfig"], "@xml/locales_config");
});

test("each store's icon has its size and channels", async () => {
	const shapeOf = async (file) => {
		const { width, height, hasAlpha } = await sharp(file).metadata();
		return [width, height, hasAlpha];
	};
	assert.deepEqual(await shapeOf(config.icon), [1024, 1024, false]);
	assert.deepEqual(await shapeOf("assets/play-store-icon.png"), [512, 512, true]);
});

test("the adaptive icon's layers keep within the circle that no mask cuts", async () => {
	const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
	for (const file of [foregroundImage, monochromeImage]) {
		const alpha = await sharp(file).resize(108).extractChannel("alpha").raw().toBuffer();
		const radii = Array.from(
			alpha,
			(ink, at) => ink && Math.hypot((at % 108) - 53.5, Math.floor(at / 108) - 53.5),
		);
		const reach = Math.max(...radii);
		assert.ok(reach > 24 && reach <= 33, `${file} reaches ${reach} dp`);
	}
});
