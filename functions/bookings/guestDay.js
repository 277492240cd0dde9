import { FieldValue } from "firebase-admin/firestore";
import { ensureProfile } from "../accounts/profile.js";
import { isLive } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { liveUser, userRefOf } from "../server/access.js";
import { saveIfUnchanged } from "../server/optimistic.js";
import { readDay } from "./readDay.js";

/**
 * A service day together with the guest's upcoming bookings, or null where it must be read again.
 * Every commit that gives a guest a table calls `claim`, which rewrites their profile, so two such
 * commits, or one and the account's deletion, cannot both pass on the same reading.
 */
export const readGuestDay = async (context, caller, { restaurantId, date }, now, ...otherRefs) => {
	const { db } = context;
	const profileRef = userRefOf(db, caller);
	const upcomingQuery = db
		.collection("bookings")
		.where("userId", "==", caller.uid)
		.where("slotTime", ">", new Date(now))
		.orderBy("slotTime", "desc");
	const [day, alongside] = await Promise.all([
		readDay(db, restaurantId, date, profileRef, ...otherRefs),
		upcomingQuery.get(),
	]);
	const [profile, ...others] = day.others;
	if (!profile.exists) {
		await ensureProfile(context, caller);
		return null;
	}
	liveUser(profile, caller);
	// The reads ran side by side, and the guest's bookings must be no older than the rest: else a
	// booking made between them would fill the slot without showing as a duplicate.
	const isCurrent =
		day.ledger.exists &&
		[profile.updateTime, day.ledger.updateTime].every((time) => time <= alongside.readTime);
	const upcoming = isCurrent ? alongside : await upcomingQuery.get();
	return {
		...day,
		others,
		upcoming: upcoming.docs.map(toRecord).filter(isLive),
		claim: (transaction) =>
			saveIfUnchanged(transaction, profile, { bookingRevision: FieldValue.increment(1) }),
	};
};
