import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useServices } from "../../context/AppContext";
import layout from "../../utils/styles/layout";
import IconText from "./IconText";

/**
 * A map that frames its `pins`, `{id, lat, lng, name}`. Optional: `selectedId`, `onPinPress(id)`,
 * `onPress({lat, lng})`, the visitor's `origin`, and `still` for one that cannot be moved.
 */
const PlaceMap = ({ style, ...props }) => {
	const { t } = useTranslation();
	const { Map } = useServices();
	return (
		<View style={[layout.frame, style]}>
			{Map ? <Map {...props} /> : <IconText icon={MapPinOff} text={t("mapUnavailable")} />}
		</View>
	);
};

export default PlaceMap;
