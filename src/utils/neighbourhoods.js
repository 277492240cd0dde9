import { createTextIndex } from "../../functions/domain/textIndex.js";
// Area centroids from the boundaries of the Ajuntament de Barcelona (CartoBCN, 2020, CC BY).
import centres from "./data/neighbourhoods.json";
import { capitalised } from "./formats";

/** `name` is the official one, which restaurants store; `label` is the one that visitors know. */
export const NEIGHBOURHOODS = centres.map((centre) => ({
	label: capitalised(centre.name),
	aliases: [],
	...centre,
}));

const byName = new Map(NEIGHBOURHOODS.map((neighbourhood) => [neighbourhood.name, neighbourhood]));

const namesOf = ({ name, label, district, aliases }) => [name, label, district, ...aliases];

export const neighbourhoodLabel = (name) => byName.get(name)?.label ?? name;

/** Every name that a search may know a neighbourhood by. */
export const neighbourhoodNames = (name) => (byName.has(name) ? namesOf(byName.get(name)) : [name]);

const isWellKnown = ({ aliases }) => aliases.length > 0;

let index;

/** The neighbourhoods that a text names, those that visitors know first. */
export const searchNeighbourhoods = (text) => {
	index ??= createTextIndex(NEIGHBOURHOODS, namesOf);
	return [...index(text)].sort((a, b) => isWellKnown(b) - isWellKnown(a));
};
