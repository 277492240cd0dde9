import { useTranslation } from "react-i18next";
import { cardOf } from "../../../functions/domain/guideIndex.js";
import { readsStale } from "../../../functions/domain/publishedMenu.js";
import { textIn } from "../../../functions/domain/text.js";
import AppText from "../global/AppText";
import ContactCard from "../visitor/ContactCard";
import OpeningHours from "../visitor/OpeningHours";
import StaleNote from "../visitor/StaleNote";
import PreviewModal from "./PreviewModal";

const RestaurantPreviewModal = ({ restaurant, onClose }) => {
	const { language } = useTranslation().i18n;
	const description = textIn(restaurant.description, language);
	return (
		<PreviewModal title={restaurant.name} photoUrl={cardOf(restaurant).photoUrl} onClose={onClose}>
			{Boolean(description) && <AppText>{description}</AppText>}
			{readsStale("restaurant", restaurant, language) && <StaleNote />}
			<ContactCard withMap restaurant={restaurant}>
				<OpeningHours restaurant={restaurant} />
			</ContactCard>
		</PreviewModal>
	);
};

export default RestaurantPreviewModal;
