const MEGABYTE = 1024 * 1024;

/** Every stated limit. Messages quote them as `{{limits.<name>}}`. */
export const LIMITS = {
	nameLength: 60,
	noteLength: 200,
	titleLength: 200,
	textLength: 2000,
	partySize: 12,
	daysAhead: 60,
	leadHours: 1,
	cancelHours: 2,
	reminderHours: 4,
	completeHours: 3,
	contactDays: 30,
	upcomingBookings: 20,
	dishes: 400,
	sections: 40,
	ingredients: 60,
	priceCents: 100_000,
	menuBytes: 800 * 1024,
	photoBytes: 2 * MEGABYTE,
	photoPixels: 1600,
	uploadPixels: 8000,
	restaurantPhotos: 10,
	fileBytes: 2 * MEGABYTE,
	shifts: 28,
	closures: 30,
	covers: 5000,
	tablesPage: 20,
	passwordLength: 8,
	codesPerHour: 5,
	codeTries: 5,
	codeMinutes: 15,
};

/** The most values that Firestore takes in the `in` and `array-contains-any` of one query. */
export const MOST_DISJUNCTIONS = 30;
