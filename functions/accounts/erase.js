import { FieldValue } from "firebase-admin/firestore";
import { moveIfStillDue } from "../bookings/moveBooking.js";
import { ERASED_CONTACT } from "../bookings/sweepBookings.js";
import { isLive } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { pagesOf } from "../server/pages.js";
import { managedBy } from "./roles.js";

const ERASED_GUEST = {
	...ERASED_CONTACT,
	userId: FieldValue.delete(),
	guestName: FieldValue.delete(),
};

const changeAll = async (query, change) => {
	for await (const page of pagesOf(query)) {
		const batch = query.firestore.batch();
		for (const { ref } of page) change(batch, ref);
		await batch.commit();
	}
};

/**
 * Erases an account whose profile is marked `deleting`. Every step can be repeated, and the
 * profile goes last, so the mark stays for as long as anything is left to do.
 */
export const eraseAccount = async (context, uid) => {
	const { db, auth } = context;
	const own = (collection) => db.collection(collection).where("userId", "==", uid);

	for await (const page of pagesOf(own("bookings"))) {
		for (const { id } of page.map(toRecord).filter(isLive))
			await moveIfStillDue(context, id, { by: "deletion", to: "cancelled", fields: ERASED_GUEST });
	}
	await changeAll(own("bookings"), (batch, ref) => batch.update(ref, ERASED_GUEST));
	await changeAll(own("favourites"), (batch, ref) => batch.delete(ref));
	await changeAll(managedBy(db, uid), (batch, ref) =>
		batch.update(ref, { managerIds: FieldValue.arrayRemove(uid) }),
	);
	await auth.deleteUser(uid).catch((error) => {
		if (error.code !== "auth/user-not-found") throw error;
	});
	await db.doc(`users/${uid}`).delete();
};
