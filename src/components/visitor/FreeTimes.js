import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";

/** A restaurant's `offer` for a wished table: its nearest free times, or its next days with room. */
const FreeTimes = ({ restaurantId, table, offer }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const navigation = useNavigation();
	if (!offer)
		return (
			<ActivityIndicator aria-label={t("loading")} color={colors.primary} style={styles.waiting} />
		);

	const isFull = offer.times.length === 0;
	return (
		<View style={styles.offer}>
			{isFull && (
				<AppText variant="small">
					{offer.nextDays.length > 0 ? t("tables.fullTryThese") : t("tables.full")}
				</AppText>
			)}
			<View style={layout.row}>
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
	waiting: { minHeight: sizes.target + space.s },
	offer: { gap: 6, paddingHorizontal: space.s, paddingBottom: space.s },
	time: { flex: 1, paddingHorizontal: space.xs },
});

export default FreeTimes;
