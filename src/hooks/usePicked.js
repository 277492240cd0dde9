import { usePicks } from "../context/AppContext";
import { quantitiesAt } from "../stores/picksStore";

/** The ways to order a dish: whole, and as its second portion where it has one. */
const linesOf = (dish) => [
	{ id: dish.id, dish, portion: null, priceCents: dish.priceCents, least: dish.minPersons ?? 1 },
	...(dish.portion
		? [
				{
					id: `${dish.id}:${dish.portion.kind}`,
					dish,
					portion: dish.portion.kind,
					priceCents: dish.portion.priceCents,
					least: 1,
				},
			]
		: []),
];

export const isByWeight = ({ dish, portion }) => dish.priceUnit === "kilo" && !portion;

/** What the visitor has ticked for the waiter at a restaurant. */
const usePicked = (restaurantId) => {
	const quantities = usePicks(quantitiesAt(restaurantId));
	const setQuantity = usePicks((state) => state.setQuantity);
	const clear = usePicks((state) => state.clear);
	return {
		hasAny: Object.keys(quantities).length > 0,
		linesOf: (dish) =>
			linesOf(dish).map((line) => ({ ...line, quantity: quantities[line.id] ?? 0 })),
		/** A dish for two or more goes from none straight to its minimum, and back. */
		setQuantity: (line, quantity) =>
			setQuantity(
				restaurantId,
				line.id,
				quantity >= line.least ? quantity : Number(quantity > line.quantity) * line.least,
			),
		clear: () => clear(restaurantId),
	};
};

export default usePicked;
