import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { gapsOf } from "../../../functions/domain/completeness.js";
import { findById } from "../../../functions/domain/menu.js";
import useErrorText from "../../hooks/useErrorText";
import { colors } from "../../utils/styles/theme";
import { gotNoAnswer } from "../../utils/waits";
import AppText from "../global/AppText";
import Card from "../global/Card";
import IconText from "../global/IconText";
import Notice from "../global/Notice";
import FailingDishCard from "./FailingDishCard";

/** Why the server refused to publish, until that is mended. */
const PublishRefusal = ({ menu, refusal }) => {
	const { t } = useTranslation("editorial");
	const errorText = useErrorText();
	const { dishId, gap } = refusal.details ?? {};
	const dish = findById(menu.dishes, dishId);
	const isMended = dishId
		? !dish || !gapsOf(dish).includes(gap)
		: refusal.reason === "menu-empty" && menu.dishes.length > 0;
	if (isMended) return null;
	if (gotNoAnswer(refusal)) return <Notice tone="alert" message={errorText(refusal)} />;

	return (
		<Card role="alert" aria-live="polite" style={styles.card}>
			<IconText
				icon={CircleAlert}
				iconSize={22}
				variant="title"
				color={colors.accentText}
				text={t("publish.refused")}
			/>
			<AppText>{errorText(refusal)}</AppText>
			{dish && <FailingDishCard menu={menu} dish={dish} gaps={[gap]} variant="primary" />}
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { backgroundColor: colors.accentTint, gap: 10 },
});

export default PublishRefusal;
