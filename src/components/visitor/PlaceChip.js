import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { usePlace } from "../../context/AppContext";
import Chip from "../global/Chip";

/** Says where distances are measured from, and offers to change it. */
const PlaceChip = ({ onPress }) => {
	const { t } = useTranslation("guide");
	const origin = usePlace((place) => place.origin);
	const label = origin
		? t("near.change", { place: origin.label ?? t("near.myLocation") })
		: t("neighbourhood.choose");
	return (
		<Chip
			icon={origin && !origin.label ? Navigation : MapPin}
			label={label}
			onPress={onPress}
			style={styles.chip}
		/>
	);
};

const styles = StyleSheet.create({
	chip: { alignSelf: "flex-start", maxWidth: "100%" },
});

export default PlaceChip;
