import { createBookingCopies } from "./bookingCopies.js";
import { createSavedCopies, PERSONAL } from "./savedCopies.js";
import { createSettings } from "./settings.js";
import { createStorage } from "./storage.js";

/** All that Taula keeps on the phone. If the store fails, the app carries on from memory. */
export const createPersisted = (store, clock, migrations) => {
	const storage = createStorage(store, clock, migrations);
	const copies = createSavedCopies(storage, clock);
	return {
		settings: createSettings(storage),
		copies,
		bookings: createBookingCopies(copies),
		forgetViewedPages: (restaurantId) =>
			copies.forget((key) => key.startsWith(`restaurant/${restaurantId}/`)),
		forgetPersonal: () => copies.forget((key) => key.startsWith(PERSONAL)),
	};
};
