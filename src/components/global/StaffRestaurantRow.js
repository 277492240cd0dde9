import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useIsNarrow from "../../hooks/useIsNarrow";
import { space } from "../../utils/styles/theme";
import ListRow from "./ListRow";
import Photo from "./Photo";
import Pill from "./Pill";

const TONES = { published: "info", draft: "neutral", unpublished: "warning" };

/** A restaurant as staff see it: photo, name and status, with `trailing` after them. */
const StaffRestaurantRow = ({ restaurant, trailing, ...props }) => {
	const { t } = useTranslation();
	const narrow = useIsNarrow();
	const status = (
		<Pill
			tone={TONES[restaurant.status]}
			label={t(`restaurantStatus.${restaurant.status}`)}
			style={narrow && styles.below}
		/>
	);
	return (
		<ListRow
			leading={<Photo url={restaurant.photoUrls[0]} size={48} />}
			title={restaurant.name}
			trailing={
				<>
					{!narrow && status}
					{trailing}
				</>
			}
			{...props}
		>
			{narrow && status}
		</ListRow>
	);
};

const styles = StyleSheet.create({
	below: { alignSelf: "flex-start", marginTop: space.xs },
});

export default StaffRestaurantRow;
