import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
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
					<AppText variant="heading" style={layout.fill}>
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
	top: { flexDirection: "row", alignItems: "flex-start", gap: space.s },
	details: { gap: 6, alignItems: "stretch" },
});

export default PhotoRowCard;
