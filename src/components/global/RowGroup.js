import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../utils/styles/theme";
import Card from "./Card";

/** A card of rows with a line between them. */
const RowGroup = ({ children, ...props }) => (
	<Card flush {...props}>
		{Children.toArray(children).map((row, index) => (
			<View key={row.key} style={index > 0 && styles.divided}>
				{row}
			</View>
		))}
	</Card>
);

const styles = StyleSheet.create({
	divided: { borderTopWidth: 1, borderTopColor: colors.border },
});

export default RowGroup;
