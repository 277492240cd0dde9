import { StyleSheet, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import AppText from "./AppText";
import Card from "./Card";
import IconTile from "./IconTile";
import Pill from "./Pill";

const NARROWEST = 136;

/** Staff's ways onward, two to a row if they fit: `{icon, title, subtitle, badge?, onPress}`. */
const TileGrid = ({ tiles }) => {
	const flexBasis = NARROWEST * useTextScale().scale;
	return (
		<View style={styles.grid}>
			{tiles.map(({ icon, title, subtitle, badge, ...props }) => (
				<Card key={title} style={[styles.tile, { flexBasis }]} {...props}>
					<View style={styles.top}>
						<IconTile icon={icon} />
						{Boolean(badge) && <Pill tone="urgent" label={badge} style={styles.badge} />}
					</View>
					<View>
						<AppText variant="strong">{title}</AppText>
						<AppText variant="small">{subtitle}</AppText>
					</View>
				</Card>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	tile: { minWidth: "40%", flexGrow: 1, flexShrink: 1, padding: 14 },
	top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 6 },
	badge: { flexShrink: 1 },
});

export default TileGrid;
