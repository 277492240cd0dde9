import { createStore } from "zustand";
import { PERSONAL } from "../services/persisted/savedCopies";

export const draftsKey = (uid, restaurantId) => `${PERSONAL}${uid}/translations/${restaurantId}`;

/**
 * Translations that are typed but not saved: under each `draftsKey`, a form's entries by task. The
 * phone keeps them until they are saved or discarded, or their author signs out.
 */
export const createDraftsStore = ({ persisted }, session) =>
	createStore((set, get) => {
		const put = (key, drafts) => set(({ kept }) => ({ kept: { ...kept, [key]: drafts } }));
		const isOwn = (key) => key.startsWith(draftsKey(session.getState().user?.uid, ""));

		return {
			kept: {},

			start: () =>
				session.subscribe(({ user }, before) => {
					if (user?.uid !== before.user?.uid) set({ kept: {} });
				}),

			load: async (key) => {
				const copy = await persisted.copies.read(key);
				if (isOwn(key) && !get().kept[key]) put(key, copy?.data ?? {});
			},

			read: (key) => get().kept[key],

			change: (key, next) => {
				// A save may be answered after its author has signed out.
				if (!get().kept[key]) return;
				const drafts = next(get().kept[key]);
				put(key, drafts);
				if (Object.keys(drafts).length > 0) persisted.copies.save(key, drafts);
				else persisted.copies.forget((other) => other === key);
			},
		};
	});
