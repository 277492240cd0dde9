import { readMenu } from "../../../functions/menus/readMenu.js";
import { plainImage } from "../../support/kitchen.js";
import { button, heading, tab, text } from "../phones.js";
import { picks, t, taps, types } from "./steps.js";

const options = (name) => t("menuEditor:dish.options", { name });
const moveDown = (name) => t("menuEditor:order.down", { name });
const isLast = (name) => (page) =>
	page.getByRole("button", { name: moveDown(name), disabled: true });

/** For a menu whose one section, Entrantes, holds Bombes and Flam. */
export const menuForms = ({ server, kitchen: { restaurantId } }) => {
	const menu = () => readMenu(server, restaurantId);
	const sections = async () => (await menu()).sections.map(({ title }) => title.es);
	const dishes = async () =>
		(await menu()).dishes.map(
			({ originalName, soldOutOn, photoUrl }) =>
				originalName + (soldOutOn ? " sold out" : "") + (/\/photo\//.test(photoUrl) ? " shot" : ""),
		);
	return {
		"add a section": {
			source: ["SectionModal"],
			sends: "saveSection",
			path: `/menu-editor/${restaurantId}`,
			fill: async (page) => {
				await taps(t("menuEditor:addSection"))(page);
				await types({ [t("menuEditor:section.title")]: "Postres" })(page);
			},
			submit: taps(t("save")),
			done: (page) => heading(page, "Postres"),
			stored: sections,
			expected: ["Entrantes", "Postres"],
		},
		"upload a photo": {
			source: ["usePhotoPicker"],
			sends: "uploadPhoto",
			fails: "unreachable",
			patience: "transfer",
			fill: async (page) => {
				await taps(t("menuEditor:addDishTo", { name: "Postres" }))(page);
				await types({
					[t("menuEditor:form.price")]: "6.50",
					[t("menuEditor:fields.originalName")]: "Mató",
					[t("menuEditor:fields.name")]: "Requesón",
				})(page);
			},
			submit: picks(
				t("menuEditor:photo.gallery"),
				"dish.jpg",
				"image/jpeg",
				plainImage(80, 60).jpeg().toBuffer(),
			),
			retry: taps(t("retry")),
			done: (page) => page.getByRole("img", { name: t("menuEditor:photo.ofDish") }),
		},
		"add a dish": {
			source: ["DishForm", "useDishForm"],
			sends: "saveDish",
			fill: types({ [t("menuEditor:fields.description")]: "Con miel." }),
			submit: taps(t("save")),
			done: (page) => button(page, options("Mató")),
			stored: dishes,
			expected: ["Bombes", "Flam", "Mató shot"],
		},
		"sell a dish out": {
			source: ["useMenuEdits"],
			sends: "setSoldOut",
			submit: async (page) => {
				await taps(options("Mató"))(page);
				await page.getByRole("switch", { name: t("soldOut") }).click();
			},
			done: (page) => tab(page, new RegExp(t("menuEditor:filters.soldOut"))),
			stored: dishes,
			expected: ["Bombes", "Flam", "Mató sold out shot"],
		},
		"move a dish": {
			sends: "moveDish",
			fill: (page) =>
				taps(t("menuEditor:order.start"))(page).then(() => tab(page, "Entrantes").click()),
			submit: taps(moveDown("Bombes")),
			done: isLast("Bombes"),
			stored: dishes,
			expected: ["Flam", "Bombes", "Mató sold out shot"],
		},
		"move a section": {
			sends: "moveSection",
			fill: (page) => tab(page, t("menuEditor:order.sections")).click(),
			submit: taps(moveDown("Entrantes")),
			done: isLast("Entrantes"),
			stored: sections,
			expected: ["Postres", "Entrantes"],
		},
		"delete a dish": {
			sends: "deleteDish",
			fill: taps(t("done")),
			submit: taps(options("Mató"), t("menuEditor:dish.delete"), t("delete")),
			done: (page) => text(page, t("dishes", { count: 2 })).first(),
			stored: dishes,
			expected: ["Flam", "Bombes"],
		},
		"delete a section": {
			sends: "deleteSection",
			submit: taps(
				t("menuEditor:section.editNamed", { name: "Postres" }),
				t("menuEditor:section.delete"),
				t("delete"),
			),
			done: (page) => heading(page, "Entrantes"),
			stored: sections,
			expected: ["Entrantes"],
		},
		"export the menu": {
			source: ["MenuDownloads"],
			sends: "exportMenu",
			fails: "unreachable",
			patience: "transfer",
			path: `/manage/${restaurantId}/import`,
			submit: taps(new RegExp(t("sheets:menu.export"))),
			done: (page) => page.getByRole("button", { name: t("sheets:menu.export"), disabled: false }),
		},
		"preview a menu file": {
			source: ["useFileImport"],
			sends: "importMenu",
			fails: "unreachable",
			patience: "transfer",
			submit: picks(
				t("sheets:choose"),
				"carta.csv",
				"text/csv",
				"Sección;Plato;PVP\nFrutas;Piña;4",
			),
			retry: taps(t("retry")),
			done: (page) => text(page, "Piña").first(),
		},
		"import a menu": {
			source: ["MenuImportScreen"],
			sends: "importMenu",
			patience: "transfer",
			submit: taps(t("sheets:menu.apply", { count: 1 })),
			done: (page) => text(page, t("sheets:menu.next")),
			stored: dishes,
			expected: ["Flam", "Bombes", "Piña"],
		},
	};
};
