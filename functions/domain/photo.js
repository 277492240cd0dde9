/** Each photo's renditions, by their longest side in pixels. The small one is a square. */
export const RENDITIONS = { small: 360, medium: 900, large: 1600 };

/** The id in a photo URL of ours, or null for any other URL. */
export const photoIdOf = (url) => /\/photo\/([0-9a-f]{32})$/.exec(url)?.[1] ?? null;

/** The smallest rendition that fills this many pixels. */
export const renditionFor = (pixels) =>
	Object.keys(RENDITIONS).find((size) => RENDITIONS[size] >= pixels) ?? "large";
