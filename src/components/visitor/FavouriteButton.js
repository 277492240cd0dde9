import { useIsFocused, useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useOnline, useServices, useToast, useUserId } from "../../context/AppContext";
import useAction from "../../hooks/useAction";
import useFavourites from "../../hooks/useFavourites";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import IconButton from "../global/IconButton";

/** The heart. Tapped while signed out, it leads through sign-in and then does what was asked. */
const FavouriteButton = ({ restaurantId }) => {
	const { t } = useTranslation("guide");
	const { favourites } = useServices();
	const navigation = useNavigation();
	const focused = useIsFocused();
	const online = useOnline();
	const toast = useToast();
	const uid = useUserId();
	const favourite = useFavourites().data?.find((each) => each.restaurantId === restaurantId);
	const { mutate } = useAction((wanted) =>
		wanted ? favourites.add(uid, restaurantId) : favourites.remove(favourite.id),
	);

	const wishedSignedOut = useRef(false);
	useEffect(() => {
		if (!focused) return;
		if (wishedSignedOut.current && uid) mutate(true);
		wishedSignedOut.current = false;
	}, [focused, uid, mutate]);

	const toggle = () => {
		if (!online) toast(t("offline"));
		else if (uid) mutate(!favourite);
		else {
			wishedSignedOut.current = true;
			navigation.navigate("SignIn");
		}
	};

	return (
		<IconButton
			icon={Heart}
			label={favourite ? t("favourites.remove") : t("favourites.add")}
			color={favourite ? colors.accent : colors.text}
			fill={favourite ? colors.accent : "none"}
			ground={colors.card}
			style={layout.floating}
			onPress={toggle}
		/>
	);
};

export default FavouriteButton;
