import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { capitalised, WEEK } from "../../utils/formats";
import { toggled } from "../../utils/lists";
import layout from "../../utils/styles/layout";
import Chip from "../global/Chip";

/** Chooses any of the weekdays `besides` one. */
const OtherWeekdays = ({ label, besides, value, onChange }) => {
	const { t } = useTranslation("manage");
	const format = useFormat();
	const others = WEEK.filter((weekday) => weekday !== besides);
	const hasAll = value.length === others.length;
	return (
		<View role="group" aria-label={label} style={layout.wrap}>
			<Chip
				label={t("week.everyDay")}
				selected={hasAll}
				onPress={() => onChange(hasAll ? [] : others)}
			/>
			{others.map((weekday) => (
				<Chip
					key={weekday}
					label={capitalised(format.weekday(weekday))}
					selected={value.includes(weekday)}
					onPress={() => onChange(toggled(value, weekday))}
				/>
			))}
		</View>
	);
};

export default OtherWeekdays;
