import exportTranslations from "../../../functions/sheets/exportTranslations.js";
import { read, uniqueId } from "../../support/fixtures.js";
import { bytesOf, translatedXliff } from "../../support/sheets.js";
import { button, checkbox, radio, text } from "../phones.js";
import { picks, t, taps, types } from "./steps.js";

const saved = (page) => page.getByText(t("saved"), { exact: true });
const CURATION = new RegExp(`^${t("editorial:curation.title")}`);

/** For a complete draft, and an `owner` who is not yet its manager. */
export const guideForms = ({ server, kitchen: { restaurantId, manager }, owner }) => {
	const name = `Can ${uniqueId()}`;
	const namesakes = server.db.collection("restaurants").where("name", "==", name);
	const its = (field) => async () => (await read(server, `restaurants/${restaurantId}`))[field];
	const removal = ({ email }) => t("editorial:managers.removeNamed", { name: email });
	return {
		"create a restaurant": {
			source: ["NewRestaurantScreen"],
			sends: "createRestaurant",
			path: "/editorial/new",
			fill: async (page) => {
				await taps(new RegExp(`^${t("neighbourhood.choose")}`))(page);
				await page.getByRole("searchbox").fill("gothic");
				await radio(page, /Gòtic/).click();
				await types({
					[t("editorial:create.name")]: name,
					[t("editorial:place.address")]: "Carrer Nou, 7",
				})(page);
				await checkbox(page, t("cuisines.catalan")).click();
			},
			submit: taps(t("editorial:create.action")),
			done: (page) => button(page, CURATION),
			stored: async () => (await namesakes.get()).size,
			expected: 1,
		},
		"moods and collections": {
			source: ["CurationModal", "useRestaurantFields"],
			sends: "saveRestaurant",
			path: `/editorial/${restaurantId}`,
			fill: (page) => taps(CURATION)(page).then(() => checkbox(page, t("moods.lively")).click()),
			submit: taps(t("save")),
			done: saved,
			stored: its("moods"),
			expected: ["cosy", "lively"],
		},
		"the place": {
			source: ["PlaceForm"],
			sends: "saveRestaurant",
			path: `/editorial/${restaurantId}/place`,
			fill: types({ [t("editorial:place.address")]: "Carrer Vell, 2" }),
			submit: taps(t("save")),
			done: saved,
			stored: its("address"),
			expected: "Carrer Vell, 2",
		},
		"assign a manager": {
			source: ["AssignManagerForm"],
			sends: "assignManager",
			path: `/editorial/${restaurantId}/managers`,
			fill: async (page) => {
				await button(page, removal(manager)).waitFor();
				await types({ [t("editorial:managers.email")]: owner.email })(page);
			},
			submit: taps(t("editorial:managers.assign")),
			done: (page) => button(page, removal(owner)),
			stored: its("managerIds"),
			expected: [manager.uid, owner.uid],
		},
		"remove a manager": {
			source: ["ManagerList"],
			sends: "removeManager",
			submit: taps(removal(owner), t("editorial:managers.remove")),
			done: (page) => page.getByRole("button", { name: removal(manager), disabled: false }),
			stored: its("managerIds"),
			expected: [manager.uid],
		},
		publish: {
			source: ["PublishChecklistScreen"],
			sends: "publishRestaurant",
			path: `/editorial/${restaurantId}/publish`,
			submit: taps(t("editorial:publish.action")),
			done: (page) => text(page, t("editorial:publish.live")),
			stored: its("status"),
			expected: "published",
		},
		unpublish: {
			sends: "unpublishRestaurant",
			submit: taps(t("editorial:unpublish.action"), t("editorial:unpublish.action")),
			done: (page) => text(page, t("editorial:unpublish.done")),
			stored: its("status"),
			expected: "unpublished",
		},
	};
};

/** For a menu whose one dish, Sopa, lacks French and German. */
export const translationForms = ({ kitchen }) => {
	const { restaurantId, editor, dishes } = kitchen;
	const nameIn = (language) => async () => (await kitchen.stored(dishes[0])).name[language];
	const germanFile = async () => {
		const sent = await kitchen.call(exportTranslations, editor, {
			language: "de",
			format: "xliff",
		});
		return translatedXliff(bytesOf(sent), (spanish) => spanish === "Sopa" && "Suppe");
	};
	return {
		"translate a dish": {
			source: ["TranslationCard", "useTranslationForm"],
			sends: "saveTranslation",
			path: `/editorial/${restaurantId}/translate?language=fr`,
			fill: types({ [t("editorial:queue.fields.name")]: "Soupe" }),
			submit: taps(t("editorial:queue.saveAndNext")),
			done: (page) => text(page, t("editorial:queue.allDone", { language: t("languages.fr") })),
			stored: nameIn("fr"),
			expected: "Soupe",
		},
		"export translations": {
			source: ["TranslationExportCard"],
			sends: "exportTranslations",
			fails: "unreachable",
			patience: "transfer",
			path: `/editorial/${restaurantId}/files?language=de`,
			submit: taps(t("sheets:translations.export")),
			done: (page) => text(page, t("sheets:translations.words", { count: 1 })),
		},
		"import translations": {
			source: ["TranslationFilesScreen"],
			sends: "importTranslations",
			patience: "transfer",
			fill: async (page) => {
				await picks(t("sheets:choose"), "de.xlf", "text/xml", germanFile())(page);
				await text(page, "Suppe").waitFor();
			},
			submit: taps(t("sheets:translations.apply", { count: 1 })),
			done: (page) => text(page, t("sheets:translations.imported")),
			stored: nameIn("de"),
			expected: "Suppe",
		},
	};
};
