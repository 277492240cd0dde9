import { StyleSheet, useWindowDimensions, View } from "react-native";
import useTextScale from "../../hooks/useTextScale";
import { chunks } from "../../utils/lists";
import { colors, sizes, space } from "../../utils/styles/theme";
import RailCard from "./RailCard";
import SideCarousel from "./SideCarousel";

const NARROWEST_CARD = 150;
const PHOTO_HEIGHT = 111;
const CAPTION_HEIGHT = 80;
const GAP = 10;

/** How many whole cards fit between the gutters, and how large they are. The next one peeks in. */
const useRailSizes = () => {
	const { width } = useWindowDimensions();
	const { scale } = useTextScale();
	const pageWidth = width - 2 * sizes.gutter + GAP;
	const perPage = Math.max(1, Math.floor(pageWidth / (NARROWEST_CARD * scale)));
	const height = PHOTO_HEIGHT + CAPTION_HEIGHT * scale;
	return { width, pageWidth, perPage, card: { width: pageWidth / perPage - GAP, height } };
};

/** Results a screenful at a time, so that a screen reader reaches every card that is in view. */
const RailCarousel = ({ results, label }) => {
	const { width, pageWidth, perPage, card: size } = useRailSizes();
	const pages = chunks(results, perPage);
	return (
		<SideCarousel
			key={[perPage, ...results.map(({ card }) => card.id)].join()}
			pages={pages}
			renderPage={(page, { isCurrent, hasMoved, wasDragged }) => (
				<View style={styles.page}>
					{page.map(({ card, metres }) => (
						<RailCard
							key={card.id}
							card={card}
							metres={metres}
							size={size}
							inView={isCurrent}
							withPhoto={hasMoved || isCurrent || card === results[perPage].card}
							wasDragged={wasDragged}
						/>
					))}
				</View>
			)}
			width={width - sizes.gutter}
			height={size.height}
			itemSize={pageWidth}
			label={label}
			renderIndicator={(current) =>
				pages.map((_page, index) => (
					<View key={index} style={[styles.dot, index === current && styles.current]} />
				))
			}
			indicatorStyle={styles.dots}
			style={styles.carousel}
		/>
	);
};

const styles = StyleSheet.create({
	carousel: { marginLeft: sizes.gutter },
	page: { flexDirection: "row", gap: GAP },
	dots: {
		flexDirection: "row",
		justifyContent: "center",
		gap: space.xs,
		paddingVertical: space.s,
		marginRight: sizes.gutter,
		marginBottom: -space.m,
	},
	dot: { width: 5, height: 5, borderRadius: sizes.round, backgroundColor: colors.outline },
	current: { width: 16, backgroundColor: colors.primary },
});

export default RailCarousel;
