import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver say a text when it appears, as iOS has no `aria-live`. */
const useAnnouncement = (text) => {
	useEffect(() => {
		if (text && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
};

export default useAnnouncement;
