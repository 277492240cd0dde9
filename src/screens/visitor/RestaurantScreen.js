import BookOpen from "lucide-react-native/icons/book-open";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { metresBetween } from "../../../functions/domain/geo.js";
import { readsStale } from "../../../functions/domain/publishedMenu.js";
import { textIn } from "../../../functions/domain/text.js";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import WaitingScreen from "../../components/global/WaitingScreen";
import BookButton from "../../components/visitor/BookButton";
import ContactCard from "../../components/visitor/ContactCard";
import FavouriteButton from "../../components/visitor/FavouriteButton";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import HeroScreen from "../../components/visitor/HeroScreen";
import OpeningHours from "../../components/visitor/OpeningHours";
import OrderablePill from "../../components/visitor/OrderablePill";
import StaleNote from "../../components/visitor/StaleNote";
import { usePlace } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import useRestaurant from "../../hooks/useRestaurant";
import useTextScale from "../../hooks/useTextScale";
import { dotted, priceSigns } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";

const RestaurantScreen = ({ navigation, route }) => {
	const { restaurantId } = route.params;
	const { t, i18n } = useTranslation("guide");
	const format = useFormat();
	const { isLarge } = useTextScale();
	const origin = usePlace((place) => place.origin);
	const card = useCard(restaurantId);
	const source = useRestaurant(restaurantId);
	const restaurant = source.data;
	const menuButton = (
		<AppButton
			variant="tonal"
			icon={!isLarge && BookOpen}
			label={t("menu:title")}
			onPress={() => navigation.navigate("Menu", { restaurantId })}
			style={layout.share}
		/>
	);
	if (!restaurant)
		return (
			<WaitingScreen
				skeleton="hero"
				title={card?.name ?? t("restaurant")}
				source={source}
				footer={restaurant === null ? <FindRestaurantButton /> : card && source.error && menuButton}
				missing={t("reasons.restaurant-not-found")}
			/>
		);

	const description = textIn(restaurant.description, i18n.language);
	const facts = dotted(
		format.cuisines(restaurant.cuisines),
		priceSigns(restaurant.priceLevel),
		neighbourhoodLabel(restaurant.neighbourhood),
		origin && format.distance(metresBetween(origin, restaurant)),
	);

	return (
		<HeroScreen
			urls={
				restaurant.photoUrls.length > 0 ? restaurant.photoUrls : [restaurant.menuSummary.photoUrl]
			}
			name={restaurant.name}
			savedAt={source.savedAt}
			action={<FavouriteButton restaurantId={restaurantId} />}
			footer={
				<View style={layout.row}>
					{menuButton}
					<BookButton
						restaurantId={restaurantId}
						icon={!isLarge && CalendarCheck}
						style={layout.share}
					/>
				</View>
			}
		>
			<View style={layout.stack}>
				<View>
					{restaurant.collections.length > 0 && (
						<AppText variant="eyebrow">
							{dotted(...restaurant.collections.map((code) => t(`collections.${code}`)))}
						</AppText>
					)}
					<AppText role="heading" variant="display">
						{restaurant.name}
					</AppText>
					<AppText variant="label" color={colors.muted}>
						{facts}
					</AppText>
				</View>
				{Boolean(description) && <AppText>{description}</AppText>}
				{readsStale("restaurant", restaurant, i18n.language) && <StaleNote />}
				<OrderablePill large masks={(card ?? restaurant.menuSummary).allergenMasks} />
			</View>
			<ContactCard withMap restaurant={restaurant}>
				<OpeningHours restaurant={restaurant} />
			</ContactCard>
		</HeroScreen>
	);
};

export default RestaurantScreen;
