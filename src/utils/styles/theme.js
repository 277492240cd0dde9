export const colors = {
	primary: "#0B5F66",
	tint: "#E6F1F1",
	accent: "#C2491D",
	accentText: "#A63B14",
	accentTint: "#FCEDE6",
	ground: "#F8F7F4",
	card: "#FFFFFF",
	text: "#1D2527",
	muted: "#5B6669",
	border: "#E3E1DB",
	outline: "#8A9294",
	neutral: "#EFEDE8",
	allergen: "#7A3E00",
	allergenTint: "#FFF1DC",
	onPrimary: "#FFFFFF",
	onPrimaryMuted: "#CFE6E7",
	onPrimaryTrack: "rgba(255, 255, 255, 0.28)",
	scrim: "rgba(15, 22, 24, 0.5)",
	shadow: "rgba(15, 22, 24, 0.22)",
	photoShade: "rgba(10, 14, 15, 0.82)",
	clear: "rgba(10, 14, 15, 0)",
};

/** Text and ground pairs for pills, notices and buttons. */
export const tones = {
	solid: { color: colors.onPrimary, ground: colors.primary },
	info: { color: colors.primary, ground: colors.tint },
	warning: { color: colors.allergen, ground: colors.allergenTint },
	alert: { color: colors.accentText, ground: colors.accentTint },
	urgent: { color: colors.onPrimary, ground: colors.accent },
	neutral: { color: colors.muted, ground: colors.neutral },
	onPhoto: { color: colors.onPrimary, ground: colors.photoShade },
};

export const sizes = { radius: 12, sheetRadius: 20, round: 999, gutter: 20, target: 44, field: 50 };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

/**
 * How far text follows the phone's text size: to twice its own, and less where it is large already
 * or `pinned` over a page that needs the room.
 */
export const textGrowth = {
	most: 2,
	pinned: 1.3,
	input: 1.5,
	giant: 1.2,
	display: 1.3,
	title: 1.7,
};

/** Text variants, as `[size, line height, weight]`. */
export const typeScale = {
	giant: [40, 46, "heavy"],
	display: [28, 35, "heavy"],
	title: [19, 25, "heavy"],
	heading: [16, 22, "bold"],
	strong: [15, 21, "bold"],
	input: [16, 22, "regular"],
	body: [15, 22, "regular"],
	label: [14, 19, "bold"],
	small: [13, 18, "regular"],
	tag: [12, 16, "bold"],
	eyebrow: [12, 16, "heavy"],
};
