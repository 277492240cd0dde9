import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import useFormat from "../../hooks/useFormat";
import { dotted, priceSigns } from "../../utils/formats";
import { neighbourhoodLabel } from "../../utils/neighbourhoods";
import { colors, sizes, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Photo from "../global/Photo";
import Touchable from "../global/Touchable";

const RailCard = ({ card, metres, size, inView, withPhoto, wasDragged }) => {
	const format = useFormat();
	const navigation = useNavigation();
	const where = metres === null ? neighbourhoodLabel(card.neighbourhood) : format.distance(metres);
	return (
		<Touchable
			onPress={() => !wasDragged() && navigation.navigate("Restaurant", { restaurantId: card.id })}
			tabIndex={inView ? 0 : -1}
			style={[styles.card, size]}
		>
			<Photo url={withPhoto && card.photoUrl} style={StyleSheet.absoluteFill} />
			<LinearGradient
				colors={[colors.clear, colors.photoShade]}
				locations={[0, 0.45]}
				style={styles.caption}
			>
				<AppText variant="strong" color={colors.onPrimary} numberOfLines={4}>
					{card.name}
				</AppText>
				{[
					dotted(format.cuisines(card.cuisines.slice(0, 1)), priceSigns(card.priceLevel)),
					where,
				].map((fact) => (
					<AppText key={fact} variant="tag" color={colors.onPrimary}>
						{fact}
					</AppText>
				))}
			</LinearGradient>
		</Touchable>
	);
};

const styles = StyleSheet.create({
	card: {
		justifyContent: "flex-end",
		borderRadius: sizes.radius,
		overflow: "hidden",
	},
	caption: { padding: space.m, paddingTop: 34 },
});

export default RailCard;
