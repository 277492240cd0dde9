import { createStore } from "zustand";
import { NO_FILTERS } from "../../functions/domain/finder.js";

export const createFinderStore = () =>
	createStore((set) => ({
		filters: NO_FILTERS,
		/** `{date, time, partySize}` while the visitor looks for a free table. */
		table: null,

		filter: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
		setTable: (table) => set({ table }),
		reset: () => set({ filters: NO_FILTERS, table: null }),
	}));
