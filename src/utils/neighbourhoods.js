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

const WELL_KNOWN_FIRST = [...NEIGHBOURHOODS].sort(
	(a, b) => Math.sign(b.aliases.length) - Math.sign(a.aliases.length),
);

let indexes;

/** The neighbourhoods that a text names: those called so first, then those that visitors know. */
export const searchNeighbourhoods = (text) => {
	indexes ??= [({ label }) => [label], namesOf].map((textsOf) =>
		createTextIndex(WELL_KNOWN_FIRST, textsOf),
	);
	const [byLabel, byAnyName] = indexes.map((search) => search(text));
	return [...byAnyName].sort((a, b) => byLabel.includes(b) - byLabel.includes(a));
};
