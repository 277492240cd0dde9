import { useTranslation } from "react-i18next";
import useFormat from "../../hooks/useFormat";
import { capitalised, dotted } from "../../utils/formats";
import { colors } from "../../utils/styles/theme";
import AppText from "../global/AppText";

/** What a dish's price is for, where that is not simply the dish, and its second portion. */
const PriceDetails = ({ dish: { priceUnit, minPersons, portion }, variant = "tag" }) => {
	const { t } = useTranslation();
	const format = useFormat();
	const text = dotted(
		priceUnit !== "dish" && t(`priceUnits.${priceUnit}`),
		minPersons > 1 && t("minPersons", { count: minPersons }),
		portion && `${t(`portions.${portion.kind}`)} ${format.price(portion.priceCents)}`,
	);
	if (!text) return null;
	return (
		<AppText variant={variant} color={colors.primary}>
			{capitalised(text)}
		</AppText>
	);
};

export default PriceDetails;
