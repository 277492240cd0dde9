export const WIDTH = 960;
export const HEIGHT = 720;
export const SHADOW = "#2a140830";
export const SHINE = "#ffffff55";

export const rect = (x, y, width, height, fill, radius = 0) =>
	`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
export const ellipse = (x, y, rx, ry, fill) =>
	`<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
export const circle = (x, y, radius, fill) => ellipse(x, y, radius, radius, fill);
export const hoop = (radius, stroke, width, dashes = "none") =>
	`<circle r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
export const line = (path, stroke, width) =>
	`<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;
export const arch = (x, y, width, height, fill) =>
	shape(`M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}z`, fill);

/** Stacks drawings, the first at the back. */
export const layers = (...parts) => parts.flat(Infinity).join("");
export const repeat = (count, draw) => layers(Array.from({ length: count }, (_, i) => draw(i)));
export const place = (drawing, x, y, scale = 1, angle = 0) =>
	`<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${drawing}</g>`;
