import { button, expect } from "../phones.js";

const PATIENCE_MS = 30_000;

/** A notch and a home bar. */
export const SAFE_AREA = { top: 47, bottom: 34 };

const addNotch = async (page) => {
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA });
};

/** The options of a role's phone. */
export const phoneFor = (role, language, logins) => ({
	path: "/language",
	prepare: addNotch,
	locale: language,
	language: role === "newcomer" ? null : language,
	login: logins[role],
	settings: { allergens: ["milk", "crustaceans"] },
	reducedMotion: "reduce",
});

const comeToRest = async ({ mayBeBusy, timeout }) => {
	const QUIET_FRAMES = 4;
	const deadline = performance.now() + timeout;
	const isInView = (element) =>
		element.checkVisibility() &&
		element.getBoundingClientRect().top < innerHeight &&
		!element.closest("[aria-hidden=true], [inert]");
	const isBusy = () =>
		[...document.querySelectorAll("[aria-busy=true]")].some(isInView) ||
		document
			.getAnimations()
			.some(({ playState, effect }) => playState === "running" && isInView(effect.target));

	let quietFrames = 0;
	const startOver = () => (quietFrames = 0);
	const changes = new MutationObserver(startOver);
	changes.observe(document.body, { subtree: true, childList: true, attributes: true });
	addEventListener("scroll", startOver, true);
	while (quietFrames < QUIET_FRAMES && performance.now() < deadline) {
		await new Promise(requestAnimationFrame);
		quietFrames = mayBeBusy || !isBusy() ? quietFrames + 1 : 0;
	}
	changes.disconnect();
	removeEventListener("scroll", startOver, true);
	if (quietFrames < QUIET_FRAMES) throw new Error("The screen keeps loading or moving.");
};

/** Waits until nothing in view loads or moves. */
export const settle = (page, { mayBeBusy } = {}) =>
	page.evaluate(comeToRest, { mayBeBusy, timeout: PATIENCE_MS });

/** Opens a path as a link would, without loading the page again. */
const goTo = (page, path) =>
	page.evaluate((target) => {
		const url = new URL(target, location.href);
		// An address that was never seen makes every screen start afresh.
		url.searchParams.set("visit", String(performance.now()));
		history.pushState(null, "", url);
		dispatchEvent(new PopStateEvent("popstate"));
	}, path);

/** A screen may hold on to its input or its file. The navigator marks an address that it opened. */
const arriveAt = ({ page, t }, address) =>
	expect(async () => {
		await goTo(page, address);
		await settle(page, { mayBeBusy: true });
		const discard = button(page.getByRole("alertdialog"), t("discard.action"));
		if (await discard.isVisible()) await discard.click();
		const opened = await page.evaluate(() => history.state && location.pathname);
		expect(opened).toBe(address.split("?")[0]);
	}).toPass({ intervals: [0], timeout: PATIENCE_MS });

/** Goes to a stop from wherever the last one ended. `tour` is `{page, t, server, ids, logins}`. */
export const visit = async (tour, { name, path, steps }) => {
	const { page, ids } = tour;
	await page.locator("[role=heading]").first().waitFor({ state: "attached" });
	await page.unrouteAll({ behavior: "ignoreErrors" });
	await page.context().setOffline(false);
	const question = page.getByRole("alertdialog");
	if (await question.isVisible()) await question.getByRole("button").last().click();

	if (path)
		await arriveAt(
			tour,
			path.replace(/:([a-z]\w+)/gi, (_match, id) => ids[id]),
		);
	await settle(page);

	for (const step of steps) {
		await step(tour);
		await settle(page, { mayBeBusy: name.endsWith("/loading") });
	}
};
