import { useRef } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import useWidth from "../../hooks/useWidth";

// A vertical drag belongs to the page underneath.
const sidewaysOnly = (gesture) => {
	gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
	gesture.config.touchAction = "pan-y";
};

/**
 * A carousel as wide as its parent, for use inside a page that scrolls. An item travels with the
 * finger, so it is told by `wasDragged()` whether what looks like a tap on it ended a drag.
 */
const SideCarousel = ({ height, style, renderItem, ...props }) => {
	const [width, onLayout] = useWidth();
	const dragged = useRef(false);
	return (
		<View
			onLayout={onLayout}
			onStartShouldSetResponderCapture={() => (dragged.current = false)}
			style={[{ height }, style]}
		>
			{width > 0 && (
				<Carousel
					loop={false}
					onScrollStart={() => (dragged.current = true)}
					renderItem={(info) => renderItem({ ...info, wasDragged: () => dragged.current })}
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
