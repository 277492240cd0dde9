import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";
import usePulse from "../../hooks/usePulse";
import { range } from "../../utils/lists";
import { sizes, space } from "../../utils/styles/theme";
import SHAPES from "./skeletonShapes";

/**
 * Stands in for content on its way: one of the skeleton shapes, or `children` made of Bones.
 * `padded` gives it a list's margins.
 */
const Skeleton = ({ shape = "rows", count = SHAPES[shape].count, padded, style, children }) => {
	const { t } = useTranslation();
	const opacity = usePulse();
	const { lead, item, style: arrangement } = SHAPES[shape];
	return (
		<Animated.View
			accessible
			role="progressbar"
			aria-label={t("loading")}
			aria-busy
			style={[styles.frame, !children && arrangement, padded && styles.padded, style, { opacity }]}
		>
			{children ?? (
				<>
					{lead}
					{range(count).map((index) => (
						<Fragment key={index}>{item}</Fragment>
					))}
				</>
			)}
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	frame: { flexShrink: 1, overflow: "hidden" },
	padded: { padding: sizes.gutter, paddingTop: space.m },
});

export default Skeleton;
