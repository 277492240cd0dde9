import * as logger from "firebase-functions/logger";
import { toRecord } from "../domain/records.js";
import { DAY } from "../domain/time.js";
import { manages } from "../server/access.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { bookingEvent } from "./bookingEvent.js";
import { bookingPush } from "./compose.js";
import { DeadToken } from "./DeadToken.js";
import { forgetToken } from "./devices.js";

// Longer than Cloud Functions goes on repeating an event.
const REMEMBERED = 8 * DAY;

const recipientsOf = async (db, audience, booking, restaurant) => {
	const ids = audience === "guest" ? [booking.userId].filter(Boolean) : restaurant?.managerIds;
	if (!ids?.length) return [];
	const profiles = await db.getAll(...ids.map((id) => db.doc(`users/${id}`)));
	return profiles
		.map(toRecord)
		.filter((user) => user?.pushToken && user.notifications)
		.filter((user) => audience === "guest" || manages(user, restaurant));
};

/** True once for each write, and never where the audience has been told of a later one. */
const claimTelling = ({ db, clock }, { id, updateTime }, audience) =>
	commitOptimistically(db, async () => {
		const told = await db.doc(`pushReceipts/${id}_${audience}`).get();
		if (told.exists && told.get("writtenAt") >= updateTime) return { result: false };
		const fields = { writtenAt: updateTime, discardAt: new Date(clock.now() + REMEMBERED) };
		return { result: true, write: (transaction) => saveIfUnchanged(transaction, told, fields) };
	});

const deliver = async ({ db, push }, user, { title, body, data }) => {
	try {
		await push.send(user.pushToken, title, body, { platform: user.pushPlatform, data });
	} catch (error) {
		if (error instanceof DeadToken) await forgetToken(db, user.pushToken);
		else logger.warn("A push was not delivered", error);
	}
};

/** Tells the other party of a write to a booking. It runs after the commit, so it delays none. */
export default async function notifyBooking(context, { data: { before, after } }) {
	const booking = toRecord(after);
	const event = bookingEvent(toRecord(before), booking);
	if (!event) return;

	const { db } = context;
	const restaurant = toRecord(await db.doc(`restaurants/${booking.restaurantId}`).get());
	const recipients = await recipientsOf(db, event.audience, booking, restaurant);
	if (recipients.length === 0 || !(await claimTelling(context, after, event.audience))) return;

	const named = { ...booking, restaurantName: restaurant?.name ?? booking.restaurantName };
	await Promise.all(
		recipients.map((user) => deliver(context, user, bookingPush(user.language, event, named))),
	);
}
