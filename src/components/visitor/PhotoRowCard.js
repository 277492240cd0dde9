import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Photo from "../global/Photo";
import Touchable from "../global/Touchable";

const PHOTO_BESIDE = { width: 94, height: 94 };
const PHOTO_ABOVE = { width: "100%", height: 120 };

/**
 * The card of every list: a photo, a title with its price, and details. Controls of its own stand
 * on the photo's `corner` or in its `footer`. Large text goes under the photo.
 */
const PhotoRowCard = ({
	photoUrl,
	title,
	price,
	priceLabel,
	corner,
	footer,
	onPress,
	children,
}) => {
	const { scale, isLarge } = useTextScale();
	const photoSize = isLarge ? PHOTO_ABOVE : PHOTO_BESIDE;
	// Where the title would get too narrow for a long word, the price goes under it.
	const flexBasis = (priceLabel ? 96 : 116) * scale;
	return (
		<Card flush>
			<Touchable onPress={onPress} style={isLarge ? styles.column : styles.row}>
				<Photo url={photoUrl} style={[styles.photo, photoSize]} />
				<View style={!isLarge && styles.beside}>
					<View style={styles.top}>
						<AppText variant="heading" style={[styles.title, { flexBasis }]}>
							{title}
						</AppText>
						{Boolean(price) && (
							<AppText variant="strong" color={colors.primary} aria-label={priceLabel}>
								{price}
							</AppText>
						)}
					</View>
					<View style={styles.details}>{children}</View>
				</View>
			</Touchable>
			{corner && (
				<View style={[styles.overPhoto, photoSize, isLarge && styles.overWidePhoto]}>{corner}</View>
			)}
			{footer}
		</Card>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.m, padding: space.s, paddingRight: space.m },
	column: { gap: space.s, padding: space.s },
	photo: { borderRadius: 10 },
	overPhoto: {
		position: "absolute",
		left: space.m,
		top: space.m,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		pointerEvents: "box-none",
	},
	overWidePhoto: { left: -space.xs },
	beside: { flex: 1 },
	top: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: space.s },
	title: { flexGrow: 1, flexShrink: 1 },
	details: { gap: 6, alignItems: "stretch" },
});

export default PhotoRowCard;
