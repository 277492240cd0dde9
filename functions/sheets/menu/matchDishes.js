import { findById } from "../../domain/menu.js";
import { keyOf } from "../files/cells.js";

const sameId = (row, dish) => row.id === dish.id;
const sameName = (row, dish) => row.name === dish.name;
const eitherName = (row, dish) => sameName(row, dish) || row.name === dish.spanishName;
const sameSection = (row, dish) => row.section === dish.section;

// Surest first. A name in its section beats an id, which a copied or re-sorted row carries along.
const RULES = [
	(row, dish) => sameId(row, dish) && sameName(row, dish) && sameSection(row, dish),
	(row, dish) => sameName(row, dish) && sameSection(row, dish),
	(row, dish) => sameId(row, dish) && sameName(row, dish),
	sameId,
	(row, dish) => eitherName(row, dish) && sameSection(row, dish),
	eitherName,
];

/** The rows, each with the `stored` dish that it means, or a problem where that is in doubt. */
export const matchDishes = (menu, rows) => {
	const dishes = menu.dishes.map((stored) => ({
		stored,
		id: stored.id,
		name: keyOf(stored.originalName),
		spanishName: keyOf(stored.name.es),
		section: keyOf(findById(menu.sections, stored.sectionId).title.es),
	}));
	const keys = rows.map(({ at, fields, heading }) => ({
		at,
		id: fields.id,
		name: fields.originalName && keyOf(fields.originalName),
		section: keyOf(heading ?? ""),
		namesSection: Boolean(fields.section),
	}));

	const free = new Set(dishes);
	for (const rule of RULES) {
		for (const key of keys.filter(({ stored }) => !stored)) {
			const [only, another] = [...free].filter((dish) => rule(key, dish));
			if (!only || another) continue;
			key.stored = only.stored;
			free.delete(only);
		}
	}

	const doubtAbout = (key, index) => {
		const twin = keys.find(
			(other, at) =>
				(other.stored || at < index) && sameName(key, other) && sameSection(key, other),
		);
		if (twin) return [{ reason: "dish-repeated", otherRow: twin.at.row }];
		const couldBe = (dish) =>
			eitherName(key, dish) && (sameSection(key, dish) || !key.namesSection);
		return [...free].some(couldBe) ? [{ reason: "dish-ambiguous" }] : [];
	};
	return rows.map((row, index) => {
		const { stored, name } = keys[index];
		const isNew = ({ reason }) => !row.problems.some((problem) => problem.reason === reason);
		const doubts = stored || !name ? [] : doubtAbout(keys[index], index).filter(isNew);
		return { ...row, stored, problems: [...row.problems, ...doubts] };
	});
};
