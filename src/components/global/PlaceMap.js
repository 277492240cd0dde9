import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../context/AppContext";
import { colors } from "../../utils/styles/theme";
import IconText from "./IconText";

/**
 * A map that frames its `pins`, `{id, lat, lng, name}`. Optional: `selectedId`, `onPinPress(id)`,
 * `onPress({lat, lng})`, the visitor's `origin`, and `still` for one that cannot be moved.
 */
const PlaceMap = ({ style, ...props }) => {
	const { t } = useTranslation();
	const { Map } = useServices();
	return (
		<View style={[styles.frame, style]}>
			{Map ? <Map {...props} /> : <IconText icon={MapPinOff} text={t("mapUnavailable")} />}
		</View>
	);
};

const styles = StyleSheet.create({
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.neutral,
	},
});

export default PlaceMap;
