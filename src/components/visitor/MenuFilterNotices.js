import { useTranslation } from "react-i18next";
import useFormat from "../../hooks/useFormat";
import Notice from "../global/Notice";
import HiddenDishesNotice from "./HiddenDishesNotice";

/** What a `useMenuFilter` hides of the dishes, if there are any, and what it lets through for now. */
const MenuFilterNotices = ({
	filter: { active, lifted, clear, restore },
	hiddenCount,
	hasDishes,
}) => {
	const { t } = useTranslation("menu");
	const format = useFormat();
	return (
		<>
			{active.length > 0 && hasDishes && (
				<HiddenDishesNotice
					count={hiddenCount}
					allergens={active}
					action={{ label: t("filter.clear"), onPress: clear }}
				/>
			)}
			{lifted.length > 0 && (
				<Notice
					tone="alert"
					title={t("filter.showing", { allergens: format.allergens(lifted) })}
					action={{ label: t("filter.restore"), onPress: restore }}
				/>
			)}
		</>
	);
};

export default MenuFilterNotices;
