import { CUISINES } from "../../functions/domain/codes.js";
import { createCatalogue } from "../../functions/domain/finder.js";
import { wordsOf } from "../../functions/domain/text.js";
import resources from "../locales";
import { neighbourhoodNames } from "./neighbourhoods";

// A cuisine is found by its name in any of the languages, whichever one the app is in.
const CUISINE_NAMES = new Map(
	CUISINES.map((code) => [
		code,
		Object.values(resources)
			.flatMap(({ common }) => [common.cuisines[code], common.cuisineWords[code]])
			.filter(Boolean)
			.join(" "),
	]),
);

const textsOf = (card) => [
	card.name,
	...neighbourhoodNames(card.neighbourhood),
	...card.cuisines.map((code) => CUISINE_NAMES.get(code) ?? code),
];

const FILLERS = Object.values(resources).flatMap(({ common }) => wordsOf(common.searchFillers));

export const catalogueOf = (cards) => createCatalogue(cards, textsOf, FILLERS);
