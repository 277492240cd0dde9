import AsyncStorage from "@react-native-async-storage/async-storage";
import { collection, doc } from "firebase/firestore";
import { createAccountService } from "./account";
import { createBookingsService } from "./bookings";
import { device } from "./device";
import { createEditorialService } from "./editorial";
import { createFavouritesService } from "./favourites";
import { createGuideService } from "./guide";
import { location } from "./location";
import { createManageService } from "./manage";
import { createPersisted } from "./persisted";
import { photoPicker } from "./photoPicker";
import { createStaffService } from "./staff";

/** `gateways` are what an entry point chooses: calendar, clock, files, media, operator, push, Map. */
export const createServices = ({ firebase, ...gateways }) => ({
	device,
	location,
	photoPicker,
	persisted: createPersisted(AsyncStorage, gateways.clock),
	account: createAccountService(firebase),
	bookings: createBookingsService(firebase),
	editorial: createEditorialService(firebase),
	favourites: createFavouritesService(firebase),
	guide: createGuideService(firebase),
	manage: createManageService(firebase),
	sheets: firebase.callables(
		"importMenu",
		"exportMenu",
		"importTranslations",
		"exportTranslations",
	),
	staff: createStaffService(firebase),
	newId: () => doc(collection(firebase.db, "ids")).id,
	reconnect: firebase.reconnect,
	...gateways,
});
