import { useTranslation } from "react-i18next";
import { lastBookableDate } from "../../../functions/domain/availability.js";
import WaitingScreen from "../../components/global/WaitingScreen";
import BookingForm from "../../components/visitor/BookingForm";
import FindRestaurantButton from "../../components/visitor/FindRestaurantButton";
import { useFinder } from "../../context/AppContext";
import useNow from "../../hooks/useNow";
import useRestaurant from "../../hooks/useRestaurant";
import useServiceDate from "../../hooks/useServiceDate";
import { searchOf } from "../../utils/resultsParams";

/** Starts from the table in the link, else from the one wished for in Finder, else from today. */
const BookingScreen = ({ route }) => {
	const { t } = useTranslation("booking");
	const now = useNow();
	const source = useRestaurant(route.params.restaurantId);
	const today = useServiceDate(source.data);
	const inFinder = useFinder((finder) => finder.table);
	if (!source.data)
		return (
			<WaitingScreen
				skeleton="form"
				title={t("title")}
				source={source}
				footer={source.data === null && <FindRestaurantButton />}
				missing={t("reasons.restaurant-not-found")}
			/>
		);

	const wished = searchOf(route.params).table ?? inFinder;
	const canBeBooked = wished && wished.date >= today && wished.date <= lastBookableDate(now);
	return (
		<BookingForm
			restaurant={source.data}
			table={canBeBooked ? wished : { date: today, time: "", partySize: 2 }}
		/>
	);
};

export default BookingScreen;
