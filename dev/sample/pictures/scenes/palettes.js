const DAY = { sky: "#bfe2e6", haze: "#fbeed2", skyline: "#dcb48c", sea: "#3b97a0" };
const SUNSET = { sky: "#f3ac78", haze: "#fde0a6", skyline: "#c9765a", sea: "#2f7f8a" };
const NIGHT = { sky: "#1c3350", haze: "#7a5f7c", skyline: "#263553", sea: "#1b4660" };

export const PALETTES = [
	{ wall: "#f0d9b0", paint: "#0b5f66", accent: "#c2491d", ...DAY },
	{ wall: "#d9825a", paint: "#27403a", accent: "#2f7a6c", ...SUNSET },
	{ wall: "#e9b858", paint: "#6e2428", accent: "#a8322c", ...NIGHT },
	{ wall: "#f3ebdc", paint: "#24497a", accent: "#3674ad", ...DAY },
	{ wall: "#1f5054", paint: "#3d2618", accent: "#d39a2e", ...NIGHT },
	{ wall: "#e8b7a2", paint: "#3f5f3a", accent: "#5f8646", ...SUNSET },
	{ wall: "#a9c0a8", paint: "#5a3420", accent: "#cf6230", ...DAY },
	{ wall: "#7a3438", paint: "#22282e", accent: "#c98a3a", ...SUNSET },
];
