import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { NEAR, NO_FILTERS } from "../../../functions/domain/finder.js";
import { usePlace } from "../../context/AppContext";
import useFormat from "../../hooks/useFormat";
import useNearMe from "../../hooks/useNearMe";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import ListRow from "../global/ListRow";
import RowGroup from "../global/RowGroup";
import PlaceChip from "./PlaceChip";
import PlaceModal from "./PlaceModal";
import Rail from "./Rail";

const NEAR_ME = { ...NO_FILTERS, near: true };

/** An invitation until a place is known, and then the restaurants around it. */
const NearMeRail = () => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const origin = usePlace((place) => place.origin);
	const nearMe = useNearMe();

	return (
		<>
			{origin ? (
				<Rail
					title={t("near.title")}
					filters={NEAR_ME}
					empty={t("near.none", { distance: format.distance(NEAR.widerMetres) })}
				>
					<View style={layout.gutter}>
						<PlaceChip onPress={nearMe.choose} />
					</View>
				</Rail>
			) : (
				<View style={layout.gutter}>
					<RowGroup>
						<ListRow
							icon={Navigation}
							title={t("near.title")}
							subtitle={t("near.invite")}
							trailing={
								nearMe.locating ? (
									<ActivityIndicator aria-hidden color={colors.primary} />
								) : undefined
							}
							aria-busy={nearMe.locating}
							onPress={nearMe.locate}
						/>
						<ListRow
							icon={MapPin}
							title={t("neighbourhood.choose")}
							subtitle={t("neighbourhood.search")}
							onPress={nearMe.choose}
						/>
					</RowGroup>
				</View>
			)}
			{nearMe.picker && <PlaceModal {...nearMe.picker} />}
		</>
	);
};

export default NearMeRail;
