import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useFormat from "../../hooks/useFormat";
import { dotted } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import Icon from "../global/Icon";
import ListRow from "../global/ListRow";
import PlaceMap from "../global/PlaceMap";
import RowGroup from "../global/RowGroup";

/** How to get to a restaurant and how to call it, under any rows given as `children`. */
const ContactCard = ({ restaurant, withMap, children }) => {
	const { t } = useTranslation("guide");
	const format = useFormat();
	const { device } = useServices();
	const directions = useAction(() => device.directions(restaurant));
	const call = useAction(() => device.call(restaurant.phone));
	return (
		<RowGroup>
			{children}
			<ListRow
				icon={MapPin}
				title={restaurant.address}
				subtitle={dotted(neighbourhoodLabel(restaurant.neighbourhood), t("directions"))}
				trailing={<Icon of={Navigation} />}
				onPress={() => directions.mutate()}
			/>
			{withMap && <PlaceMap still pins={[restaurant]} style={styles.map} />}
			{Boolean(restaurant.phone) && (
				<ListRow
					icon={Phone}
					title={t("call")}
					subtitle={format.phone(restaurant.phone)}
					onPress={() => call.mutate()}
				/>
			)}
		</RowGroup>
	);
};

const styles = StyleSheet.create({
	map: { height: 136 },
});

export default ContactCard;
