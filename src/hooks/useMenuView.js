import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { findById } from "../../functions/domain/menu.js";
import { createTextIndex } from "../../functions/domain/textIndex.js";
import { blockingGapsOf, rowsOf } from "../utils/menuRows";

const textsOf = ({ originalName, name, ingredients }) => [
	originalName,
	...Object.values(name),
	...ingredients.map(({ es }) => es),
];

/** The editor's rows for its search text and its tab: everything, a kind of dish, or one section. */
const useMenuView = (menu, today) => {
	const { t } = useTranslation("menuEditor");
	const [text, setText] = useState("");
	const [chosen, setTab] = useState("all");

	const query = useDeferredValue(text.trim());
	const searching = query !== "";
	const search = useMemo(
		() => searching && createTextIndex(menu.dishes, textsOf),
		[menu.dishes, searching],
	);

	const isPublished = menu.restaurant.status === "published";
	const filters = {
		incomplete: (dish) => blockingGapsOf(dish, isPublished).length > 0,
		soldOut: (dish) => dish.soldOutOn === today,
	};
	const tabs = [
		{ value: "all", label: t("filters.all") },
		...Object.entries(filters)
			.map(([value, passes]) => ({
				value,
				label: t(`filters.${value}`),
				badge: menu.dishes.filter(passes).length,
			}))
			.filter(({ badge }) => badge > 0),
		...menu.sections.map(({ id, title }) => ({ value: id, label: title.es })),
	];
	const tab = tabs.some(({ value }) => value === chosen) ? chosen : "all";

	const section = findById(menu.sections, tab);
	const found = search ? search(query) : menu.dishes;
	const rows = rowsOf(
		{
			sections: section ? [section] : menu.sections,
			dishes: filters[tab] ? found.filter(filters[tab]) : found,
		},
		{ keepEmpty: !searching && !filters[tab] },
	);

	const type = (typed) => {
		setText(typed);
		// A search that began inside one tab would seem to miss the dishes of the others.
		if (!searching) setTab("all");
	};

	const showSection = (id) => {
		setText("");
		setTab(id);
	};

	return {
		text,
		setText: type,
		tabs,
		tab,
		setTab,
		showSection,
		sectionId: section?.id,
		rows,
		isPublished,
	};
};

export default useMenuView;
