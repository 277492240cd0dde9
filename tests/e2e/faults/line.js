import { EventEmitter, on } from "node:events";
import { EMULATOR_PORTS } from "../../../dev/addresses.js";
import { expect } from "../phones.js";
import { t } from "./steps.js";

export const DIRECT_WRITE = "Firestore/Write/channel";

const SERVERS = new RegExp(`:(${Object.values(EMULATOR_PORTS).join("|")})/`);

const goesTo = (request, name) => new RegExp(`[/:.]${name}(\\?|$)`).test(request.url());

// Firestore's channel also carries handshakes, which are let through.
const carriesWork = (request) =>
	!goesTo(request, DIRECT_WRITE) || /%22(update|delete)%22/.test(request.postData());

// A channel must be let close, or the emulator goes on feeding it and slows down for good.
const listens = (request) =>
	goesTo(request, "Firestore/Listen/channel") && !request.url().includes("TYPE=terminate");

/** Stands between a phone and the servers. */
export const tapLine = async (page) => {
	const requests = new EventEmitter();
	let holding;
	let held;
	let isDeaf = false;

	await page.route(SERVERS, (route, request) => {
		if (holding && goesTo(request, holding) && carriesWork(request))
			return requests.emit("held", route);
		return isDeaf && listens(request) ? route.abort() : route.fallback();
	});

	// Coming back online makes Firestore open its streams anew.
	const goOfflineBriefly = async () => {
		const banner = page.getByText(t("offline")).first();
		await page.context().setOffline(true);
		await banner.waitFor({ state: "attached" });
		await page.context().setOffline(false);
		await banner.waitFor({ state: "detached" });
	};

	return {
		/** Holds what is sent to a function, to a method of Auth or as a DIRECT_WRITE. */
		hold: (name) => {
			held?.return();
			holding = name;
			held = on(requests, "held");
		},
		/** The route of the next request held, whose fate is now the test's to decide. */
		next: async () => (await held.next()).value[0],
		goOfflineBriefly,
		/** Drops the connection. The phone is soon online again, but its listeners hear nothing. */
		cut: () => {
			isDeaf = true;
			return goOfflineBriefly();
		},
		mend: () => {
			[isDeaf, holding] = [false, null];
			return goOfflineBriefly();
		},
	};
};

/** The server gets the request and does its work, and the phone never hears of it. */
export const loseReply = async (route) => {
	await expect(await route.fetch()).toBeOK();
	await route.abort();
};
