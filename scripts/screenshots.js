import { chromium } from "@playwright/test";
import sharp from "sharp";
import { LOGINS } from "../dev/logins.js";
import { RESTAURANTS } from "../dev/sample/content.js";
import { colors } from "../src/utils/styles/theme.js";
import { settle } from "../tests/e2e/tour/walk.js";
import { launchOptions, openPhone } from "../tests/support/browser.js";

// Makes the README's strip from a running `npm run dev`, started without SAMPLE_PHOTOS.
const [{ id, dishes }] = RESTAURANTS;
const SHOTS = [
	{ path: "/" },
	{ path: `/restaurants/${id}/menu`, language: "de", settings: { allergens: ["milk"] } },
	{ path: `/restaurants/${id}/menu/${id}_${dishes[0]}`, language: "ko" },
	{ path: `/restaurants/${id}/book`, login: LOGINS.visitor },
	{ path: `/manage/${id}/inbox`, login: LOGINS.manager },
];

// Photos out of view are not loaded.
const hasItsPhotos = () =>
	[...document.images]
		.filter((image) => image.checkVisibility() && image.getBoundingClientRect().top < innerHeight)
		.every(({ complete }) => complete);

const browser = await chromium.launch(launchOptions());
const pictures = [];
for (const options of SHOTS) {
	const page = await openPhone(browser, options);
	await page.getByRole("heading").first().waitFor();
	await page.waitForFunction(() => localStorage.getItem("taula/guide/checked"));
	await settle(page);
	await page.waitForFunction(hasItsPhotos);
	pictures.push(await page.screenshot());
}
await browser.close();
await sharp(pictures, { join: { across: SHOTS.length, shim: 12, background: colors.primary } })
	.webp({ quality: 88 })
	.toFile("docs/screens.webp");
