import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import useWidth from "../../hooks/useWidth";

// A vertical drag belongs to the page underneath.
const sidewaysOnly = (gesture) => {
	gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
	gesture.config.touchAction = "pan-y";
};

/** A carousel as wide as its parent, for use inside a page that scrolls. */
const SideCarousel = ({ height, style, ...props }) => {
	const [width, onLayout] = useWidth();
	return (
		<View onLayout={onLayout} style={[{ height }, style]}>
			{width > 0 && (
				<Carousel
					loop={false}
					overscrollEnabled={false}
					onConfigurePanGesture={sidewaysOnly}
					style={{ width, height }}
					{...props}
				/>
			)}
		</View>
	);
};

export default SideCarousel;
