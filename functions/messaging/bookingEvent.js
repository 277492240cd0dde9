const toGuest = (name) => ({ name, audience: "guest" });
const toManagers = (name) => ({ name, audience: "managers" });

const statusEvent = ({ status, changedBy }) => {
	if (status === "pending") return toManagers("changed");
	if (status === "declined" && changedBy === "server") return toGuest("unanswered");
	if (status !== "cancelled") return toGuest(status);
	if (changedBy === "manager") return toGuest("cancelled_by_manager");
	return toManagers(changedBy === "deletion" ? "cancelled_by_deletion" : "cancelled_by_guest");
};

/** What a write to a booking means and who should hear of it, or null where nobody should. */
export const bookingEvent = (before, after) => {
	if (!after) return null;
	if (!before) return after.status === "pending" ? toManagers("requested") : null;
	if (after.rebookedAt !== before.rebookedAt) return toManagers("changed");
	if (after.status !== before.status) return statusEvent(after);
	return after.remindedAt && !before.remindedAt ? toGuest("reminder") : null;
};
