import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useDayCovers from "../../hooks/useDayCovers";
import useErrorText from "../../hooks/useErrorText";
import useFormat from "../../hooks/useFormat";
import useRetryAction from "../../hooks/useRetryAction";
import useTextScale from "../../hooks/useTextScale";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Bone from "../global/Bone";
import Notice from "../global/Notice";
import Progress from "../global/Progress";
import Skeleton from "../global/Skeleton";
import Touchable from "../global/Touchable";

const NARROWEST_MEAL = 130;

/** How full today is, in all and by meal. */
const CoversCard = ({ restaurant, date, onPress }) => {
	const { t } = useTranslation("manage");
	const { scale } = useTextScale();
	const format = useFormat();
	const errorText = useErrorText();
	const retryAction = useRetryAction();
	const { data: day, error, retry } = useDayCovers(restaurant, date, { byMeal: true });

	if (!day && error)
		return (
			<Notice
				tone="neutral"
				title={t("covers.today")}
				message={errorText(error)}
				action={retryAction({ error, retry })}
			/>
		);
	if (!day)
		return (
			<Skeleton>
				<Bone height={132} radius={sizes.radius} />
			</Skeleton>
		);

	return (
		<Touchable onPress={onPress} style={styles.card}>
			<AppText variant="eyebrow" color={colors.onPrimaryMuted}>
				{t("covers.today")}
			</AppText>
			<View style={styles.line}>
				<AppText variant="giant" color={colors.onPrimary}>
					{format.number(day.booked)}
				</AppText>
				<AppText color={colors.onPrimary} style={styles.wide}>
					{day.covers > 0
						? t("covers.ofTotal", { total: format.number(day.covers) })
						: t("covers.noneOffered")}
				</AppText>
				{day.parties > 0 && (
					<AppText color={colors.onPrimary}>{t("covers.bookings", { count: day.parties })}</AppText>
				)}
			</View>
			<View style={[layout.wrap, styles.meals]}>
				{day.meals.map(({ meal, booked, covers }) => (
					<View key={meal} style={[styles.meal, { flexBasis: NARROWEST_MEAL * scale }]}>
						<View style={styles.line}>
							<AppText variant="label" color={colors.onPrimary} style={styles.wide}>
								{t(`meals.${meal}`)}
							</AppText>
							<AppText variant="small" color={colors.onPrimary}>
								{covers > 0
									? t("covers.part", {
											booked: format.number(booked),
											total: format.number(covers),
										})
									: format.number(booked)}
							</AppText>
						</View>
						<Progress inverse done={booked} total={covers} />
					</View>
				))}
			</View>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	card: {
		padding: space.l,
		gap: space.xs,
		borderRadius: sizes.radius,
		backgroundColor: colors.primary,
	},
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.s },
	wide: { flexGrow: 1, flexShrink: 1 },
	meals: { alignItems: "flex-end", columnGap: space.l },
	meal: { flexGrow: 1, gap: 6 },
});

export default CoversCard;
