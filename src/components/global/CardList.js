import { useState } from "react";
import { FlatList, SectionList, StyleSheet, View } from "react-native";
import { sizes, space } from "../../utils/styles/theme";
import AppText from "./AppText";

// In screenfuls. Until it is scrolled, a list draws only what is in view, and loads only those photos.
const WINDOW = { atRest: 1, scrolled: 5 };

const Separator = () => <View style={styles.separator} />;

const BY_SECTION = {
	SectionSeparatorComponent: Separator,
	stickySectionHeadersEnabled: false,
	renderSectionHeader: ({ section }) => (
		<AppText role="heading" variant="eyebrow" style={styles.below}>
			{section.title}
		</AppText>
	),
};

/**
 * A page's virtualised cards, from `data` or titled `sections`. They are spaced by separators,
 * because a `gap` belongs to no row: when the edge of the list's window falls into one, the list
 * draws every row to the end.
 */
const CardList = (props) => {
	const [wasScrolled, setWasScrolled] = useState(false);
	const List = props.sections ? SectionList : FlatList;
	return (
		<List
			tabIndex={0}
			initialNumToRender={6}
			windowSize={wasScrolled ? WINDOW.scrolled : WINDOW.atRest}
			onScroll={() => setWasScrolled(true)}
			ItemSeparatorComponent={Separator}
			ListHeaderComponentStyle={styles.above}
			ListFooterComponentStyle={styles.below}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			{...(props.sections && BY_SECTION)}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	content: { flexGrow: 1, padding: sizes.gutter, paddingTop: space.m },
	separator: { height: space.s },
	above: { paddingBottom: space.s },
	below: { paddingTop: space.s },
});

export default CardList;
