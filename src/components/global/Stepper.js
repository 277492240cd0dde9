import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { tones } from "../../utils/styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";

const Stepper = ({ label, value, min, max, onChange }) => {
	const { t } = useTranslation();
	return (
		<View role="group" aria-label={label} style={layout.row}>
			<IconButton
				icon={Minus}
				label={t("decrease", { label })}
				{...tones.info}
				disabled={value <= min}
				onPress={() => onChange(value - 1)}
			/>
			<AppText variant="title" aria-live="polite" center style={styles.value}>
				{value}
			</AppText>
			<IconButton
				icon={Plus}
				label={t("increase", { label })}
				{...tones.info}
				disabled={value >= max}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	);
};

const styles = StyleSheet.create({
	value: { minWidth: 28 },
});

export default Stepper;
