import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Card from "../global/Card";

const ImportedTranslationCard = ({ translation: { source, target, before } }) => {
	const { t } = useTranslation("sheets");
	return (
		<Card>
			<View accessible style={styles.texts}>
				<AppText variant="small">{source}</AppText>
				<AppText variant="strong">{target}</AppText>
				{Boolean(before) && before !== target && (
					<AppText variant="small">{t("was", { value: before })}</AppText>
				)}
			</View>
		</Card>
	);
};

const styles = StyleSheet.create({
	texts: { gap: space.xs },
});

export default ImportedTranslationCard;
