import HandPlatter from "lucide-react-native/icons/hand-platter";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import X from "lucide-react-native/icons/x";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppButton from "../../components/global/AppButton";
import AppText from "../../components/global/AppText";
import EmptyState from "../../components/global/EmptyState";
import IconButton from "../../components/global/IconButton";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Skeleton from "../../components/global/Skeleton";
import SearchField from "../../components/global/SearchField";
import AllergenFilterBar from "../../components/visitor/AllergenFilterBar";
import BookButton from "../../components/visitor/BookButton";
import DishCard from "../../components/visitor/DishCard";
import DishTick from "../../components/visitor/DishTick";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import MenuFilterNotices from "../../components/visitor/MenuFilterNotices";
import MenuList from "../../components/visitor/MenuList";
import MyAllergenWarning from "../../components/visitor/MyAllergenWarning";
import SavedMenuNotices from "../../components/visitor/SavedMenuNotices";
import { useCard } from "../../hooks/useGuide";
import useMenu from "../../hooks/useMenu";
import useMenuFilter from "../../hooks/useMenuFilter";
import usePicked from "../../hooks/usePicked";
import useServiceDate from "../../hooks/useServiceDate";
import useShownSections from "../../hooks/useShownSections";
import useTextScale from "../../hooks/useTextScale";
import { dotted } from "../../utils/formats";
import layout from "../../utils/styles/layout";

// In a shorter window, with larger text or over a keyboard, the filter scrolls away with the dishes.
const ROOMY_HEIGHT = 780;

const MenuScreen = ({ navigation, route }) => {
	const { restaurantId } = route.params;
	const { t } = useTranslation("menu");
	const card = useCard(restaurantId);
	const today = useServiceDate(card);
	const source = useMenu(restaurantId);
	const filter = useMenuFilter();
	const picked = usePicked(restaurantId);
	const { height } = useWindowDimensions();
	const { scale } = useTextScale();
	const [text, setText] = useState(null);

	const menu = source.data;
	const searching = text !== null;
	const { dishes, sections, hiddenCount } = useShownSections(menu, text, filter.active);

	const renderDish = useCallback(
		(dish) => (
			<DishCard
				dish={dish}
				today={today}
				corner={dish.soldOutOn !== today && <DishTick restaurantId={restaurantId} dish={dish} />}
				onPress={() => navigation.navigate("Dish", { restaurantId, dishId: dish.id })}
			>
				<MyAllergenWarning inCard dish={dish} />
			</DishCard>
		),
		[navigation, restaurantId, today],
	);

	const ticked = dishes.filter((dish) =>
		picked.linesOf(dish).some(({ quantity }) => quantity > 0),
	).length;
	const hasCard = menu && ticked + filter.active.length + filter.lifted.length > 0;
	const emptyTitle =
		hiddenCount > 0 ? t("allHidden") : text ? t("nothingFound", { text }) : t("empty");

	const isRoomy = height / scale >= ROOMY_HEIGHT && !searching;
	const controls = menu && (
		<View style={layout.stack}>
			<SavedMenuNotices source={source} />
			{!searching && <AllergenFilterBar filter={filter} />}
			<MenuFilterNotices
				filter={filter}
				hiddenCount={hiddenCount}
				hasDishes={hiddenCount + sections.length > 0}
			/>
		</View>
	);
	const waiterButton = (
		<AppButton
			compact
			variant="tonal"
			icon={HandPlatter}
			label={dotted(t("waiter.title"), ticked > 0 && t("dishes", { count: ticked }))}
			onPress={() => navigation.navigate("Waiter", { restaurantId })}
		/>
	);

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
					{isRoomy && controls}
				</ScreenHeader>
			}
			footer={menu === null ? <FindRestaurantButton /> : hasCard && !searching && waiterButton}
		>
			<Loadable
				source={source}
				skeleton={<Skeleton shape="photoRows" padded />}
				missing={t("reasons.restaurant-not-found")}
			>
				{() => (
					<MenuList
						sections={sections}
						renderDish={renderDish}
						header={isRoomy ? null : controls}
						empty={
							<EmptyState
								icon={SearchX}
								title={emptyTitle}
								action={
									text
										? { label: t("showAll"), variant: "tonal", onPress: () => setText(null) }
										: undefined
								}
							/>
						}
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
