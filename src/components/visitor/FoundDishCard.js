import { useNavigation } from "@react-navigation/native";
import Store from "lucide-react-native/icons/store";
import { useTranslation } from "react-i18next";
import { textIn } from "../../../functions/domain/text.js";
import { useCard } from "../../hooks/useGuide";
import useServiceDate from "../../hooks/useServiceDate";
import { dotted } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { colors } from "../../utils/styles/theme";
import IconText from "../global/IconText";
import DishCard from "./DishCard";

/** A dish from a search, in the menu's own card, with its restaurant. */
const FoundDishCard = ({ dish }) => {
	const { i18n } = useTranslation();
	const navigation = useNavigation();
	const card = useCard(dish.restaurantId);
	const today = useServiceDate(card);
	const { language } = i18n;
	return (
		<DishCard
			dish={{
				...dish,
				name: textIn(dish.name, language) || dish.originalName,
				stale: dish.staleIn?.includes(language),
			}}
			today={today}
			onPress={() =>
				navigation.navigate("Dish", { restaurantId: dish.restaurantId, dishId: dish.id })
			}
		>
			{card && (
				<IconText
					icon={Store}
					variant="tag"
					color={colors.primary}
					text={dotted(card.name, neighbourhoodLabel(card.neighbourhood))}
				/>
			)}
		</DishCard>
	);
};

export default FoundDishCard;
