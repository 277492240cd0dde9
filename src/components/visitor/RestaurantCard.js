import MapPin from "lucide-react-native/icons/map-pin";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useFormat from "../../hooks/useFormat";
import { dotted, priceSigns } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { useNavigation } from "@react-navigation/native";
import AppText from "../global/AppText";
import IconText from "../global/IconText";
import OrderablePill from "./OrderablePill";
import PhotoRowCard from "./PhotoRowCard";

const RestaurantCard = ({ card, metres = null, footer }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const navigation = useNavigation();
	return (
		<PhotoRowCard
			photoUrl={card.photoUrl}
			title={card.name}
			price={priceSigns(card.priceLevel)}
			priceLabel={t("priceLevel", { level: card.priceLevel })}
			footer={footer}
			onPress={() => navigation.navigate("Restaurant", { restaurantId: card.id })}
		>
			<View>
				<AppText variant="small">{format.cuisines(card.cuisines)}</AppText>
				<IconText
					icon={MapPin}
					text={dotted(
						neighbourhoodLabel(card.neighbourhood),
						metres !== null && format.distance(metres),
					)}
				/>
			</View>
			<OrderablePill masks={card.allergenMasks} />
		</PhotoRowCard>
	);
};

export default memo(RestaurantCard);
