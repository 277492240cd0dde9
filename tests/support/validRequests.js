import { issueCode } from "../../functions/accounts/codes.js";
import createBooking from "../../functions/bookings/createBooking.js";
import { addDays, madridDate } from "../../functions/domain/time.js";
import uploadPhoto from "../../functions/media/uploadPhoto.js";
import exportTranslations from "../../functions/sheets/exportTranslations.js";
import { REQUEST } from "./bookings.js";
import { addUser, read, uniqueId } from "./fixtures.js";
import { addKitchen, plainImage } from "./kitchen.js";
import { addSection, entriesFor, statuses } from "./menus.js";
import { base64Of, bytesOf, translatedXliff } from "./sheets.js";

const pictureOf = async (side) => base64Of(await plainImage(side, side).jpeg().toBuffer());

const codeFor = async (context, purpose, { uid, email }) => {
	let sent;
	await issueCode(context, { purpose, uid, email }, (code) => (sent = code));
	return sent;
};

/**
 * Adds two restaurants with their people, and returns `callers` by name and `requests`: for each
 * callable, `[who may send it, its data]`. Every request succeeds on this data as it is left here,
 * sets every optional field that it can, and changes something unless the callable only reads.
 */
export const addValidRequests = async (context) => {
	const token = uniqueId();
	const untranslated = { translationStatus: statuses("done", { fr: "missing" }) };
	const [own, other, visitor] = await Promise.all([
		addKitchen(context, [{ originalName: "Flan", ...untranslated }, {}]),
		addKitchen(context, [{}], { status: "draft", times: [] }),
		addUser(context, { emailVerified: false, displayName: "", pushToken: token }),
	]);
	const { restaurantId, restaurant, manager, editor, call } = own;
	const callers = { signedOut: null, visitor, manager, otherManager: other.manager, editor };
	const ANYONE = Object.keys(callers);
	const SIGNED_IN = ANYONE.slice(1);
	const [GUEST, MANAGER, EDITOR] = [["visitor"], ["manager"], ["editor"]];
	const STAFF = [...MANAGER, ...EDITOR];

	const date = addDays(madridDate(context.clock.now()), 4);
	const table = { date, time: "21:00", partySize: 2 };
	const booking = { ...REQUEST, ...table, restaurantId, note: "Terrace", allergens: ["nuts"] };
	const { sections, dishes } = await addSection(context, restaurantId, []);
	const [booked, { url }, exported, verifyCode, recoveryCode] = await Promise.all([
		createBooking(context, visitor, { ...booking, date: addDays(date, 1) }),
		call(uploadPhoto, manager, { fileBase64: await pictureOf(8) }),
		call(exportTranslations, editor, { language: "fr", format: "xliff" }),
		codeFor(context, "verify", visitor),
		codeFor(context, "recover", other.manager),
	]);
	const { menuRevision } = await read(context, `restaurants/${restaurantId}`);
	const bookingId = booked.id;
	const seen = { slotTime: Date.parse(booked.slotTime), partySize: 2 };
	const dish = { restaurantId, dishId: dishes[0].id };
	const section = { restaurantId, sectionId: sections[1].id };
	const place = {
		name: "Can Nou",
		address: "Carrer Nou, 2",
		neighbourhood: restaurant.neighbourhood,
		lat: 41.4,
		lng: 2.15,
		placeRef: "gracia",
		priceLevel: 3,
		cuisines: ["tapas"],
	};
	const upload = (fileName, file) => ({
		restaurantId,
		fileName,
		fileBase64: base64Of(file),
		dryRun: false,
	});

	const requests = {
		createProfile: [SIGNED_IN, { displayName: "Minji", language: "ko" }],
		requestCode: [
			ANYONE,
			{ purpose: "recover", email: manager.email, language: "de", requestId: uniqueId() },
		],
		verifyAddress: [GUEST, { code: verifyCode }],
		recoverAccount: [
			ANYONE,
			{ email: other.manager.email, code: recoveryCode, password: "a new password" },
		],
		deleteAccount: [SIGNED_IN, {}],
		assignManager: [EDITOR, { restaurantId, email: editor.email }],
		removeManager: [EDITOR, { restaurantId, userId: manager.uid }],
		listManagers: [EDITOR, { restaurantId }],
		registerPushToken: [SIGNED_IN, { token, platform: "ios" }],
		clearPushToken: [ANYONE, { token }],

		getAvailability: [ANYONE, { restaurantId, date, partySize: 2, bookingId, byPhone: false }],
		findTables: [ANYONE, { ...table, restaurantIds: [restaurantId] }],
		createBooking: [SIGNED_IN, { ...booking, bookingId: uniqueId() }],
		createPhoneBooking: [MANAGER, { ...booking, bookingId: uniqueId() }],
		changeBooking: [GUEST, { ...table, bookingId }],
		cancelBooking: [GUEST, { bookingId }],
		setBookingStatus: [MANAGER, { bookingId, status: "declined", reason: "Full", seen }],
		listStandingBookings: [EDITOR, { restaurantId }],

		saveSection: [STAFF, { restaurantId, sectionId: uniqueId(), title: "Postres" }],
		moveSection: [STAFF, { ...section, index: 0 }],
		deleteSection: [STAFF, section],
		saveDish: [
			EDITOR,
			{
				...dish,
				sectionId: sections[0].id,
				revision: 0,
				originalName: "Flam",
				name: "Flan de huevo",
				description: "Con nata.",
				priceCents: 600,
				priceUnit: "person",
				minPersons: 2,
				portion: { kind: "half", priceCents: 350 },
				ingredients: ["huevo"],
				allergens: ["eggs"],
				noListedAllergens: false,
				traces: ["nuts"],
				photoUrl: url,
				isLocalSpeciality: true,
				localNote: "De la abuela.",
			},
		],
		moveDish: [STAFF, { ...dish, ...section, index: 0 }],
		setSoldOut: [STAFF, { ...dish, soldOut: true }],
		deleteDish: [STAFF, dish],
		uploadPhoto: [STAFF, { restaurantId, fileBase64: await pictureOf(16), uploadId: uniqueId() }],
		removePhoto: [STAFF, { restaurantId, url }],

		createRestaurant: [EDITOR, { ...place, restaurantId: uniqueId() }],
		saveRestaurant: [
			EDITOR,
			{
				...place,
				restaurantId,
				revision: menuRevision,
				phone: "+34931234567",
				description: "Tapas de barrio.",
				hours: [{ weekday: 5, open: "20:00", close: "01:00" }],
				closures: [{ from: date, to: date }],
				photoUrls: [url],
				moods: ["lively"],
				collections: ["locals"],
			},
		],
		publishRestaurant: [EDITOR, { restaurantId: other.restaurantId }],
		unpublishRestaurant: [EDITOR, { restaurantId }],
		saveTranslation: [
			EDITOR,
			{
				restaurantId,
				kind: "dish",
				itemId: dish.dishId,
				language: "fr",
				entries: entriesFor("dish", dishes[0], "fr"),
			},
		],

		exportMenu: [STAFF, { restaurantId, template: false }],
		importMenu: [
			MANAGER,
			upload(
				"carta.csv",
				"Sección;Plato;Precio;Alérgenos\nEntrantes;Flan;6;huevo\nPanes;Pan;2;gluten",
			),
		],
		exportTranslations: [EDITOR, { restaurantId, language: "fr", format: "xliff" }],
		importTranslations: [
			EDITOR,
			{
				...upload(
					"fr.xlf",
					translatedXliff(bytesOf(exported), (es) => `${es} [fr]`),
				),
				language: "fr",
			},
		],
	};
	return { callers, requests };
};
