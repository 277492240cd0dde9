import { useTranslation } from "react-i18next";
import AppButton from "../../components/global/AppButton";
import Section from "../../components/global/Section";
import WaitingScreen from "../../components/global/WaitingScreen";
import DishDetails from "../../components/visitor/DishDetails";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import HeroScreen from "../../components/visitor/HeroScreen";
import MyAllergenWarning from "../../components/visitor/MyAllergenWarning";
import SavedMenuNotices from "../../components/visitor/SavedMenuNotices";
import QuantityStepper from "../../components/visitor/QuantityStepper";
import ServedAtCard from "../../components/visitor/ServedAtCard";
import useFormat from "../../hooks/useFormat";
import { useCard } from "../../hooks/useGuide";
import useMenu, { dishesOf } from "../../hooks/useMenu";
import usePicked from "../../hooks/usePicked";
import useServiceDate from "../../hooks/useServiceDate";

const DishScreen = ({ navigation, route }) => {
	const { restaurantId, dishId } = route.params;
	const { t } = useTranslation("menu");
	const format = useFormat();
	const card = useCard(restaurantId);
	const today = useServiceDate(card);
	const source = useMenu(restaurantId);
	const picked = usePicked(restaurantId);

	const dish = source.data && (dishesOf(source.data).find(({ id }) => id === dishId) ?? null);
	const { routes } = navigation.getState();
	const below = routes[routes.findIndex(({ key }) => key === route.key) - 1];
	const cameFromMenu = below?.name === "Menu" && below.params.restaurantId === restaurantId;
	const toMenu = () =>
		cameFromMenu ? navigation.goBack() : navigation.replace("Menu", { restaurantId });
	if (!dish)
		return (
			<WaitingScreen
				skeleton="hero"
				title={t("title")}
				subtitle={card?.name}
				source={{ ...source, data: dish }}
				missing={t("dishGone")}
				footer={
					dish === null &&
					(source.data ? (
						<AppButton label={t("showAll")} onPress={toMenu} />
					) : (
						<FindRestaurantButton />
					))
				}
			/>
		);

	return (
		<HeroScreen
			white
			urls={[dish.photoUrl]}
			name={dish.name}
			savedAt={source.savedAt}
			footer={
				dish.soldOutOn !== today &&
				picked
					.linesOf(dish)
					.map((line) => (
						<Section
							key={line.id}
							variant="strong"
							title={line.portion ? t(`portions.${line.portion}`) : t("waiter.add")}
							hint={format.price(line.priceCents)}
							aside={<QuantityStepper line={line} onChange={picked.setQuantity} />}
						/>
					))
			}
		>
			<DishDetails
				dish={dish}
				today={today}
				warnings={
					<>
						<MyAllergenWarning dish={dish} />
						<SavedMenuNotices source={source} />
					</>
				}
			>
				{card && !cameFromMenu && <ServedAtCard card={card} />}
			</DishDetails>
		</HeroScreen>
	);
};

export default DishScreen;
