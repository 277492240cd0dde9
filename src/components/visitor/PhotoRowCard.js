import { StyleSheet, View } from "react-native";
import { colors, space } from "../../utils/styles/theme";
import AppText from "../global/AppText";
import Card from "../global/Card";
import Photo from "../global/Photo";
import Touchable from "../global/Touchable";

/** The card of every list: a photo, a title with its price, details, and any `footer` of its own. */
const PhotoRowCard = ({ photoUrl, title, price, priceLabel, footer, onPress, children }) => (
	<Card flush>
		<Touchable onPress={onPress} style={styles.row}>
			<Photo url={photoUrl} size={94} />
			<View style={styles.texts}>
				<View style={styles.top}>
					<AppText variant="heading" style={[styles.title, priceLabel && styles.besideSigns]}>
						{title}
					</AppText>
					<AppText variant="strong" color={colors.primary} aria-label={priceLabel}>
						{price}
					</AppText>
				</View>
				<View style={styles.details}>{children}</View>
			</View>
		</Touchable>
		{footer}
	</Card>
);

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: space.m, padding: space.s, paddingRight: space.m },
	texts: { flex: 1, justifyContent: "center" },
	// Where the title would get too narrow for a long word, the price goes under it.
	top: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: space.s },
	title: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
	besideSigns: { flexBasis: 96 },
	details: { gap: 6, alignItems: "stretch" },
});

export default PhotoRowCard;
