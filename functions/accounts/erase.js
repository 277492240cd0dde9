import { FieldValue } from "firebase-admin/firestore";
import { ERASED_GUEST } from "../bookings/eraseContacts.js";
import { moveIfStillDue } from "../bookings/moveBooking.js";
import { isLive } from "../domain/bookingStatus.js";
import { toRecord } from "../domain/records.js";
import { pagesOf, writeEach } from "../server/pages.js";
import { unlessAccountGone } from "./lookUp.js";
import { managedBy } from "./roles.js";

/**
 * Erases an account whose profile is marked `deleting`. Every step can be repeated, and the
 * profile goes last, so the mark stays for as long as anything is left to do.
 */
export const eraseAccount = async (context, uid) => {
	const { db, auth } = context;
	const own = (collection) => db.collection(collection).where("userId", "==", uid);

	for await (const page of pagesOf(own("bookings"))) {
		for (const { id } of page.map(toRecord).filter(isLive))
			await moveIfStillDue(context, id, {
				by: "deletion",
				to: "cancelled",
				fieldsOf: () => ERASED_GUEST,
			});
	}
	await writeEach(own("bookings"), (batch, ref) => batch.update(ref, ERASED_GUEST));
	await writeEach(own("favourites"), (batch, ref) => batch.delete(ref));
	await writeEach(managedBy(db, uid), (batch, ref) =>
		batch.update(ref, { managerIds: FieldValue.arrayRemove(uid) }),
	);
	await auth.deleteUser(uid).catch(unlessAccountGone);
	await db.doc(`users/${uid}`).delete();
};
