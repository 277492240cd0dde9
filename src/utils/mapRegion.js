const CITY_CENTRE = { lat: 41.39, lng: 2.17 };
const CLOSEST_SPAN = 0.004;
const MARGIN = 1.35;

/** The centre and the spans, in degrees, of a view that holds all the points. */
export const regionOf = (points) => {
	const spread = (axis) => {
		const values = (points.length > 0 ? points : [CITY_CENTRE]).map((point) => point[axis]);
		const [least, most] = [Math.min(...values), Math.max(...values)];
		return [(least + most) / 2, Math.max(CLOSEST_SPAN, (most - least) * MARGIN)];
	};
	const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [spread("lat"), spread("lng")];
	return { latitude, longitude, latitudeDelta, longitudeDelta };
};

export const isInRegion = ({ lat, lng }, region) =>
	Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
	Math.abs(lng - region.longitude) <= region.longitudeDelta / 2;

const MOST_PINS = 150;

/** The first pins in view. More would be slow, and too crowded to tap; zooming in shows the rest. */
export const pinsToDraw = (pins, region) =>
	pins.length > MOST_PINS
		? pins.filter((pin) => isInRegion(pin, region)).slice(0, MOST_PINS)
		: pins;
