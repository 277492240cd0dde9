import { useTranslation } from "react-i18next";
import ListRow from "./ListRow";
import Photo from "./Photo";
import Pill from "./Pill";

const TONES = { published: "info", draft: "neutral", unpublished: "warning" };

/** A restaurant as staff see it: photo, name and status, with `trailing` after them. */
const StaffRestaurantRow = ({ restaurant, trailing, ...props }) => {
	const { t } = useTranslation();
	return (
		<ListRow
			leading={<Photo url={restaurant.photoUrls[0]} size={48} />}
			title={restaurant.name}
			trailing={
				<>
					<Pill
						tone={TONES[restaurant.status]}
						label={t(`restaurantStatus.${restaurant.status}`)}
					/>
					{trailing}
				</>
			}
			{...props}
		/>
	);
};

export default StaffRestaurantRow;
