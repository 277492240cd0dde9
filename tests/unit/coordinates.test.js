import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { BARCELONA, isInBarcelona, metresBetween } from "../../functions/domain/geo.js";
import { coordinatesText, parseCoordinates } from "../../src/utils/coordinates.js";

const DOOR = { lat: 41.40338, lng: 2.17403 };

test("coordinates are read as people copy them", () => {
	for (const text of [
		"41.40338, 2.17403",
		"41.40338,2.17403",
		" (41.4033812345, 2.1740298765)\n",
		"41.40338\t2.17403",
		"41,40338, 2,17403",
		"41,40338,2,17403",
		"41,40338; 2,17403",
		"41.40338° N, 2.17403° E",
		"41,40338° N, 2,17403° O",
		"N41.40338 E2.17403",
		"Latitud: 41.40338 - Longitud: 2.17403",
		"Pepa's door: 41.40338, 2.17403",
		"[2.17403, 41.40338]",
		`41°24'12.2"N 2°10'26.5"E`,
		"41° 24′ 12,2″ N, 2° 10′ 26,5″ E",
		"41 24.2028, 2 10.4418",
		"geo:41.40338,2.17403?z=17",
		"geo:0,0?q=41.40338,2.17403(Can%20Prova)",
		"https://www.google.com/maps/@41.40338,2.17403,17z",
		"https://www.google.com/maps/place/Bar+7/@41.39,2.15,14z/data=!4m6!3m5!8m2!3d41.40338!4d2.17403!16s",
		"https://www.google.com/maps/search/?api=1&query=41.40338%2C2.17403",
		"maps.apple.com/?address=Mallorca%20401&ll=41.40338,2.17403&q=Bar",
		"https://www.openstreetmap.org/?mlat=41.40338&mlon=2.17403#map=15/41.39/2.15",
		"https://www.openstreetmap.org/#map=19/41.40338/2.17403",
	]) {
		const point = parseCoordinates(text);
		assert.ok(point && metresBetween(point, DOOR) < 2, `${text} gave ${JSON.stringify(point)}`);
	}
});

test("what holds no coordinates gives none", () => {
	for (const text of [
		"",
		"41.40338",
		"41.40338, 2.17403, 17",
		"41.4, 2.17, 41.5, 2.18",
		`41°74'12"N 2°10'26"E`,
		"https://maps.app.goo.gl/a41b24c2d10",
		"https://www.google.com/maps/place/Carrer+41+2",
		"1".repeat(5000),
	])
		assert.equal(parseCoordinates(text), null, text);
});

test("south and west are not mistaken for Barcelona", () => {
	for (const text of [
		"41.40338, -2.17403",
		"41.40338, \u22122.17403",
		"41.40338N 2.17403W",
		`41°24'12"S 2°10'26"E`,
		"-41 24.2, 2 10.4",
	])
		assert.equal(isInBarcelona(parseCoordinates(text)), false, text);
});

test("a tapped pin survives being written into the field", () => {
	const between = (min, max) => fc.double({ min, max, noNaN: true });
	const { south, north, west, east } = BARCELONA;
	fc.assert(
		fc.property(
			fc.record({ lat: between(south, north), lng: between(west, east) }),
			(point) => metresBetween(parseCoordinates(coordinatesText(point)), point) < 1,
		),
		{ seed: 5 },
	);
});
