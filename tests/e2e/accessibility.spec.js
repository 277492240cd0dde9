import { expect, test, textsIn } from "./phones.js";
import { addTourData } from "./tour/data.js";
import { axeFindings, layoutFindings } from "./tour/findings.js";
import { STOPS } from "./tour/stops.js";
import { phoneFor, visit } from "./tour/walk.js";

// The longest words, on the narrowest phone.
const LANGUAGE = "de";
const viewport = { width: 360, height: 740 };

test("every screen passes axe, and has no clipped text, raw key or small target", async ({
	server,
	phone,
}) => {
	test.slow();
	const data = await addTourData(server);
	const tourAs = async (role) => {
		const page = await phone({ ...phoneFor(role, LANGUAGE, data.logins), viewport });
		await expect(page.locator("html")).toHaveAttribute("lang", LANGUAGE);
		for (const stop of STOPS.filter((each) => each.role === role)) {
			await test.step(stop.name, async () => {
				await visit({ page, t: textsIn(LANGUAGE), server, ...data }, stop);
				const findings = [...(await layoutFindings(page)), ...(await axeFindings(page))];
				expect.soft(findings, stop.name).toEqual([]);
			});
		}
	};
	await Promise.all([...new Set(STOPS.map(({ role }) => role))].map(tourAs));
});

test("the tour's checks find each kind of fault", async ({ page }) => {
	await page.setContent(`
		<p>Under the notch</p>
		<main style="margin-top: 60px; width: 60px">
			<p style="overflow: hidden; white-space: nowrap">Cut off at its end</p>
			<p style="overflow: hidden; height: 20px">Cut off below</p>
			<p style="overflow-wrap: break-word">Reservierungen</p>
			<p aria-label="booking:slot.taken">no_show</p>
			<button style="width: 30px; height: 30px"></button>
		</main>`);
	expect(await layoutFindings(page)).toEqual([
		"outside the safe area: Under the notch",
		"clipped text: Cut off at its end",
		"clipped text: Cut off below",
		"broken word: Reservierungen",
		"small target (30×30): ",
		"raw text: booking:slot.taken",
		"raw text: no_show",
	]);
	expect(await axeFindings(page)).toContain("button-name: <button></button>");
});
