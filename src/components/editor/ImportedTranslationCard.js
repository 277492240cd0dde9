import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../global/AppText";
import Card from "../global/Card";

const ImportedTranslationCard = ({ translation: { source, target, before } }) => {
	const { t } = useTranslation("sheets");
	return (
		<Card>
			<View accessible>
				<AppText variant="small">{source}</AppText>
				<AppText variant="strong">{target}</AppText>
				{Boolean(before) && before !== target && (
					<AppText variant="small">{t("was", { value: before })}</AppText>
				)}
			</View>
		</Card>
	);
};

export default ImportedTranslationCard;
