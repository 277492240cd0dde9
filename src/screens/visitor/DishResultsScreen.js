import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Refusal } from "../../../functions/domain/Refusal.js";
import CardList from "../../components/global/CardList";
import AppButton from "../../components/global/AppButton";
import EmptyState from "../../components/global/EmptyState";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Skeleton from "../../components/global/Skeleton";
import FoundDishCard from "../../components/visitor/FoundDishCard";
import HiddenDishesNotice from "../../components/visitor/HiddenDishesNotice";
import { useAllergens, useOnline } from "../../context/AppContext";
import useDishSearch from "../../hooks/useDishSearch";
import { searchOf } from "../../utils/resultsParams";

const DishResultsScreen = ({ navigation, route }) => {
	const { t } = useTranslation("guide");
	const online = useOnline();
	const chosen = useAllergens((state) => state.chosen);
	const { filters } = searchOf(route.params);
	const { key, query, dishes, hiddenCount, savedAt, error, retry } = useDishSearch(filters);
	const source = {
		data: key ? dishes : [],
		error: online ? error : new Refusal("unreachable"),
		retry,
	};

	const more = (
		<AppButton
			variant="tonal"
			label={query.isFetchNextPageError ? t("retry") : t("dishSearch.more")}
			busy={query.isFetchingNextPage}
			disabled={!online}
			onPress={() => query.fetchNextPage()}
		/>
	);
	const none = (
		<EmptyState
			icon={SearchX}
			title={hiddenCount > 0 ? t("menu:allHidden") : t("nothingFound", { text: filters.text })}
			action={{ label: t("dishSearch.change"), onPress: () => navigation.popTo("Finder") }}
		/>
	);

	return (
		<Screen
			scroll={false}
			savedAt={savedAt}
			header={
				<ScreenHeader
					title={t("dishSearch.title")}
					subtitle={t("results.text", { text: filters.text })}
				/>
			}
		>
			<Loadable source={source} skeleton={<Skeleton shape="photoRows" padded />}>
				{(found) => (
					<CardList
						data={found}
						renderItem={({ item }) => <FoundDishCard dish={item} />}
						ListHeaderComponent={
							hiddenCount > 0 ? <HiddenDishesNotice count={hiddenCount} allergens={chosen} /> : null
						}
						ListEmptyComponent={query.hasNextPage ? null : none}
						ListFooterComponent={query.hasNextPage ? more : null}
					/>
				)}
			</Loadable>
		</Screen>
	);
};

export default DishResultsScreen;
