import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Icon from "../global/Icon";
import Progress from "../global/Progress";

/** A choice of `languages`, each `{language, done, total, hasDrafts}`. */
const LanguageProgress = ({ languages, value, onChange }) => {
	const { t } = useTranslation("editorial");
	const { scale } = useTextScale();
	return (
		<View role="radiogroup" aria-label={t("language")} style={styles.grid}>
			{languages.map(({ language, done, total, hasDrafts }) => {
				const [name, chosen] = [t(`languages.${language}`), language === value];
				return (
					<Card
						key={language}
						role="radio"
						aria-checked={chosen}
						aria-label={dotted(
							t("queue.progress", { language: name, done, total }),
							hasDrafts && t("queue.hasDrafts"),
						)}
						onPress={() => onChange(language)}
						style={[styles.tile, scale > 1 && styles.wideTile, chosen && styles.chosen]}
					>
						<AppText variant="tag">{name}</AppText>
						<View style={styles.figures}>
							{hasDrafts && <Icon of={Pencil} size={14} color={colors.accentText} />}
							<View style={layout.fill}>
								<Progress done={done} total={total} />
							</View>
							<AppText
								variant="small"
								color={chosen ? colors.primary : colors.muted}
								style={styles.count}
							>{`${done}/${total}`}</AppText>
						</View>
					</Card>
				);
			})}
		</View>
	);
};

const styles = StyleSheet.create({
	grid: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.s,
		paddingHorizontal: sizes.gutter,
		paddingVertical: space.m,
		backgroundColor: colors.card,
		borderBottomWidth: 1,
		borderBottomColor: colors.border,
	},
	tile: { flexBasis: "30%", flexGrow: 1, padding: space.s, gap: 2 },
	wideTile: { flexBasis: "40%" },
	chosen: {
		backgroundColor: colors.tint,
		borderColor: colors.primary,
		boxShadow: `0 0 0 1px ${colors.primary}`,
	},
	figures: { flexDirection: "row", alignItems: "center", gap: 6 },
	count: { fontSize: 12 },
});

export default LanguageProgress;
