import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";
import SearchField from "../global/SearchField";
import Segmented from "../global/Segmented";

/** Turns from the queue, where `text` is null, to searching finished translations to correct one. */
const ReviewSwitch = ({ text, onChange }) => {
	const { t } = useTranslation("editorial");
	const options = [
		{ value: false, label: t("queue.open") },
		{ value: true, label: t("queue.finished") },
	];
	return (
		<View style={[layout.gutter, layout.stack, styles.spaced]}>
			<Segmented
				label={t("queue.title")}
				options={options}
				value={text !== null}
				onChange={(reviewing) => onChange(reviewing ? "" : null)}
			/>
			{text !== null && (
				<SearchField label={t("menu:searchHint")} value={text} onChangeText={onChange} />
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	spaced: { paddingTop: space.m },
});

export default ReviewSwitch;
