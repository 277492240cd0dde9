import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import layout from "../../utils/styles/layout";
import { colors, space } from "../../utils/styles/theme";
import Card from "../global/Card";
import Icon from "../global/Icon";
import SheetModal from "../global/SheetModal";
import StaffRestaurantRow from "../global/StaffRestaurantRow";
import RestaurantChoice from "./RestaurantChoice";

/** The restaurant being managed. Where there are several, a tap offers the others. */
const RestaurantSwitcher = ({ restaurant, restaurants, onChange }) => {
	const { t } = useTranslation("manage");
	const [open, setOpen] = useState(false);
	const choose = (id) => {
		setOpen(false);
		onChange(id);
	};
	const asSwitch = restaurants.length > 1 && {
		subtitle: t("home.oneOf", { count: restaurants.length }),
		trailing: <Icon of={ChevronsUpDown} color={colors.text} />,
		onPress: () => setOpen(true),
	};

	return (
		<Card flush>
			<StaffRestaurantRow
				restaurant={restaurant}
				subtitle={neighbourhoodLabel(restaurant.neighbourhood)}
				style={styles.row}
				{...asSwitch}
			/>
			{open && (
				<SheetModal title={t("home.yours")} onClose={() => setOpen(false)}>
					<View role="radiogroup" aria-label={t("home.yours")} style={layout.stack}>
						{restaurants.map((each) => (
							<RestaurantChoice
								key={each.id}
								restaurant={each}
								chosen={each.id === restaurant.id}
								onPress={() => choose(each.id)}
							/>
						))}
					</View>
				</SheetModal>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { paddingVertical: space.s, paddingHorizontal: space.s, gap: space.s },
});

export default RestaurantSwitcher;
