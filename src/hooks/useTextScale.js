import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import TextGrowthContext from "../context/TextGrowthContext";

const FEWEST_POINTS_SIDE_BY_SIDE = 270;

/**
 * The `scale` of body text, the `room` that a line has in points of unscaled text, and whether the
 * text `isLarge`: so large that it needs a line to itself.
 */
const useTextScale = () => {
	const { width, fontScale } = useWindowDimensions();
	const scale = Math.min(fontScale, useContext(TextGrowthContext));
	const room = width / scale;
	return { scale, room, isLarge: room < FEWEST_POINTS_SIDE_BY_SIDE };
};

export default useTextScale;
