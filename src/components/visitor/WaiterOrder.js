import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { isByWeight } from "../../hooks/usePicked";
import useTextScale from "../../hooks/useTextScale";
import phrases from "../../utils/data/waiterPhrases.json";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import IconText from "../global/IconText";
import RowGroup from "../global/RowGroup";
import Section from "../global/Section";
import MyAllergenWarning from "./MyAllergenWarning";
import QuantityStepper from "./QuantityStepper";

const centsOf = (line) => (isByWeight(line) ? 0 : line.priceCents * line.quantity);

const forWaiter = ({ dish, portion, quantity }) =>
	`${quantity} × ${dish.originalName}${portion ? ` (${phrases.es.portions[portion]})` : ""}`;

/** The ticked dishes by their original names, with quantities and the total. */
const WaiterOrder = ({ lines, today, onChange }) => {
	const { t, i18n } = useTranslation("menu");
	const format = useFormat();
	const { isLarge } = useTextScale();
	const translated = (text) => i18n.language !== "es" && text;
	return (
		<Section variant="title" title={phrases.es.order} hint={translated(t("waiter.order"))}>
			<RowGroup>
				{lines.map((line) => (
					<View key={line.id} style={styles.line}>
						<AppText variant="display" style={styles.name}>
							{forWaiter(line)}
						</AppText>
						<View style={isLarge ? layout.stack : layout.row}>
							<View style={!isLarge && layout.fill}>
								<AppText color={colors.muted}>
									{dotted(line.dish.name, line.portion && t(`portions.${line.portion}`))}
								</AppText>
								<AppText variant="strong">
									{isByWeight(line)
										? `${format.price(line.priceCents)} ${t("priceUnits.kilo")}`
										: format.price(centsOf(line))}
								</AppText>
							</View>
							<QuantityStepper line={line} onChange={onChange} />
						</View>
						{line.dish.soldOutOn === today && (
							<IconText icon={Ban} variant="label" color={colors.accentText} text={t("soldOut")} />
						)}
						<MyAllergenWarning dish={line.dish} />
					</View>
				))}
				<View style={styles.line}>
					<Section
						variant="title"
						title={phrases.es.total}
						hint={
							lines.some(isByWeight)
								? t("waiter.totalWithoutWeighed")
								: t("waiter.total") !== phrases.es.total && t("waiter.total")
						}
						aside={
							<AppText variant="display" color={colors.primary}>
								{format.price(lines.reduce((sum, line) => sum + centsOf(line), 0))}
							</AppText>
						}
					/>
				</View>
			</RowGroup>
		</Section>
	);
};

const styles = StyleSheet.create({
	line: { gap: space.xs, padding: 14 },
	name: { fontSize: 23, lineHeight: 30 },
});

export default WaiterOrder;
