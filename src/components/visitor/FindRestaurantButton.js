import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppButton from "../global/AppButton";

/** The way on from a page with nothing to show: back to Discover, from any stack. */
const FindRestaurantButton = () => {
	const { t } = useTranslation("booking");
	const navigation = useNavigation();
	const discover = { screen: "DiscoverTab", params: { screen: "Discover", pop: true } };
	return (
		<AppButton
			label={t("mine.find")}
			onPress={() => navigation.navigate("Tabs", discover, { pop: true })}
		/>
	);
};

export default FindRestaurantButton;
