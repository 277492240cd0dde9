import { useWindowDimensions } from "react-native";

const USUAL_WIDTH = 370;

/** Whether a line holds less text than usual: on a small phone, or with large type. */
const useIsNarrow = () => {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < USUAL_WIDTH;
};

export default useIsNarrow;
