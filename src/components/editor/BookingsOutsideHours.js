import { useQuery } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../context/AppContext";
import { whyShut } from "../../utils/serviceDay";
import Notice from "../global/Notice";
import Skeleton from "../global/Skeleton";
import AffectedCheck from "../manager/AffectedCheck";
import StandingBookingsModal from "./StandingBookingsModal";

/** Tells an editor which bookings a `restaurant`'s hours, which need not be saved yet, leave out. */
const BookingsOutsideHours = ({ restaurant }) => {
	const { t } = useTranslation("manage");
	const { editorial } = useServices();
	const [listing, setListing] = useState(false);
	const { data, error, refetch } = useQuery({
		queryKey: ["standingBookings", restaurant.id],
		queryFn: () => editorial.listStandingBookings({ restaurantId: restaurant.id }),
	});

	if (error) return <AffectedCheck affected={{ error, retry: refetch }} />;
	if (!data) return <Skeleton count={1} />;

	const outside = data.bookings.filter((each) => whyShut(restaurant, each) === "outsideHours");
	if (outside.length === 0) return null;
	const texts = {
		title: t("affected.title", { count: outside.length }),
		message: t("hours.keptForManagers"),
	};
	return (
		<>
			<Notice
				tone="warning"
				icon={TriangleAlert}
				action={{ label: t("affected.show"), onPress: () => setListing(true) }}
				{...texts}
			/>
			{listing && (
				<StandingBookingsModal bookings={outside} onClose={() => setListing(false)} {...texts} />
			)}
		</>
	);
};

export default BookingsOutsideHours;
