import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { addDays } from "../../../functions/domain/time.js";
import useFormat from "../../hooks/useFormat";
import useServiceDate from "../../hooks/useServiceDate";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Icon from "../global/Icon";
import Touchable from "../global/Touchable";
import DayCovers from "./DayCovers";

/** A service day above its bookings. */
const DayHeading = ({ restaurant, date, withCovers, onPress }) => {
	const { t } = useTranslation();
	const format = useFormat();
	const today = useServiceDate(restaurant);
	const near = { [today]: t("today"), [addDays(today, 1)]: t("tomorrow") }[date];
	const isEarlierYear = date.slice(0, 4) < today.slice(0, 4);
	const Frame = onPress ? Touchable : View;
	return (
		<Frame onPress={onPress} style={[layout.row, styles.heading]}>
			<View style={[layout.tightWrap, styles.texts]}>
				<AppText role="heading" variant="eyebrow">
					{dotted(near, format.date(date, isEarlierYear ? "dated" : "short"))}
				</AppText>
				{withCovers && <DayCovers restaurant={restaurant} date={date} />}
			</View>
			{onPress && <Icon of={ChevronRight} size={16} color={colors.muted} />}
		</Frame>
	);
};

const styles = StyleSheet.create({
	heading: {
		minHeight: sizes.target,
		marginBottom: -space.s,
		paddingVertical: space.s,
		gap: space.xs,
	},
	texts: { flex: 1, justifyContent: "space-between", rowGap: 0 },
});

export default DayHeading;
