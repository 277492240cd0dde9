import HandPlatter from "lucide-react-native/icons/hand-platter";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { isHiddenBy } from "../../../functions/domain/allergens.js";
import { createTextIndex } from "../../../functions/domain/textIndex.js";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import EmptyState from "../../components/global/EmptyState";
import IconButton from "../../components/global/IconButton";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SearchField from "../../components/global/SearchField";
import AllergenFilterBar from "../../components/visitor/AllergenFilterBar";
import BookButton from "../../components/visitor/BookButton";
import DishCard from "../../components/visitor/DishCard";
import DishTick from "../../components/visitor/DishTick";
import MenuList from "../../components/visitor/MenuList";
import OutdatedMenuNotice from "../../components/visitor/OutdatedMenuNotice";
import { useCard } from "../../hooks/useGuide";
import useMenu, { dishesOf } from "../../hooks/useMenu";
import useMenuFilter from "../../hooks/useMenuFilter";
import usePicked from "../../hooks/usePicked";
import useServiceDate from "../../hooks/useServiceDate";
import { dotted } from "../../utils/formats";

const textsOf = (dish) => [dish.name, dish.originalName, ...dish.ingredients];

const MenuScreen = ({ navigation, route }) => {
	const { restaurantId } = route.params;
	const { t } = useTranslation("menu");
	const card = useCard(restaurantId);
	const today = useServiceDate(card);
	const source = useMenu(restaurantId);
	const filter = useMenuFilter();
	const picked = usePicked(restaurantId);
	const [text, setText] = useState(null);

	const menu = source.data;
	const dishes = useMemo(() => (menu ? dishesOf(menu) : []), [menu]);
	const searching = text !== null;
	const search = useMemo(() => searching && createTextIndex(dishes, textsOf), [dishes, searching]);
	const { sections, hiddenCount } = useMemo(() => {
		const found = search ? search(text) : dishes;
		const shown = new Set(found.filter((dish) => !isHiddenBy(dish, filter.active)));
		const all = menu?.sections.map((section) => ({
			...section,
			dishes: section.dishes.filter((dish) => shown.has(dish)),
		}));
		return {
			sections: all?.filter((section) => section.dishes.length > 0),
			hiddenCount: found.length - shown.size,
		};
	}, [menu, dishes, search, text, filter.active]);

	const renderDish = useCallback(
		(dish) => (
			<DishCard
				dish={dish}
				today={today}
				footer={dish.soldOutOn !== today && <DishTick restaurantId={restaurantId} dish={dish} />}
				onPress={() => navigation.navigate("Dish", { restaurantId, dishId: dish.id })}
			/>
		),
		[navigation, restaurantId, today],
	);

	const ticked = dishes.filter((dish) =>
		picked.linesOf(dish).some(({ quantity }) => quantity > 0),
	).length;
	const hasCard = menu && ticked + filter.active.length + filter.lifted.length > 0;
	const emptyTitle =
		hiddenCount > 0 ? t("allHidden") : text ? t("nothingFound", { text }) : t("empty");

	return (
		<Screen
			scroll={false}
			savedAt={source.savedAt}
			header={
				<ScreenHeader
					open={Boolean(menu)}
					title={t("title")}
					subtitle={card?.name}
					action={
						menu && (
							<>
								<IconButton
									icon={searching ? X : Search}
									label={searching ? t("closeSearch") : t("search")}
									onPress={() => setText(searching ? null : "")}
								/>
								<BookButton inHeader restaurantId={restaurantId} />
							</>
						)
					}
				>
					{searching && (
						<SearchField autoFocus label={t("searchHint")} value={text} onChangeText={setText} />
					)}
					<OutdatedMenuNotice source={source} />
					{menu && <AllergenFilterBar filter={filter} hiddenCount={hiddenCount} />}
				</ScreenHeader>
			}
			footer={
				hasCard && (
					<AppButton
						compact
						variant="tonal"
						icon={HandPlatter}
						label={dotted(t("waiter.title"), ticked > 0 && t("dishes", { count: ticked }))}
						onPress={() => navigation.navigate("Waiter", { restaurantId })}
					/>
				)
			}
		>
			<Loadable source={source} missing={t("reasons.restaurant-not-found")}>
				{() => (
					<MenuList
						sections={sections}
						renderDish={renderDish}
						empty={<EmptyState icon={SearchX} title={emptyTitle} />}
						footer={
							<AppText variant="small" center>
								{t("declaredByRestaurant")}
							</AppText>
						}
					/>
				)}
			</Loadable>
		</Screen>
	);
};

export default MenuScreen;
