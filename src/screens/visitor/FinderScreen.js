import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { CUISINES, MOODS } from "../../../functions/domain/codes.js";
import { filterCards } from "../../../functions/domain/finder.js";
import AppButton from "../../components/global/AppButton";
import ChipGroup from "../../components/global/ChipGroup";
import IconButton from "../../components/global/IconButton";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import SearchField from "../../components/global/SearchField";
import Section from "../../components/global/Section";
import FoundDishes from "../../components/visitor/FoundDishes";
import PriceRange from "../../components/visitor/PriceRange";
import TableFilter from "../../components/visitor/TableFilter";
import { useFinder, useOnline } from "../../context/AppContext";
import useDishSearch from "../../hooks/useDishSearch";
import { useGuide } from "../../hooks/useGuide";
import useNow from "../../hooks/useNow";
import useTextScale from "../../hooks/useTextScale";
import { toggled } from "../../utils/lists";
import { paramsOf } from "../../utils/resultsParams";

const FIRST_CUISINES = 9;

const FinderScreen = ({ navigation }) => {
	const { t } = useTranslation("guide");
	const { filters, filter, table, reset } = useFinder();
	const { data: catalogue, savedAt } = useGuide();
	const online = useOnline();
	const { isLarge } = useTextScale();
	const now = useNow();
	const dishSearch = useDishSearch(filters);
	const [allCuisines, setAllCuisines] = useState(false);

	// Made before the first keystroke needs it.
	useEffect(() => void catalogue?.prepareSearch(), [catalogue]);

	const count = catalogue && filterCards(catalogue, filters, now).length;
	const { key, query, dishes, hiddenCount } = dishSearch;
	const mayFindDishes = query.isPending
		? Boolean(key) && online
		: dishes?.length + hiddenCount > 0 || query.hasNextPage;
	const onlyDishes = count === 0 && mayFindDishes;
	const show = () =>
		navigation.navigate(onlyDishes ? "DishResults" : "Results", paramsOf(filters, table));
	const showRestaurants = catalogue ? t("finder.show", { count }) : t("finder.showAll");
	const resetting = { label: t("finder.reset"), onPress: reset };

	return (
		<Screen
			savedAt={dishSearch.savedAt ?? savedAt}
			header={
				<ScreenHeader
					eyebrow={t("tabs.FinderTab")}
					title={t("finder.title")}
					action={
						isLarge ? (
							<IconButton icon={RotateCcw} {...resetting} />
						) : (
							<AppButton variant="text" compact {...resetting} />
						)
					}
				>
					<SearchField
						label={t("finder.search")}
						value={filters.text}
						onChangeText={(text) => filter({ text })}
						onSubmitEditing={show}
					/>
				</ScreenHeader>
			}
			footer={
				<AppButton
					aria-live="polite"
					label={onlyDishes ? t("finder.showDishes") : showRestaurants}
					onPress={show}
				/>
			}
		>
			<FoundDishes search={dishSearch} filters={filters} />
			<TableFilter />
			<PriceRange minPrice={filters.minPrice} maxPrice={filters.maxPrice} onChange={filter} />
			<Section
				title={t("finder.cuisines")}
				action={{
					label: allCuisines ? t("seeFewer") : t("seeAll"),
					onPress: () => setAllCuisines(!allCuisines),
				}}
			>
				<ChipGroup
					kind="cuisines"
					label={t("finder.cuisines")}
					codes={CUISINES.filter(
						(code, index) =>
							allCuisines || index < FIRST_CUISINES || filters.cuisines.includes(code),
					)}
					selected={filters.cuisines}
					onPress={(code) => filter({ cuisines: toggled(filters.cuisines, code) })}
				/>
			</Section>
			<Section title={t("finder.mood")}>
				<ChipGroup
					kind="moods"
					label={t("finder.mood")}
					codes={MOODS}
					selected={[filters.mood]}
					onPress={(mood) => filter({ mood: mood === filters.mood ? null : mood })}
				/>
			</Section>
		</Screen>
	);
};

export default FinderScreen;
