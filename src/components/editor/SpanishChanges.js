import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import AppButton from "../global/AppButton";
import AppText from "../global/AppText";
import Notice from "../global/Notice";
import SpanishText from "./SpanishText";

/** Stands in for Save while the Spanish on a card is no longer the stored one. */
const SpanishChanges = ({ changes, onTake }) => {
	const { t } = useTranslation("editorial");
	return (
		<View style={layout.stack}>
			<Notice
				tone="warning"
				icon={RefreshCw}
				title={t("queue.changedTitle")}
				message={t("queue.changedMessage")}
			/>
			{changes.map(({ field, ...texts }, index) => (
				<View key={index} style={layout.stack}>
					<AppText variant="tag" color={colors.muted}>
						{t(`queue.fields.${field}`)}
					</AppText>
					<SpanishText {...texts} />
				</View>
			))}
			<AppButton compact variant="tonal" label={t("queue.takeChanges")} onPress={onTake} />
		</View>
	);
};

export default SpanishChanges;
