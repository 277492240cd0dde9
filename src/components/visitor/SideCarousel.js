import { useRef, useState } from "react";
import { View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import PageControl from "./PageControl";

const FLICK_SECONDS = 0.15;

// A vertical drag belongs to the page underneath.
const sidewaysOnly = (gesture) => {
	gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
	gesture.config.touchAction = "pan-y";
};

/**
 * A carousel of `pages`, for use inside a screen that scrolls. Screen readers get the current page
 * alone, and turn to the others by the control named `label`, which `renderIndicator` draws. A page
 * travels with the finger, so it is told by `wasDragged()` whether what looks like a tap ended a drag.
 * Until the carousel `hasMoved`, photos that are out of view need not load.
 */
const SideCarousel = ({
	pages,
	renderPage,
	width,
	height,
	label,
	renderIndicator,
	indicatorStyle,
	style,
	...props
}) => {
	const dragged = useRef(false);
	const [hasMoved, setHasMoved] = useState(false);
	const [turnedTo, setTurnedTo] = useState(0);
	// In a browser the carousel follows neither a new width nor, in its `aria-hidden`, a `scrollTo`.
	// So it starts afresh, on the current page, for a new width and for a turn by the control.
	const [turns, setTurns] = useState(0);
	const current = Math.min(turnedTo, pages.length - 1);
	const wasDragged = () => dragged.current;

	const startDrag = () => {
		dragged.current = true;
		setHasMoved(true);
	};

	const settle = (index) => {
		setTurnedTo(index);
		setHasMoved(true);
		// A screen reader's tap comes with no touch that would reset this.
		dragged.current = false;
	};

	const turn = (index) => {
		settle(index);
		setTurns(turns + 1);
	};

	return (
		<View onStartShouldSetResponderCapture={() => (dragged.current = false)} style={style}>
			<Carousel
				key={`${width} ${turns}`}
				defaultIndex={current}
				data={pages}
				loop={false}
				// The default would send back a drag that comes to rest, however far it went.
				snapMode="nearest"
				snapMomentum={FLICK_SECONDS}
				onScrollStart={startDrag}
				onSnapToItem={settle}
				renderItem={({ item, index }) =>
					renderPage(item, { isCurrent: index === current, hasMoved, wasDragged })
				}
				overscrollEnabled={false}
				onConfigurePanGesture={sidewaysOnly}
				style={{ width, height }}
				{...props}
			/>
			{pages.length > 1 && (
				<PageControl
					label={label}
					index={current}
					total={pages.length}
					onChange={turn}
					style={indicatorStyle}
				>
					{renderIndicator(current)}
				</PageControl>
			)}
		</View>
	);
};

export default SideCarousel;
