import MapPin from "lucide-react-native/icons/map-pin";
import SearchX from "lucide-react-native/icons/search-x";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/global/EmptyState";
import Loadable from "../../components/global/Loadable";
import Screen from "../../components/global/Screen";
import ScreenHeader from "../../components/global/ScreenHeader";
import Skeleton from "../../components/global/Skeleton";
import { isAwayOn } from "../../components/global/TimeZonePill";
import PlaceChip from "../../components/visitor/PlaceChip";
import PlaceModal from "../../components/visitor/PlaceModal";
import { priceRangeText } from "../../components/visitor/PriceRange";
import ResultsControls from "../../components/visitor/ResultsControls";
import ResultsList from "../../components/visitor/ResultsList";
import ResultsMap from "../../components/visitor/ResultsMap";
import { useFinder, usePlace } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import { useRestaurants } from "../../hooks/useGuide";
import useNearMe from "../../hooks/useNearMe";
import useServiceDate from "../../hooks/useServiceDate";
import { dotted } from "../../utils/formats";
import { searchOf } from "../../utils/resultsParams";

const FIRST_PAGE = 20;

const ResultsScreen = ({ navigation, route }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const today = useServiceDate();
	const { filters, table } = useMemo(() => searchOf(route.params, today), [route.params, today]);
	const [sort, setSort] = useState(filters.near ? "distance" : "relevance");
	const [view, setView] = useState("list");
	const found = useRestaurants(filters, { sort, firstPage: FIRST_PAGE });
	const hasOrigin = usePlace((place) => place.origin !== null);
	const resetFinder = useFinder((finder) => finder.reset);
	const nearMe = useNearMe();

	const typed = filters.text.trim();
	const summary = dotted(
		typed && t("results.text", { text: typed }),
		filters.collection && t(`collections.${filters.collection}`),
		found.data?.radius && t("near.within", { distance: format.distance(found.data.radius) }),
		format.cuisines(filters.cuisines),
		(route.params?.minPrice || route.params?.maxPrice) && priceRangeText(t, filters),
		filters.mood && t(`moods.${filters.mood}`),
		filters.openNow && t("finder.openNow"),
		table && dotted(format.table(table), isAwayOn(table.date) && t("barcelonaTime")),
	);

	const reset = () => {
		resetFinder();
		navigation.replaceParams({});
	};

	const needsPlace = filters.near && !hasOrigin;
	const show = ({ results }) => {
		if (needsPlace)
			return (
				<EmptyState
					icon={MapPin}
					title={t("near.title")}
					message={t("near.invite")}
					action={{ label: t("neighbourhood.choose"), onPress: nearMe.choose }}
				/>
			);
		if (results.length === 0)
			return (
				<EmptyState
					icon={SearchX}
					title={t("results.empty")}
					message={typed ? t("nothingFound", { text: typed }) : undefined}
					action={{ label: t("results.reset"), onPress: reset }}
				/>
			);
		if (view === "map") return <ResultsMap results={results} table={table} />;
		return (
			<ResultsList
				key={sort}
				results={results}
				table={table}
				header={filters.near || sort === "distance" ? <PlaceChip onPress={nearMe.choose} /> : null}
				footer={
					found.partial ? (
						<Loadable
							source={{ ...found, data: undefined }}
							skeleton={<Skeleton shape="photoRows" count={1} />}
						/>
					) : null
				}
			/>
		);
	};

	return (
		<Screen
			scroll={false}
			savedAt={found.savedAt}
			header={
				<ScreenHeader
					title={
						found.partial || needsPlace
							? t("results.title")
							: t("results.count", { count: found.data.results.length })
					}
					subtitle={summary || (needsPlace ? t("near.title") : t("results.all"))}
				>
					<ResultsControls sort={sort} onSort={setSort} view={view} onView={setView} />
				</ScreenHeader>
			}
		>
			<Loadable source={found} skeleton={<Skeleton shape="photoRows" padded />}>
				{show}
			</Loadable>
			{nearMe.picker && <PlaceModal {...nearMe.picker} />}
		</Screen>
	);
};

export default ResultsScreen;
