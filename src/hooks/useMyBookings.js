import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { LIMITS } from "../../functions/domain/limits.js";
import { HOUR } from "../../functions/domain/time.js";
import { useServices, useUserId } from "../context/AppContext";
import { useMine } from "./useLive";

const PAST_PAGE = 10;
const LATEST_PAGE = "past/bookings";

// A booking counts as past once its meal is over.
const pastUntil = (clock) => clock.now() - LIMITS.completeHours * HOUR;

/** The guest's bookings whose time is not yet past, in any status, latest first. */
const useMyBookings = () => {
	const { bookings, clock, persisted } = useServices();
	const uid = useUserId();
	return useMine("bookings", (observer) => bookings.watchMine(uid, pastUntil(clock), observer), {
		save: (upcoming) => persisted.bookings.saveUpcoming(uid, upcoming, pastUntil(clock)),
	});
};

const usePastPage = (name, { after, count = PAST_PAGE } = {}) => {
	const { bookings, clock, persisted } = useServices();
	const uid = useUserId();
	return useMine(
		name,
		(observer) => bookings.watchPast(uid, { until: pastUntil(clock), after, count }, observer),
		{ save: name === LATEST_PAGE && ((page) => persisted.bookings.savePast(uid, page)) },
	);
};

/** The phone's whole copy of the past, `{data, savedAt}`, while it is `wanted`. */
const useSavedPast = (wanted) => {
	const { persisted } = useServices();
	const uid = useUserId();
	const { data: copy } = useQuery({
		queryKey: ["savedPast", uid],
		queryFn: () => persisted.bookings.readPast(uid),
		enabled: wanted,
	});
	return wanted && copy ? { data: copy.data, savedAt: copy.savedAt } : { data: [] };
};

/**
 * The past bookings read so far, and the source of the last `page` of them. `more` is set while
 * another page can be asked for.
 */
export const usePastBookings = () => {
	const [earlierPages, setEarlierPages] = useState([]);
	const after = earlierPages.at(-1);
	const page = usePastPage(after ? `past/after/${after.id}` : LATEST_PAGE, { after });
	const saved = useSavedPast(Boolean(page.error));
	const read = [...earlierPages, ...(page.data ?? [])];
	const hasMore = page.data?.length === PAST_PAGE && !page.savedAt;
	return {
		bookings: [...saved.data, ...read],
		page,
		more: hasMore ? () => setEarlierPages(read) : undefined,
	};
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
 * reach, the saved copy of past ones may hold it.
 */
export const useMyBooking = (bookingId) => {
	const { bookings } = useServices();
	const listed = narrowed(useMyBookings(), bookingId);
	const apart = useMine(!listed && `booking/${bookingId}`, (observer, uid) =>
		bookings.watchOne(uid, bookingId, observer),
	);
	const hasFailed = !listed && apart.data === undefined && Boolean(apart.error);
	const saved = narrowed({ ...apart, ...useSavedPast(hasFailed) }, bookingId);
	return listed ?? saved ?? apart;
};

export default useMyBookings;
