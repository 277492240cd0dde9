import { StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { sizes, space } from "../../utils/styles/theme";
import Bone from "./Bone";
import Card from "./Card";

const styles = StyleSheet.create({
	lines: { flex: 1, gap: 10 },
	photoRow: { padding: space.s },
	form: { gap: space.xl },
	rail: { flexDirection: "row", gap: 10 },
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	tile: { flexBasis: "40%", flexGrow: 1, padding: 14 },
});

const lines = (...widths) => (
	<View style={styles.lines}>
		{widths.map((width, index) => (
			<Bone key={width} width={width} height={index === 0 ? 15 : 11} />
		))}
	</View>
);

/** What a Skeleton can look like: `count` of an `item`, laid out by `style`, after any `lead`. */
export default {
	rows: {
		count: 4,
		style: layout.stack,
		item: (
			<Card style={layout.wideRow}>
				<Bone width={40} height={40} radius={sizes.radius} />
				{lines("60%", "85%")}
			</Card>
		),
	},
	photoRows: {
		count: 5,
		style: layout.stack,
		item: (
			<Card style={[layout.wideRow, styles.photoRow]}>
				<Bone width={94} height={94} radius={10} />
				{lines("80%", "55%", "35%")}
			</Card>
		),
	},
	form: {
		count: 4,
		style: styles.form,
		item: (
			<View style={layout.wideStack}>
				<Bone width="35%" height={15} />
				<Bone height={52} radius={sizes.radius} />
			</View>
		),
	},
	hero: {
		count: 4,
		style: layout.wideStack,
		lead: (
			<>
				<Bone height={220} radius={sizes.radius} />
				<Bone width="70%" height={28} />
				<Bone width="45%" />
			</>
		),
		item: <Bone />,
	},
	rail: {
		count: 3,
		style: styles.rail,
		item: <Bone width={162} height={200} radius={sizes.radius} />,
	},
	tiles: {
		count: 4,
		style: styles.tiles,
		lead: <Bone width="100%" height={96} radius={sizes.radius} />,
		item: (
			<Card style={styles.tile}>
				<Bone width={40} height={40} radius={sizes.radius} />
				<Bone width="60%" height={15} />
				<Bone width="85%" height={11} />
			</Card>
		),
	},
	chips: {
		count: 8,
		style: layout.wrap,
		item: <Bone width={72} height={sizes.target} radius={sizes.radius} style={layout.share} />,
	},
};
