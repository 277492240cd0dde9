import Heart from "lucide-react-native/icons/heart";
import { useTranslation } from "react-i18next";
import { metresBetween } from "../../../functions/domain/geo.js";
import CardList from "../../components/global/CardList";
import EmptyState from "../../components/global/EmptyState";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Skeleton from "../../components/global/Skeleton";
import SignInPrompt from "../../components/global/SignInPrompt";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import RestaurantCard from "../../components/visitor/RestaurantCard";
import { usePlace, useUserId } from "../../context/AppContext";
import useFavourites from "../../hooks/useFavourites";
import { useGuide } from "../../hooks/useGuide";
import { together } from "../../hooks/useLive";

const FavouritesScreen = () => {
	const { t } = useTranslation("guide");
	const uid = useUserId();
	const origin = usePlace((place) => place.origin);
	const favourites = useFavourites();
	const guide = useGuide();

	const newestFirst = [...(favourites.data ?? [])].sort((a, b) => b.createdAt - a.createdAt);
	const source = together(
		[favourites, guide],
		newestFirst.map(({ restaurantId }) => guide.data?.byId.get(restaurantId)).filter(Boolean),
	);

	return (
		<Screen
			scroll={false}
			savedAt={source.savedAt}
			header={<ScreenHeader title={t("favourites.title")} />}
		>
			{uid ? (
				<Loadable source={source} skeleton={<Skeleton shape="photoRows" padded />}>
					{(cards) => (
						<CardList
							data={cards}
							renderItem={({ item }) => (
								<RestaurantCard card={item} metres={origin && metresBetween(origin, item)} />
							)}
							ListEmptyComponent={
								<EmptyState
									icon={Heart}
									title={t("favourites.empty")}
									message={t("favourites.hint")}
								>
									<FindRestaurantButton />
								</EmptyState>
							}
						/>
					)}
				</Loadable>
			) : (
				<SignInPrompt icon={Heart} title={t("favourites.signIn")} message={t("favourites.hint")} />
			)}
		</Screen>
	);
};

export default FavouritesScreen;
