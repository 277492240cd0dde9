import { createCatalogue } from "../../functions/domain/finder.js";
import { wordsOf } from "../../functions/domain/text.js";
import resources from "../locales";
import { neighbourhoodNames } from "./neighbourhoods";

// A cuisine is found by its name in any of the languages, whichever one the app is in.
const cuisineNames = (code) =>
	Object.values(resources)
		.flatMap(({ common }) => [common.cuisines?.[code], common.cuisineWords?.[code]])
		.filter(Boolean)
		.join(" ") || code;

const textsOf = (card) => [
	card.name,
	...neighbourhoodNames(card.neighbourhood),
	...card.cuisines.map(cuisineNames),
];

const FILLERS = Object.values(resources).flatMap(({ common }) =>
	wordsOf(common.searchFillers ?? ""),
);

export const catalogueOf = (cards) => createCatalogue(cards, textsOf, FILLERS);
