import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import Loadable from "../global/Loadable";
import Notice from "../global/Notice";
import DayHeading from "./DayHeading";
import InboxCard from "./InboxCard";
import InboxSkeleton from "./InboxSkeleton";

/** The booking that a notification led to. It stands above the list, however far down it belongs. */
const LinkedBooking = ({ restaurant, source, onPickDate, onTurnDown }) => {
	const { t } = useTranslation("manage");
	if (source.data === null) return <Notice tone="neutral" message={t("inbox.linkedMissing")} />;
	return (
		<Loadable source={source} skeleton={<InboxSkeleton count={1} />}>
			{(booking) => (
				<View style={layout.stack}>
					<DayHeading
						withCovers
						restaurant={restaurant}
						date={booking.date}
						onPress={() => onPickDate(booking.date)}
					/>
					<InboxCard
						restaurant={restaurant}
						booking={booking}
						onTurnDown={onTurnDown}
						style={styles.marked}
					/>
				</View>
			)}
		</Loadable>
	);
};

const styles = StyleSheet.create({
	marked: { borderWidth: 2, borderColor: colors.primary },
});

export default LinkedBooking;
