import { useState } from "react";
import { LIMITS } from "../../functions/domain/limits.js";
import { HOUR } from "../../functions/domain/time.js";
import { useServices } from "../context/AppContext";
import { useMine } from "./useLive";

const PAST_PAGE = 10;
const LATEST_PAGE = "past/bookings";

// A booking counts as past once its meal is over.
const pastUntil = (clock) => clock.now() - LIMITS.completeHours * HOUR;

/** The guest's bookings whose time is not yet past, in any status, latest first. */
const useMyBookings = () => {
	const { bookings, clock } = useServices();
	return useMine(
		"bookings",
		(observer, uid) => bookings.watchMine(uid, pastUntil(clock), observer),
		{ save: true },
	);
};

const usePastPage = (name, { after, count = PAST_PAGE } = {}) => {
	const { bookings, clock } = useServices();
	return useMine(
		name,
		(observer, uid) => bookings.watchPast(uid, { until: pastUntil(clock), after, count }, observer),
		{ save: name === LATEST_PAGE },
	);
};

/**
 * The past bookings read so far, and the source of the last `page` of them. `more` is set while
 * another page can be asked for.
 */
export const usePastBookings = () => {
	const [earlierPages, setEarlierPages] = useState([]);
	const after = earlierPages.at(-1);
	const page = usePastPage(after ? `past/after/${after.id}` : LATEST_PAGE, { after });
	const bookings = [...earlierPages, ...(page.data ?? [])];
	const hasMore = page.data?.length === PAST_PAGE && !page.savedAt;
	return { bookings, page, more: hasMore ? () => setEarlierPages(bookings) : undefined };
};

/** The phone number of the latest booking. The past is read, for one, only while it is `wanted`. */
export const useLastPhone = (wanted) => {
	const upcoming = useMyBookings().data;
	const past = usePastPage(wanted && upcoming?.length === 0 && "past/last", { count: 1 }).data;
	return (past ?? upcoming)?.find(({ guestPhone }) => guestPhone)?.guestPhone;
};

const narrowed = (source, bookingId) => {
	const data = source.data?.find(({ id }) => id === bookingId);
	return data && { ...source, data };
};

/**
 * One booking. One that is past, or was made this instant, is followed apart; out of the server's
 * reach, the saved page of past ones may hold it.
 */
export const useMyBooking = (bookingId) => {
	const { bookings } = useServices();
	const listed = narrowed(useMyBookings(), bookingId);
	const apart = useMine(!listed && `booking/${bookingId}`, (observer, uid) =>
		bookings.watchOne(uid, bookingId, observer),
	);
	const hasFailed = !listed && apart.data === undefined && Boolean(apart.error);
	const saved = narrowed(usePastPage(hasFailed && LATEST_PAGE), bookingId);
	return listed ?? saved ?? apart;
};

export default useMyBookings;
