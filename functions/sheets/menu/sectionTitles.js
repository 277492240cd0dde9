import { wordsOf } from "../../domain/text.js";
import { filledIn } from "../files/cells.js";
import { cellUnder, columnFor } from "./columns.js";

const SECTION_WORDS = new Set(
	wordsOf(`entrantes entrants starters aperitivos aperitius primeros primers segundos segons
		principales principals mains tapas tapes raciones racions picar compartir ensaladas amanides
		salads sopas sopes soups arroces arrossos pastas carnes carns pescados peixos mariscos
		bocadillos entrepans guarniciones sides postres desserts bebidas begudes drinks vinos vins wines
		cervezas cerveses refrescos`),
);
const LINKS = new Set(wordsOf("y i and para per a platos plats los las nuestros nuestras"));

const isUsualTitle = (name) => {
	const words = wordsOf(name).filter((word) => !LINKS.has(word));
	return words.length > 0 && words.every((word) => SECTION_WORDS.has(word));
};

const isInCapitals = (name) => /\p{Lu}/u.test(name) && !/\p{Ll}/u.test(name);

/**
 * The rows that hold a section's title in the dishes' column. A name alone may be a dish that lacks
 * its price, so it has to be a usual title, or share with one the capitals that no dish has.
 */
export const titleRowsOf = ({ columns, rows }) => {
	if (columnFor(columns, "section")) return new Set();
	const nameOf = ({ cells }) => cellUnder(columns, "originalName", cells);
	const isDish = (row) => row && filledIn(row.cells).length > 1;
	const isUsual = (row) => !isDish(row) && isUsualTitle(nameOf(row));
	const inCapitals = rows.filter((row) => isInCapitals(nameOf(row)));
	const capitalsMarkTitles = inCapitals.some(isUsual) && !inCapitals.some(isDish);
	return new Set(
		rows.filter(
			(row, at) =>
				isUsual(row) || (capitalsMarkTitles && isInCapitals(nameOf(row)) && isDish(rows[at + 1])),
		),
	);
};
