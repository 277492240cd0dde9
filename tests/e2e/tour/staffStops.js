import exportTranslations from "../../../functions/sheets/exportTranslations.js";
import { bytesOf, translatedXliff } from "../../support/sheets.js";
import {
	editAddressMeanwhile,
	editDishMeanwhile,
	fieldStaysAboveKeyboard,
	firstErrorIsInView,
	goOffline,
	intercept,
	questionHasFocus,
	tap,
	type,
	upload,
} from "./steps.js";

const MANAGE = "/manage/:restaurant";
const MENU = "/menu-editor/:restaurant";
const DISH = `${MENU}/dish?dishId=:dish`;
const EDITORIAL = "/editorial/:restaurant";
const ANY = /./;

const menuFile = (...rows) => ["Sección;Plato;Precio;Ingredientes;Alérgenos", ...rows].join("\n");

const importOneDish = (tour) => tap(new RegExp(tour.t("sheets:menu.apply", { count: 1 })))(tour);

const translatedFile = async ({ server, ids, logins }) => {
	const input = { restaurantId: ids.restaurant, language: "fr", format: "xliff" };
	const file = await exportTranslations(server, logins.editor, input);
	return translatedXliff(bytesOf(file), () => "Recette de la maison");
};

const standingBookings = ({ page, ids }) =>
	intercept("unpublishRestaurant", (route) =>
		route.fulfill({
			json: {
				result: {
					bookings: [
						{
							id: "one",
							slotTime: Date.parse(`${ids.day}T19:00Z`),
							partySize: 2,
							status: "confirmed",
						},
					],
				},
			},
		}),
	)({ page });

export default {
	manager: {
		Manage: ["/manage"],
		"Manage/new": ["/manage?restaurantId=:empty"],
		"Manage/restaurants": ["/manage", tap(/La Fonda/)],
		Inbox: [`${MANAGE}/inbox`],
		"Inbox/confirmed": [`${MANAGE}/inbox?tab=confirmed`],
		"Inbox/past": [`${MANAGE}/inbox?tab=past`],
		"Inbox/emptyDay": [`${MANAGE}/inbox?date=:closedDay`],
		"Inbox/decline": [
			`${MANAGE}/inbox`,
			tap("manage:moves.declined"),
			type(ANY, ""),
			fieldStaysAboveKeyboard,
		],
		"Inbox/noShow": [
			`${MANAGE}/inbox?tab=confirmed`,
			tap("manage:moves.no_show"),
			questionHasFocus,
		],
		PhoneBooking: [`${MANAGE}/phone-booking?date=:day`],
		RestaurantProfile: [`${MANAGE}/profile`],
		"RestaurantProfile/shifts": [`${MANAGE}/profile`, tap(/13:00/)],
		"RestaurantProfile/overwrite": [
			"/manage/:empty/profile",
			type("manage:profile.address", "Carrer Nou, 1"),
			editAddressMeanwhile,
			tap("save"),
			questionHasFocus,
		],
		Slots: [`${MANAGE}/slots`],
		"Slots/none": ["/manage/:empty/slots"],
		"Slots/add": [`${MANAGE}/slots`, tap("manage:slots.addTimes")],
		"Slots/copy": [`${MANAGE}/slots`, tap("manage:slots.copyTo")],
		Closures: [`${MANAGE}/closures`],
		"Closures/reopen": [`${MANAGE}/closures`, tap("manage:closures.remove")],
		MenuEditor: [MENU],
		"MenuEditor/empty": ["/menu-editor/:empty"],
		"MenuEditor/order": [MENU, tap("menuEditor:order.start")],
		"MenuEditor/options": [MENU, tap("menuEditor:dish.options")],
		"MenuEditor/delete": [MENU, tap("menuEditor:dish.options"), tap("menuEditor:dish.delete")],
		"MenuEditor/section": [MENU, tap("menuEditor:section.editNamed")],
		"MenuEditor/deleteSection": [
			MENU,
			tap("menuEditor:section.editNamed"),
			tap("menuEditor:section.delete"),
			questionHasFocus,
		],
		"MenuEditor/discard": [
			MENU,
			tap("menuEditor:addSection"),
			type(ANY, "Vinos"),
			tap("close"),
			questionHasFocus,
		],
		DishForm: [DISH],
		"DishForm/errors": [`${MENU}/dish`, tap("menuEditor:dish.saveAndAdd"), firstErrorIsInView],
		"DishForm/sections": [DISH, tap("menuEditor:fields.sectionId")],
		"DishForm/merge": [
			DISH,
			type(ANY, "Canelons de festa"),
			editDishMeanwhile,
			tap("menuEditor:conflict.review"),
		],
		MenuImport: [`${MANAGE}/import`],
		"MenuImport/review": [
			`${MANAGE}/import`,
			upload("carta.csv", menuFile("Postres;Flan;5;huevo, leche;huevos, leche")),
		],
		"MenuImport/fewerAllergens": [
			`${MANAGE}/import`,
			upload("carta.csv", menuFile("Platos principales;Canelons de rostit;14;pasta;gluten")),
			importOneDish,
			questionHasFocus,
		],
		"MenuImport/problems": [
			`${MANAGE}/import`,
			upload("carta.csv", menuFile("Del mar;Gambas;s/m;gamba;marisco")),
		],
		"Inbox/offline": [`${MANAGE}/inbox`, goOffline],
	},
	editor: {
		Editorial: ["/editorial"],
		"NewRestaurant/errors": ["/editorial/new", tap("editorial:create.action")],
		EditorialRestaurant: [EDITORIAL],
		"EditorialRestaurant/curation": [EDITORIAL, tap("editorial:curation.title")],
		RestaurantPlace: [`${EDITORIAL}/place`],
		RestaurantManagers: [`${EDITORIAL}/managers`],
		"RestaurantManagers/remove": [`${EDITORIAL}/managers`, tap("editorial:managers.removeNamed")],
		TranslationQueue: [`${EDITORIAL}/translate?language=fr`],
		"TranslationQueue/finished": [
			`${EDITORIAL}/translate`,
			tap("editorial:queue.finished", "radio"),
		],
		TranslationFiles: [`${EDITORIAL}/files?language=fr`],
		"TranslationFiles/review": [`${EDITORIAL}/files?language=fr`, upload("fr.xlf", translatedFile)],
		PublishChecklist: ["/editorial/:draft/publish", tap("editorial:publish.action")],
		"PublishChecklist/unpublish": [`${EDITORIAL}/publish`, tap("editorial:unpublish.action")],
		"PublishChecklist/standing": [
			`${EDITORIAL}/publish`,
			standingBookings,
			tap("editorial:unpublish.action"),
			tap("editorial:unpublish.action"),
		],
		Preview: ["/editorial/:draft/preview"],
		"Preview/dish": ["/editorial/:draft/preview", tap(/Escalivada/)],
		"Preview/restaurant": ["/editorial/:draft/preview", tap("guide:restaurant")],
	},
};
