export const SHARD_COUNT = 16;
export const MANIFEST_ID = "manifest";

export const SHARD_IDS = Array.from({ length: SHARD_COUNT }, (_, number) => `shard-${number}`);

/** What lists, search and the map need of a restaurant. */
export const cardOf = (restaurant) => ({
	id: restaurant.id,
	name: restaurant.name,
	lat: restaurant.lat,
	lng: restaurant.lng,
	neighbourhood: restaurant.neighbourhood,
	priceLevel: restaurant.priceLevel,
	cuisines: restaurant.cuisines,
	moods: restaurant.moods,
	collections: restaurant.collections,
	photoUrl: restaurant.photoUrls[0] ?? restaurant.menuSummary.photoUrl ?? "",
	hours: restaurant.hours,
	closures: restaurant.closures,
	allergenMasks: restaurant.menuSummary.allergenMasks,
});

// A stored card is a row of these fields. Phones keep rows, so new fields go at the end.
const COLUMNS = [
	"id",
	"name",
	"lat",
	"lng",
	"neighbourhood",
	"priceLevel",
	"cuisines",
	"moods",
	"collections",
	"photoUrl",
	"hours",
	"closures",
	"allergenMasks",
];

export const packCards = (cards) =>
	JSON.stringify(
		cards.map((card) => {
			const packed = {
				...card,
				hours: card.hours.map(({ weekday, open, close }) => `${weekday}${open}${close}`),
				closures: card.closures.map(({ from, to }) => [from, to]),
			};
			return COLUMNS.map((column) => packed[column]);
		}),
	);

export const unpackCards = (json) =>
	JSON.parse(json).map((row) => {
		const card = Object.fromEntries(COLUMNS.map((column, index) => [column, row[index]]));
		card.hours = card.hours.map((shift) => ({
			weekday: Number(shift[0]),
			open: shift.slice(1, 6),
			close: shift.slice(6),
		}));
		card.closures = card.closures.map(([from, to]) => ({ from, to }));
		return card;
	});
