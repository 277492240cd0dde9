import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useErrorText from "../../hooks/useErrorText";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import AppText from "./AppText";
import Card from "./Card";
import Pill from "./Pill";

/** A row of a file that cannot be imported: where it is, what it holds and what to do. */
const ImportProblemCard = ({ problem }) => {
	const { t } = useTranslation("sheets");
	const errorText = useErrorText();
	const { row, sheet, dishName, source, column, value, now, reason } = problem;
	const subject = dishName || source;
	return (
		<Card style={layout.stack}>
			<View style={layout.wrap}>
				<Pill tone="alert" label={row ? dotted(sheet, t("row", { row })) : t("wholeMenu")} />
				{Boolean(subject) && (
					<AppText variant="strong" style={layout.shrink}>
						{subject}
					</AppText>
				)}
			</View>
			{Boolean(value) && <AppText>{dotted(column, t("quoted", { value }))}</AppText>}
			<AppText variant="small" color={colors.accentText}>
				{errorText({ reason, details: problem })}
			</AppText>
			{Boolean(now) && <AppText variant="small">{t("spanishNow", { now })}</AppText>}
		</Card>
	);
};

export default ImportProblemCard;
