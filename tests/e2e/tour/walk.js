import { button, expect } from "../phones.js";

/** A notch and a home bar. */
export const SAFE_AREA = { top: 47, bottom: 34 };

/** The options of `openPhone` for a role. */
export const phoneFor = (role, language, logins) => ({
	path: null,
	locale: language,
	language: role === "newcomer" ? null : language,
	login: logins[role],
	settings: { allergens: ["milk", "crustaceans"] },
	reducedMotion: "reduce",
});

export const launch = async (page, insets = SAFE_AREA) => {
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
	await page.goto("/language", { timeout: 90_000 });
	await page.getByRole("heading").first().waitFor({ timeout: 60_000 });
};

const isAtRest = async (mayBeBusy) => {
	const QUIET_FRAMES = 4;
	const before = document.body.innerHTML;
	for (let frame = 0; frame < QUIET_FRAMES; frame += 1) await new Promise(requestAnimationFrame);
	const isBusy = [...document.querySelectorAll("[aria-busy=true]")].some(
		(element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [inert]"),
	);
	const isMoving = document.getAnimations().some(({ playState }) => playState === "running");
	return document.body.innerHTML === before && (mayBeBusy || !(isBusy || isMoving));
};

/** Waits until nothing loads or moves. */
export const settle = (page, { mayBeBusy = false } = {}) =>
	expect
		.poll(() => page.evaluate(isAtRest, mayBeBusy), { intervals: [0], timeout: 30_000 })
		.toBe(true);

/** Opens a path as a link would, without loading the page again. */
export const goTo = (page, path) =>
	page.evaluate((target) => {
		const url = new URL(target, location.href);
		// An address that was never seen makes every screen start afresh.
		url.searchParams.set("visit", String(performance.now()));
		history.pushState(null, "", url);
		dispatchEvent(new PopStateEvent("popstate"));
	}, path);

/** Goes to a stop from wherever the last one ended. `tour` is `{page, t, server, ids, logins}`. */
export const visit = async (tour, { name, path, steps }) => {
	const { page, t, ids } = tour;
	await page.unrouteAll({ behavior: "ignoreErrors" });
	await page.context().setOffline(false);
	const question = page.getByRole("alertdialog");
	if (await question.isVisible()) await question.getByRole("button").last().click();

	await goTo(
		page,
		path.replace(/:([a-z]\w+)/gi, (_match, id) => ids[id]),
	);
	await settle(page, { mayBeBusy: true });
	if (await question.isVisible()) await button(question, t("discard.action")).click();
	await settle(page);

	for (const step of steps) {
		await step(tour);
		await settle(page, { mayBeBusy: name.endsWith("/loading") });
	}
};
