import { createStore } from "zustand";
import { isInBarcelona } from "../../functions/domain/geo.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { NEIGHBOURHOODS } from "../utils/neighbourhoods";

/** Where distances are measured from: the phone's position, or a neighbourhood's centre. */
export const createPlaceStore = ({ device, location, persisted }, settings) =>
	createStore((set, get) => {
		const findInCity = async (ask) => {
			const position = await location.find({ ask });
			if (!isInBarcelona(position)) throw new Refusal("location-outside");
			return position;
		};

		return {
			/** `{lat, lng}`, with a neighbourhood's `code` and `label` where one was chosen. */
			origin: NEIGHBOURHOODS.find(({ code }) => code === settings.neighbourhood) ?? null,
			usesLocation: settings.usesLocation,

			start: () => {
				get().refresh();
				return device.onReturn(get().refresh);
			},

			/** Asks for permission if need be. The position itself is never stored. */
			locate: async () => {
				set({ origin: await findInCity(true), usesLocation: true });
				persisted.settings.save({ usesLocation: true, neighbourhood: null });
			},

			/** Follows a visitor who chose their position earlier, without ever asking. */
			refresh: async () => {
				if (!get().usesLocation) return;
				const origin = await findInCity(false).catch(({ reason }) =>
					reason === "location-unknown" ? get().origin : null,
				);
				if (get().usesLocation) set({ origin });
			},

			chooseNeighbourhood: (neighbourhood) => {
				set({ origin: neighbourhood, usesLocation: false });
				persisted.settings.save({ usesLocation: false, neighbourhood: neighbourhood.code });
			},
		};
	});
