import { FieldValue } from "firebase-admin/firestore";
import { ensureProfile } from "../accounts/profile.js";
import { isLive } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { liveUser, userRefOf } from "../server/access.js";
import { unchanged } from "../server/optimistic.js";
import { readDay } from "./readDay.js";

/**
 * A service day together with the guest's upcoming bookings, or null where it must be read again.
 * Every commit that gives a guest a table calls `claim`, which rewrites their profile, so two such
 * commits, or one and the account's deletion, cannot both pass on the same reading.
 */
export const readGuestDay = async (context, caller, { restaurantId, date }, now) => {
	const { db } = context;
	const [day, upcoming] = await Promise.all([
		readDay(db, restaurantId, date, userRefOf(db, caller)),
		db
			.collection("bookings")
			.where("userId", "==", caller.uid)
			.where("slotTime", ">", new Date(now))
			.orderBy("slotTime", "desc")
			.get(),
	]);
	const [profile] = day.others;
	if (!profile.exists) {
		await ensureProfile(context, caller);
		return null;
	}
	liveUser(profile, caller);
	// The two reads ran side by side, and a booking may have been made between them.
	if (upcoming.readTime < profile.updateTime) return null;
	return {
		...day,
		upcoming: upcoming.docs.map(toRecord).filter(isLive),
		claim: (transaction) =>
			transaction.update(
				profile.ref,
				{ bookingRevision: FieldValue.increment(1) },
				unchanged(profile),
			),
	};
};
