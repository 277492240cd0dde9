import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { normalise } from "../../../functions/domain/text.js";
import { useRestaurantSearch } from "../../hooks/useEditorialRestaurants";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import Notice from "../global/Notice";

/** Points out that a restaurant being created, under `ownId`, may be in the guide already. */
const NamesakeNotice = ({ name, ownId }) => {
	const { t } = useTranslation("editorial");
	const navigation = useNavigation();
	const namesake = useRestaurantSearch(name).data?.find(
		(other) => other.id !== ownId && normalise(other.name) === normalise(name),
	);
	if (!namesake) return null;
	return (
		<Notice
			tone="warning"
			message={t("create.namesake", {
				name: namesake.name,
				neighbourhood: neighbourhoodLabel(namesake.neighbourhood),
			})}
			action={{
				label: t("create.openNamesake"),
				onPress: () => navigation.navigate("EditorialRestaurant", { restaurantId: namesake.id }),
			}}
		/>
	);
};

export default NamesakeNotice;
