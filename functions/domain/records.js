/** What a field means when a document lacks it, by collection. */
const DEFAULTS = {
	users: {
		displayName: "",
		phone: null,
		language: "en",
		roles: ["visitor"],
		allergens: [],
		pushToken: null,
		pushPlatform: null,
		notifications: true,
		signInsValidFrom: 0,
	},
	restaurants: {
		description: {},
		cuisines: [],
		moods: [],
		collections: [],
		phone: null,
		hours: [],
		closures: [],
		photoUrls: [],
		managerIds: [],
		menuRevision: 0,
		menuSummary: {
			allergenMasks: [],
			dishCount: 0,
			sectionCount: 0,
			hiddenCount: 0,
			untranslated: {},
		},
	},
	dishes: {
		name: {},
		description: {},
		ingredients: [],
		allergens: [],
		noListedAllergens: false,
		traces: [],
		photoUrl: "",
		isLocalSpeciality: false,
		localNote: null,
		priceUnit: "dish",
		minPersons: null,
		portion: null,
		soldOutOn: null,
		translationStatus: {},
		revision: 0,
	},
	bookings: { userId: null, guestName: "", guestPhone: "", note: "", allergens: [] },
};

export const withDefaults = (collection, fields) => ({ ...DEFAULTS[collection], ...fields });

/**
 * A document snapshot, of the app's SDK or the server's, as plain data: its id, its defaults filled
 * in and its timestamps in milliseconds. Null where the document does not exist.
 */
export const toRecord = (snapshot) => {
	const fields = snapshot.data();
	if (!fields) return null;
	const record = withDefaults(snapshot.ref.parent.id, { ...fields, id: snapshot.id });
	for (const [name, value] of Object.entries(fields)) {
		if (typeof value?.toMillis === "function") record[name] = value.toMillis();
	}
	return record;
};
