import { StyleSheet } from "react-native";
import { colors, sizes, space } from "./theme";

export default StyleSheet.create({
	fill: { flex: 1 },
	share: { flexGrow: 1, flexShrink: 1 },
	shrink: { flexShrink: 1 },
	row: { flexDirection: "row", alignItems: "center", gap: space.s },
	wideRow: { flexDirection: "row", alignItems: "center", gap: space.m },
	wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.s },
	tightWrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs },
	stack: { gap: space.s },
	wideStack: { gap: space.m },
	gutter: { paddingHorizontal: sizes.gutter },
	frame: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		backgroundColor: colors.neutral,
	},
	floating: { boxShadow: `0 1px 6px ${colors.shadow}` },
	strip: { borderRadius: 0, paddingHorizontal: sizes.gutter },
	page: { flexGrow: 1, padding: sizes.gutter, paddingTop: space.l, gap: space.l },
});
