import { useTranslation } from "react-i18next";
import Section from "../../components/global/Section";
import WaitingScreen from "../../components/global/WaitingScreen";
import DishDetails from "../../components/visitor/DishDetails";
import HeroScreen from "../../components/visitor/HeroScreen";
import MyAllergenWarning from "../../components/visitor/MyAllergenWarning";
import OutdatedMenuNotice from "../../components/visitor/OutdatedMenuNotice";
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
	if (!dish)
		return (
			<WaitingScreen
				title={t("title")}
				subtitle={card?.name}
				source={{ ...source, data: dish }}
				missing={t("dishGone")}
			/>
		);

	const { routes } = navigation.getState();
	const cameFromMenu =
		routes[routes.findIndex(({ key }) => key === route.key) - 1]?.name === "Menu";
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
			<DishDetails dish={dish} today={today}>
				<OutdatedMenuNotice source={source} />
				<MyAllergenWarning dish={dish} />
				{card && !cameFromMenu && <ServedAtCard card={card} />}
			</DishDetails>
		</HeroScreen>
	);
};

export default DishScreen;
