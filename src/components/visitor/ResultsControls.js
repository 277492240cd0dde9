import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlace } from "../../context/AppContext";
import useIsNarrow from "../../hooks/useIsNarrow";
import useNearMe from "../../hooks/useNearMe";
import layout from "../../utils/styles/layout";
import Chip from "../global/Chip";
import Segmented from "../global/Segmented";
import PlaceModal from "./PlaceModal";

/** Switches the order and the view. Sorting by distance first finds out from where. */
const ResultsControls = ({ sort, onSort, view, onView }) => {
	const { t } = useTranslation("guide");
	const hasOrigin = usePlace((place) => place.origin !== null);
	const nearMe = useNearMe(() => onSort("distance"));
	const narrow = useIsNarrow();
	const other = sort === "distance" ? "relevance" : "distance";
	const views = [
		{ value: "list", label: t("results.list"), icon: List },
		{ value: "map", label: t("results.map"), icon: MapIcon },
	];
	return (
		<View style={[layout.wrap, styles.controls]}>
			<Chip
				icon={ArrowUpDown}
				label={t(`results.sort.${sort}`)}
				aria-label={t(`results.sortSwitch.${sort}`)}
				disabled={nearMe.locating}
				onPress={other === "distance" && !hasOrigin ? nearMe.locate : () => onSort(other)}
			/>
			<Segmented
				pill
				iconsOnly={narrow}
				label={t("results.view")}
				options={views}
				value={view}
				onChange={onView}
			/>
			{nearMe.picker && <PlaceModal {...nearMe.picker} />}
		</View>
	);
};

const styles = StyleSheet.create({
	controls: { justifyContent: "space-between" },
});

export default ResultsControls;
