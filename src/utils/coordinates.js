import { isInBarcelona } from "../../functions/domain/geo.js";

const DEGREES = String.raw`(-?\d+\.\d+)`;

// A link may hold both a place and the middle of the view, so the patterns for places come first.
const IN_LINKS = [
	`.*!3d${DEGREES}!4d${DEGREES}`,
	`mlat=${DEGREES}&mlon=${DEGREES}`,
	`(?:[?&](?:q|query|ll|coordinate|destination)=|/place/|/search/)${DEGREES}(?:,|%2C)(?:[+ ]|%20)*${DEGREES}`,
	`(?:@|geo:)${DEGREES},${DEGREES}`,
	`#map=[0-9.]+/${DEGREES}/${DEGREES}`,
].map((pattern) => new RegExp(pattern, "i"));

const LONGEST = 2000;

const pairInLink = (link) =>
	IN_LINKS.map((pattern) => pattern.exec(link))
		.find(Boolean)
		?.slice(1)
		.map(Number);

/** Degrees, perhaps with minutes and seconds. Only the last part may have decimals. */
const angleOf = (parts) => {
	const [degrees, minutes = 0, seconds = 0] = parts;
	const isSound =
		parts.slice(0, -1).every(Number.isInteger) &&
		[minutes, seconds].every((part) => part >= 0 && part <= 60);
	return isSound ? degrees + (degrees < 0 ? -1 : 1) * (minutes / 60 + seconds / 3600) : NaN;
};

const pairInText = (text) => {
	const pattern = /\d\.\d/.test(text) ? /-?\d+(\.\d+)?/g : /-?\d+(,\d+)?/g;
	const numbers = (text.match(pattern) ?? []).map((number) => Number(number.replace(",", ".")));
	if (![2, 4, 6].includes(numbers.length)) return undefined;
	const words = text.toUpperCase().match(/[A-Z]+(['’][A-Z]+)?/g) ?? [];
	const half = numbers.length / 2;
	return [
		angleOf(numbers.slice(0, half)) * (words.includes("S") ? -1 : 1),
		angleOf(numbers.slice(half)) * (words.includes("W") ? -1 : 1),
	];
};

/**
 * `{lat, lng}` from what a map lets people copy, or null: decimals with a point or a comma, degrees
 * with minutes and seconds, or a link that holds them.
 */
export const parseCoordinates = (text) => {
	if (text.length > LONGEST) return null;
	const pair = /geo:|\.[a-z]{2,}\//i.test(text)
		? pairInLink(text)
		: pairInText(text.replaceAll("\u2212", "-"));
	if (!pair?.every(Number.isFinite)) return null;
	const [lat, lng] = pair;
	// Some tools put the longitude first, which in Barcelona cannot be mistaken.
	const swapped = { lat: lng, lng: lat };
	return isInBarcelona(swapped) ? swapped : { lat, lng };
};

/** Five decimals are about a metre. */
export const coordinatesText = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
