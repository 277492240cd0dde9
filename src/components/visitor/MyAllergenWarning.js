import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { isHiddenBy } from "../../../functions/domain/allergens.js";
import { useAllergens } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { colors } from "../../utils/styles/theme";
import IconText from "../global/IconText";
import Notice from "../global/Notice";

/** Warns of a dish that the visitor's filter would hide, but which they have reached anyway. */
const MyAllergenWarning = ({ dish, inCard }) => {
	const { t } = useTranslation("menu");
	const format = useFormat();
	const present = useAllergens((state) => state.chosen).filter((code) => isHiddenBy(dish, [code]));
	if (present.length === 0) return null;
	const text = t("hasMyAllergens", { allergens: format.allergens(present) });
	if (inCard)
		return <IconText icon={CircleAlert} variant="tag" color={colors.accentText} text={text} />;
	return <Notice tone="alert" title={text} />;
};

export default MyAllergenWarning;
