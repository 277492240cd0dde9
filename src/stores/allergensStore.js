import { createStore } from "zustand";
import { uniteAllergens } from "../../functions/domain/allergens.js";

const inProfile = ({ profile }) => profile?.allergens ?? [];

const isKnown = ({ user, profile, settled }) => (user ? Boolean(profile) : settled);

/**
 * The visitor's allergens: `chosen` unites those picked on this phone with those saved in the
 * profile. Nothing here writes to the profile. No dish may be shown until `known`.
 */
export const createAllergensStore = ({ persisted }, settings, session) =>
	createStore((set, get) => {
		const stateFor = (onDevice) => {
			const united = uniteAllergens(onDevice, inProfile(session.getState()));
			const before = get()?.chosen;
			return {
				onDevice,
				chosen: String(before) === String(united) ? before : united,
				known: isKnown(session.getState()),
			};
		};

		const setOnDevice = (allergens) => {
			set(stateFor(allergens));
			persisted.settings.save({ allergens });
		};

		return {
			...stateFor(settings.allergens),
			addOnDevice: (code) => setOnDevice(uniteAllergens(get().onDevice, [code])),
			removeOnDevice: (code) => setOnDevice(get().onDevice.filter((other) => other !== code)),
			setOnDevice,

			start: () =>
				session.subscribe((now, before) => {
					const wasAsked = now.leaving || before.deletionAsked;
					// A sign-in that ends by itself must not switch the filter off unnoticed.
					if (before.user && !now.user && !wasAsked) setOnDevice(get().chosen);
					else set(stateFor(get().onDevice));
				}),
		};
	});
