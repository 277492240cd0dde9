import { Image } from "expo-image";
import Utensils from "lucide-react-native/icons/utensils";
import { PixelRatio, StyleSheet, View } from "react-native";
import { RENDITIONS } from "../../../functions/domain/photo.js";
import { useServices } from "../../context/AppContext";
import layout from "../../utils/styles/layout";
import { colors } from "../../utils/styles/theme";
import Icon from "./Icon";

// Sharper than this cannot be seen in a photo, and costs a traveller data.
const MOST_PIXELS_A_POINT = 2;

/**
 * A stored photo. In lists it is the thumbnail: a rounded square of `size`, or as `style` shapes it.
 * With `width` a sharper one loads over the thumbnail, which is what remains offline.
 */
const Photo = ({ url, size, width, label, style }) => {
	const { media } = useServices();
	const pixels = [
		RENDITIONS.small,
		width && width * Math.min(PixelRatio.get(), MOST_PIXELS_A_POINT),
	].filter(Boolean);
	return (
		<View
			accessible={Boolean(label)}
			role={label ? "img" : undefined}
			aria-label={label}
			aria-hidden={!label}
			style={[
				layout.frame,
				styles.inert,
				size && [styles.square, { width: size, height: size }],
				style,
			]}
		>
			<Icon of={Utensils} color={colors.outline} />
			{Boolean(url) &&
				pixels.map((count, layer) => (
					<Image
						key={layer}
						source={media.source(url, count)}
						accessibilityLabel=""
						recyclingKey={url}
						cachePolicy="memory-disk"
						contentFit="cover"
						style={StyleSheet.absoluteFill}
					/>
				))}
		</View>
	);
};

const styles = StyleSheet.create({
	// Gestures belong to what holds the photo.
	inert: { pointerEvents: "none" },
	square: { borderRadius: 10 },
});

export default Photo;
