import { cardOf } from "../../functions/domain/guideIndex.js";
import { NO_FILTERS } from "../../functions/domain/finder.js";
import { catalogueOf } from "../../src/utils/catalogue";
import { searchNeighbourhoods } from "../../src/utils/neighbourhoods";
import { paramsOf, searchOf } from "../../src/utils/resultsParams";
import { aRestaurant } from "./guideData";

const catalogue = catalogueOf(
	[
		{
			id: "ham",
			name: "Jamón y Porrón",
			cuisines: ["tapas"],
			neighbourhood: "Sant Pere, Santa Caterina i la Ribera",
		},
		{ id: "rice", name: "Gra de Llevant", cuisines: ["paella"], neighbourhood: "la Barceloneta" },
		{ id: "noodles", name: "Tanuki", cuisines: ["japanese"], neighbourhood: "la Vila de Gràcia" },
	].map((fields) => cardOf(aRestaurant(fields))),
);

test.each([
	["jamon", "ham"],
	["el born", "ham"],
	["gracia", "noodles"],
	["paela", "rice"],
	["일식", "noodles"],
	["일식 맛집", "noodles"],
	["японская", "noodles"],
	["японская кухня", "noodles"],
	["Japanese restaurant in Gràcia", "noodles"],
	["sushi", "noodles"],
])("“%s” finds its restaurant", (text, id) => {
	expect(catalogue.search(text).map((card) => card.id)).toEqual([id]);
});

test.each([
	["El Born", "El Born"],
	["Gothic Quarter", "Barri Gòtic"],
	["eixample", "Dreta de l'Eixample"],
	["gracia", "Gràcia"],
	["готический", "Barri Gòtic"],
	["바르셀로네타", "Barceloneta"],
])("“%s” offers %s first", (text, label) => {
	expect(searchNeighbourhoods(text)[0].label).toBe(label);
});

test("a search survives its trip through a link, and nonsense in a link is ignored", () => {
	const filters = {
		...NO_FILTERS,
		text: "null",
		maxPrice: 3,
		cuisines: ["tapas", "thai"],
		mood: "cosy",
		near: true,
	};
	const table = { date: "2027-05-14", time: "21:00", partySize: 3 };
	expect(searchOf(paramsOf(filters, table))).toEqual({ filters, table });
	expect(
		searchOf({ mood: "angry", minPrice: "9", date: "2027-02-30", time: "21:00", partySize: "2" }),
	).toEqual({ filters: NO_FILTERS, table: null });
});
