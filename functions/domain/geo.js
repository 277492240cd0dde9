/** The city with a margin around it. */
export const BARCELONA = { south: 41.3, north: 41.48, west: 2.04, east: 2.25 };

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** The straight line between two `{lat, lng}` points, in metres. */
export const metresBetween = (a, b) => {
	const haversine =
		Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
		Math.cos(a.lat * RADIANS) *
			Math.cos(b.lat * RADIANS) *
			Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
	return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
};

export const isInBarcelona = ({ lat, lng }) =>
	lat >= BARCELONA.south &&
	lat <= BARCELONA.north &&
	lng >= BARCELONA.west &&
	lng <= BARCELONA.east;
