import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Skeleton from "../global/Skeleton";

/** A restaurant's `offer` for a wished table: its nearest free times, or its next days with room. */
const FreeTimes = ({ restaurantId, table, offer }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const navigation = useNavigation();
	if (!offer) return <Skeleton shape="chips" count={3} style={styles.offer} />;

	const isFull = offer.times.length === 0;
	return (
		<View style={styles.offer}>
			{isFull && (
				<AppText variant="small">
					{offer.nextDays.length > 0 ? t("tables.fullTryThese") : t("tables.full")}
				</AppText>
			)}
			<View style={layout.wrap}>
				{(isFull ? offer.nextDays : offer.times).map(({ date = table.date, time }) => (
					<AppButton
						key={date + time}
						compact
						variant={!isFull && time === table.time ? "primary" : "tonal"}
						label={isFull ? format.date(date) : time}
						aria-label={t("tables.book", { date: format.date(date), time })}
						onPress={() =>
							navigation.navigate("Booking", {
								restaurantId,
								date,
								time,
								partySize: String(table.partySize),
							})
						}
						style={styles.time}
					/>
				))}
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	offer: { gap: 6, paddingHorizontal: space.s, paddingBottom: space.s },
	time: { flexGrow: 1, paddingHorizontal: space.xs },
});

export default FreeTimes;
