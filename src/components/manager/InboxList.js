import Inbox from "lucide-react-native/icons/inbox";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import useInbox from "../../hooks/useInbox";
import { useRestaurantBooking } from "../../hooks/useRestaurantBookings";
import { groupsOf } from "../../utils/lists";
import CardList from "../global/CardList";
import EmptyState from "../global/EmptyState";
import Loadable from "../global/Loadable";
import DayHeading from "./DayHeading";
import InboxCard from "./InboxCard";
import InboxSkeleton from "./InboxSkeleton";
import LinkedBooking from "./LinkedBooking";
import NextPage from "./NextPage";

/** The bookings of a `view`, `{tab, date, search}`, by service day. */
const InboxList = ({ restaurant, view, linkedId, onPickDate, onTurnDown }) => {
	const { t } = useTranslation("manage");
	const { tab, date, search } = view;
	const inbox = useInbox(restaurant, view);
	const linked = useRestaurantBooking(restaurant, linkedId);
	const sections = useMemo(
		() =>
			groupsOf(inbox.data?.filter(({ id }) => id !== linkedId) ?? [], (each) => each.date).map(
				([key, data]) => ({ key, data }),
			),
		[inbox.data, linkedId],
	);

	// A list tells of its end only once, and `more` may not be there just then.
	const listKey = `${tab} ${date}`;
	const [end, setEnd] = useState({ listKey, length: 0 });
	if (end.listKey !== listKey) setEnd({ listKey, length: 0 });
	const { data: { length } = [], more } = inbox;
	useEffect(() => {
		if (length <= end.length) more?.();
	}, [length, end, more]);

	const continuesLinkedDay = ({ key }) => key === sections[0].key && key === linked.data?.date;

	const header = () => {
		if (linkedId)
			return (
				<LinkedBooking
					restaurant={restaurant}
					source={linked}
					onPickDate={onPickDate}
					onTurnDown={onTurnDown}
				/>
			);
		// An empty tab must not look like an empty day.
		const isBareDay = date && !search && sections.length === 0;
		return isBareDay ? <DayHeading withCovers restaurant={restaurant} date={date} /> : null;
	};

	const empty = search ? (
		<EmptyState
			icon={SearchX}
			tone="neutral"
			title={t("nothingFound", { text: search })}
			message={t("inbox.searchedDay")}
		/>
	) : (
		<EmptyState
			icon={Inbox}
			title={t(`inbox.empty.${tab}.title`)}
			message={t(date ? "inbox.emptyDay" : `inbox.empty.${tab}.message`)}
		/>
	);

	return (
		<Loadable source={inbox} skeleton={<InboxSkeleton padded />}>
			{() => (
				<CardList
					key={listKey}
					sections={sections}
					renderSectionHeader={({ section }) =>
						!continuesLinkedDay(section) && (
							<DayHeading
								restaurant={restaurant}
								date={section.key}
								withCovers={Boolean(date) || tab !== "past"}
								onPress={date ? undefined : () => onPickDate(section.key)}
							/>
						)
					}
					renderItem={({ item }) => (
						<InboxCard restaurant={restaurant} booking={item} onTurnDown={onTurnDown} />
					)}
					ListHeaderComponent={header()}
					ListEmptyComponent={linkedId ? null : empty}
					ListFooterComponent={more || inbox.isGrowing ? <NextPage source={inbox} /> : null}
					onEndReached={() => !search && setEnd({ listKey, length })}
				/>
			)}
		</Loadable>
	);
};

export default InboxList;
