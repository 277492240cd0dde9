import { createStore } from "zustand";
import { NO_FILTERS } from "../../functions/domain/finder.js";
import { madridDate } from "../../functions/domain/time.js";

export const createFinderStore = ({ device, clock }) =>
	createStore((set, get) => ({
		filters: NO_FILTERS,
		/** `{date, time, partySize}` while the visitor looks for a free table. */
		table: null,

		// A wish that was left over from an earlier day moves up to today.
		start: () =>
			device.onReturn(() => {
				const [{ table }, today] = [get(), madridDate(clock.now())];
				if (table?.date < today) set({ table: { ...table, date: today } });
			}),

		filter: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
		setTable: (table) => set({ table }),
		reset: () => set({ filters: NO_FILTERS, table: null }),
	}));
