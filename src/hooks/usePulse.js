import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

const PULSE = { toValue: 1, duration: 1600, useNativeDriver: true, isInteraction: false };
const FADE = { inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] };

/** An opacity that fades and returns, unless the phone is set to reduce motion. */
const usePulse = () => {
	const [phase] = useState(() => new Animated.Value(0));
	const [opacity] = useState(() => phase.interpolate(FADE));
	useEffect(() => {
		let wanted = true;
		const pulse = Animated.loop(Animated.timing(phase, PULSE));
		AccessibilityInfo.isReduceMotionEnabled().then((still) => wanted && !still && pulse.start());
		return () => {
			wanted = false;
			pulse.stop();
		};
	}, [phase]);
	return opacity;
};

export default usePulse;
