import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import useFormat from "../../hooks/useFormat";
import Notice from "../global/Notice";

const HiddenDishesNotice = ({ count, allergens, ...props }) => {
	const { t } = useTranslation("menu");
	const names = useFormat().allergens(allergens);
	if (count === 0)
		return (
			<Notice tone="neutral" message={t("filter.noneHidden", { allergens: names })} {...props} />
		);
	return (
		<Notice
			tone="warning"
			icon={EyeOff}
			title={t("filter.hidden", { count, allergens: names })}
			{...props}
		/>
	);
};

export default HiddenDishesNotice;
