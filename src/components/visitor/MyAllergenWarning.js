import { useTranslation } from "react-i18next";
import { isHiddenBy } from "../../../functions/domain/allergens.js";
import { useAllergens } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import Notice from "../global/Notice";

/** Warns of a dish that the visitor's filter would hide, but which they have reached anyway. */
const MyAllergenWarning = ({ dish }) => {
	const { t } = useTranslation("menu");
	const format = useFormat();
	const present = useAllergens((state) => state.chosen).filter((code) => isHiddenBy(dish, [code]));
	return (
		present.length > 0 && (
			<Notice tone="alert" title={t("hasMyAllergens", { allergens: format.allergens(present) })} />
		)
	);
};

export default MyAllergenWarning;
