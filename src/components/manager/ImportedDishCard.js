import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hasAllergenDeclaration } from "../../../functions/domain/completeness.js";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AllergenPills from "../global/AllergenPills";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Notice from "../global/Notice";
import PriceDetails from "../visitor/PriceDetails";

// Ticking "no listed allergens" reads as a change to the allergens.
const shownChanges = (changes) => [
	...new Set(changes.map((field) => (field === "noListedAllergens" ? "allergens" : field))),
];

/** A dish as an import would leave it, with each field that would change. */
const ImportedDishCard = ({ dish }) => {
	const { t } = useTranslation("sheets");
	const format = useFormat();

	const wordings = {
		priceCents: ({ priceCents }) => format.price(priceCents),
		priceUnit: ({ priceUnit }) => t(`priceUnits.${priceUnit}`),
		portion: ({ portion }) =>
			portion && dotted(t(`portions.${portion.kind}`), format.price(portion.priceCents)),
		ingredients: ({ ingredients }) => ingredients.join(", "),
		allergens: ({ allergens, noListedAllergens }) =>
			format.allergens(allergens) ||
			t(noListedAllergens ? "noListedAllergens" : "allergensNotDeclared"),
		traces: ({ traces }) => format.allergens(traces),
	};
	const valueOf = (field, fields) => (wordings[field]?.(fields) ?? fields[field]) || "—";

	const removal = (field) =>
		dish[field].length > 0 && (
			<Notice
				tone="alert"
				icon={TriangleAlert}
				title={t(`menu.${field}`, { allergens: format.allergens(dish[field]) })}
			/>
		);

	return (
		<Card style={layout.stack}>
			<View style={styles.top}>
				<View style={layout.fill}>
					<AppText variant="strong">{dish.originalName}</AppText>
					<AppText variant="small">{dotted(dish.section, t("row", { row: dish.row }))}</AppText>
					<PriceDetails dish={dish} />
				</View>
				<AppText variant="strong" color={colors.primary}>
					{format.price(dish.priceCents)}
				</AppText>
			</View>
			{removal("removedAllergens")}
			{removal("removedTraces")}
			{dish.status === "added" && Boolean(dish.description) && (
				<AppText numberOfLines={3}>{dish.description}</AppText>
			)}
			{dish.status === "added" && dish.ingredients.length > 0 && (
				<AppText variant="small">{dotted(...dish.ingredients)}</AppText>
			)}
			<AllergenPills
				allergens={dish.allergens}
				traces={dish.traces}
				declared={hasAllergenDeclaration(dish)}
			/>
			{shownChanges(dish.changes).map((field) => (
				<View key={field} accessible style={styles.change}>
					<AppText variant="tag" color={colors.primary}>
						{t(`fields.${field}`)}
					</AppText>
					<AppText>{valueOf(field, dish)}</AppText>
					<AppText variant="small">
						{t("was", { value: valueOf(field, { ...dish, ...dish.before }) })}
					</AppText>
				</View>
			))}
		</Card>
	);
};

const styles = StyleSheet.create({
	top: { flexDirection: "row", gap: space.m },
	change: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.border },
});

export default ImportedDishCard;
