import { FieldValue } from "firebase-admin/firestore";
import { pagesOf, writeEach } from "../server/pages.js";

const ERASED_CONTACT = {
	guestPhone: FieldValue.delete(),
	note: FieldValue.delete(),
	allergens: FieldValue.delete(),
	// A manager's message can name the guest or their allergy.
	managerNote: FieldValue.delete(),
};

export const ERASED_GUEST = {
	...ERASED_CONTACT,
	userId: FieldValue.delete(),
	guestName: FieldValue.delete(),
};

// A guest who booked by phone has no account to delete, so their name goes with their number.
const erasureOf = (doc) => (doc.get("byPhone") ? ERASED_GUEST : ERASED_CONTACT);

// Every booking is made with a phone number, and ordering by it leaves out those that have lost it.
export const eraseContacts = ({ db }, before) =>
	writeEach(
		db
			.collection("bookings")
			.where("slotTime", "<=", new Date(before))
			.orderBy("slotTime")
			.orderBy("guestPhone"),
		(batch, ref, doc) => batch.update(ref, erasureOf(doc)),
	);

/** Erases what is left on bookings that have lost their number, to which no sweep returns. */
export const finishErasures = async ({ db }) => {
	const isHalfErased = (doc) => {
		const has = (field) => doc.get(field) !== undefined;
		return !has("guestPhone") && Object.keys(erasureOf(doc)).some(has);
	};
	for await (const page of pagesOf(db.collection("bookings")))
		await Promise.all(page.filter(isHalfErased).map((doc) => doc.ref.update(erasureOf(doc))));
};
