import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { dishesIn, findById } from "../../../functions/domain/menu.js";
import { useConfirm } from "../../context/AppContext";
import CardList from "../global/CardList";
import EmptyState from "../global/EmptyState";
import DishOptionsModal from "./DishOptionsModal";
import MenuSectionHeading from "./MenuSectionHeading";
import SectionModal from "./SectionModal";
import StaffDishCard from "./StaffDishCard";

/** The rows of a `useMenuView`, with the sheets that they open. */
const MenuEditorList = ({ menu, view, today, edit, onAddDish }) => {
	const { t } = useTranslation("menuEditor");
	const navigation = useNavigation();
	const confirm = useConfirm();
	const restaurantId = menu.restaurant.id;
	const [dishId, setDishId] = useState(null);
	const [sectionId, setSectionId] = useState(null);
	const dish = findById(menu.dishes, dishId);
	const section = findById(menu.sections, sectionId);

	const openDish = useCallback(
		(id) => navigation.navigate("DishForm", { restaurantId, dishId: id }),
		[navigation, restaurantId],
	);

	const deleteSection = async () => {
		setSectionId(null);
		const count = dishesIn(menu, sectionId).length;
		const agreed = await confirm({
			title: t("deleteTitle", { name: section.title.es }),
			message: count > 0 ? t("section.deleteDishes", { count }) : t("section.deleteEmpty"),
			action: t("delete"),
			destructive: true,
		});
		if (agreed) edit("deleteSection", { sectionId });
	};

	const renderItem = ({ item }) =>
		item.dish ? (
			<StaffDishCard
				dish={item.dish}
				today={today}
				isPublished={view.isPublished}
				onOpen={openDish}
				onOptions={setDishId}
			/>
		) : (
			<MenuSectionHeading
				name={item.section.title.es}
				count={item.count}
				onEdit={() => setSectionId(item.section.id)}
				onAddDish={() => onAddDish(item.section.id)}
			/>
		);

	return (
		<>
			<CardList
				key={view.tab}
				data={view.rows}
				renderItem={renderItem}
				ListEmptyComponent={
					<EmptyState
						icon={SearchX}
						tone="neutral"
						title={t("nothingFound", { text: view.text })}
					/>
				}
			/>
			{dish && (
				<DishOptionsModal
					menu={menu}
					dish={dish}
					today={today}
					edit={edit}
					onClose={() => setDishId(null)}
				/>
			)}
			{section && (
				<SectionModal
					restaurantId={restaurantId}
					section={section}
					onDelete={deleteSection}
					onClose={() => setSectionId(null)}
				/>
			)}
		</>
	);
};

export default MenuEditorList;
