import { FlatList, StyleSheet, View } from "react-native";
import layout from "../../utils/styles/layout";
import { space } from "../../utils/styles/theme";

const Separator = () => <View style={styles.separator} />;

/**
 * A page's FlatList of cards. They are spaced by separators, because a `gap` belongs to no row: when
 * the edge of the list's window falls into one, it draws every row to the end.
 */
const CardList = (props) => (
	<FlatList
		ItemSeparatorComponent={Separator}
		keyboardShouldPersistTaps="handled"
		contentContainerStyle={[layout.list, styles.gapless]}
		{...props}
	/>
);

const styles = StyleSheet.create({
	gapless: { gap: 0 },
	separator: { height: space.s },
});

export default CardList;
