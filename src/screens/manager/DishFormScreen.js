import { useState } from "react";
import { useTranslation } from "react-i18next";
import { findById } from "../../../functions/domain/menu.js";
import WaitingScreen from "../../components/global/WaitingScreen";
import DishForm from "../../components/manager/DishForm";
import { useStaffMenu } from "../../hooks/useStaffData";

const DishFormScreen = ({ route: { params } }) => {
	const { t } = useTranslation("menuEditor");
	const source = useStaffMenu(params.restaurantId);
	const menu = source.data;
	const dishId = params.dishId || null;
	const [{ round, sectionId }, setNext] = useState({ round: 0, sectionId: params.sectionId });

	// Once open, the form outlives its dish, so that what was typed can be saved anew.
	const [opened, setOpened] = useState(false);
	if (!opened && menu && (!dishId || findById(menu.dishes, dishId))) setOpened(true);

	if (!menu || !opened)
		return (
			<WaitingScreen
				source={menu ? { data: null } : source}
				skeleton="form"
				missing={menu && t("reasons.dish-not-found")}
				title={dishId ? t("dish.edit") : t("dish.new")}
			/>
		);

	const onlySection = menu.sections.length === 1 ? menu.sections[0] : null;
	return (
		<DishForm
			key={round}
			menu={menu}
			dishId={dishId}
			sectionId={sectionId ?? onlySection?.id}
			onAnother={(lastUsed) => setNext({ round: round + 1, sectionId: lastUsed })}
		/>
	);
};

export default DishFormScreen;
