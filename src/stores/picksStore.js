import { createStore } from "zustand";

const RESTAURANTS_KEPT = 10;
const NONE = {};

export const quantitiesAt =
	(restaurantId) =>
	({ picks }) =>
		picks.find((pick) => pick.restaurantId === restaurantId)?.quantities ?? NONE;

/** The dishes ticked for the waiter, as quantities, for the last few restaurants. */
export const createPicksStore = ({ persisted }, settings) =>
	createStore((set, get) => {
		const keep = (restaurantId, quantities) => {
			const others = get().picks.filter((pick) => pick.restaurantId !== restaurantId);
			const picks = [{ restaurantId, quantities }, ...others].slice(0, RESTAURANTS_KEPT);
			set({ picks });
			persisted.settings.save({ picks });
		};

		return {
			picks: settings.picks,

			setQuantity: (restaurantId, lineId, quantity) => {
				const { [lineId]: _before, ...others } = quantitiesAt(restaurantId)(get());
				keep(restaurantId, quantity > 0 ? { ...others, [lineId]: quantity } : others);
			},

			clear: (restaurantId) => keep(restaurantId, {}),
		};
	});
