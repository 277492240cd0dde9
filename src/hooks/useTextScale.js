import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import TextGrowthContext from "../context/TextGrowthContext";

const FEWEST_POINTS_SIDE_BY_SIDE = 270;

/** The `scale` of body text, and whether it `isLarge`: so large that it needs a line to itself. */
const useTextScale = () => {
	const { width, fontScale } = useWindowDimensions();
	const scale = Math.min(fontScale, useContext(TextGrowthContext));
	return { scale, isLarge: width / scale < FEWEST_POINTS_SIDE_BY_SIDE };
};

export default useTextScale;
