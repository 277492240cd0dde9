import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../context/AppContext";
import AppButton from "../global/AppButton";

const BookButton = ({ restaurantId, ...props }) => {
	const { t } = useTranslation("guide");
	const navigation = useNavigation();
	const online = useOnline();
	return (
		<AppButton
			label={t("book")}
			disabled={!online}
			onPress={() => navigation.navigate("Booking", { restaurantId })}
			{...props}
		/>
	);
};

export default BookButton;
