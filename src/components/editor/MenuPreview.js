import BookOpen from "lucide-react-native/icons/book-open";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { hasAllergenDeclaration, isShown } from "../../../functions/domain/completeness.js";
import { findById } from "../../../functions/domain/menu.js";
import { menuIn } from "../../../functions/domain/publishedMenu.js";
import { dishesOf } from "../../hooks/useMenu";
import useServiceDate from "../../hooks/useServiceDate";
import { colors } from "../../utils/styles/theme";
import EmptyState from "../global/EmptyState";
import IconText from "../global/IconText";
import DishCard from "../visitor/DishCard";
import DishDetails from "../visitor/DishDetails";
import MenuList from "../visitor/MenuList";
import PreviewModal from "./PreviewModal";

const sectionsOf = (menu, language) =>
	menuIn(menu, language, () => true).map((section) => ({
		...section,
		dishes: section.dishes.map((dish) => {
			const stored = findById(menu.dishes, dish.id);
			return { ...dish, undeclared: !hasAllergenDeclaration(stored), hidden: !isShown(stored) };
		}),
	}));

/** A menu as visitors would read it, and with it the dishes that they would not, marked `hiddenLabel`. */
const MenuPreview = ({ menu, hiddenLabel }) => {
	const { t, i18n } = useTranslation("menu");
	const today = useServiceDate(menu.restaurant);
	const [openId, setOpenId] = useState(null);
	const sections = useMemo(() => sectionsOf(menu, i18n.language), [menu, i18n.language]);
	const opened = findById(dishesOf({ sections }), openId);

	const renderDish = useCallback(
		(dish) => (
			<DishCard dish={dish} today={today} onPress={() => setOpenId(dish.id)}>
				{dish.hidden && (
					<IconText icon={EyeOff} variant="tag" color={colors.accentText} text={hiddenLabel} />
				)}
			</DishCard>
		),
		[today, hiddenLabel],
	);

	return (
		<>
			<MenuList
				sections={sections}
				renderDish={renderDish}
				empty={<EmptyState icon={BookOpen} title={t("empty")} />}
			/>
			{opened && (
				<PreviewModal
					title={menu.restaurant.name}
					photoUrl={opened.photoUrl}
					onClose={() => setOpenId(null)}
				>
					<DishDetails dish={opened} today={today} />
				</PreviewModal>
			)}
		</>
	);
};

export default MenuPreview;
