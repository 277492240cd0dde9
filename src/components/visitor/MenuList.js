import { memo, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../utils/styles/theme";
import CardList from "../global/CardList";
import AppText from "../global/AppText";
import TabStrip from "../global/TabStrip";
import StaleNote from "./StaleNote";

const VIEWABLE = { itemVisiblePercentThreshold: 40 };
const JUMP_RETRY_MS = 60;

const Row = memo(({ section, dish, renderDish }) =>
	dish ? (
		renderDish(dish)
	) : (
		<View style={styles.heading}>
			<AppText role="heading" variant="title">
				{section.title}
			</AppText>
			{section.stale && <StaleNote />}
		</View>
	),
);

/** A menu's sections under their jump bar. `renderDish` should keep its identity between renders. */
const MenuList = ({ sections, renderDish, header, empty, footer }) => {
	const list = useRef(null);
	const retry = useRef(null);
	const jumping = useRef(false);
	const [currentId, setCurrentId] = useState(null);
	const rows = useMemo(
		() =>
			sections.flatMap((section) => [
				{ key: `section ${section.id}`, section },
				...section.dishes.map((dish) => ({ key: dish.id, section, dish })),
			]),
		[sections],
	);

	// A jump that is still on its way has lost its target.
	useEffect(
		() => () => {
			clearTimeout(retry.current);
			jumping.current = false;
		},
		[rows],
	);

	const scrollTo = (index) => {
		clearTimeout(retry.current);
		jumping.current = false;
		list.current.scrollToIndex({ index, animated: false });
	};

	// A row far down has no measured place yet, so the list is led there a screenful at a time.
	const approach = ({ index, averageItemLength }) => {
		jumping.current = true;
		list.current.scrollToOffset({ offset: index * (averageItemLength + space.s), animated: false });
		retry.current = setTimeout(() => scrollTo(index), JUMP_RETRY_MS);
	};

	const jump = (sectionId) => {
		setCurrentId(sectionId);
		scrollTo(rows.findIndex(({ section }) => section.id === sectionId));
	};

	// A chosen section stays current while its heading is in view, as the last ones never reach the top.
	const [follow] = useState(() => ({ viewableItems }) => {
		if (jumping.current || viewableItems.length === 0) return;
		setCurrentId((id) =>
			viewableItems.some(({ item }) => !item.dish && item.section.id === id) &&
			viewableItems[0].index > 0
				? id
				: viewableItems[0].item.section.id,
		);
	});

	return (
		<>
			{sections.length > 1 && (
				<View style={styles.bar}>
					<TabStrip
						tabs={sections.map(({ id, title }) => ({ value: id, label: title }))}
						value={currentId ?? sections[0].id}
						onChange={jump}
					/>
				</View>
			)}
			<CardList
				ref={list}
				data={rows}
				renderItem={({ item }) => (
					<Row section={item.section} dish={item.dish} renderDish={renderDish} />
				)}
				viewabilityConfig={VIEWABLE}
				onViewableItemsChanged={follow}
				onScrollToIndexFailed={approach}
				style={styles.list}
				ListHeaderComponent={header}
				ListEmptyComponent={empty}
				ListFooterComponent={footer}
			/>
		</>
	);
};

const styles = StyleSheet.create({
	bar: { backgroundColor: colors.card },
	list: { borderTopWidth: 1, borderTopColor: colors.border },
	heading: { paddingTop: space.s },
});

export default MenuList;
