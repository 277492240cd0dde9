import { createStore } from "zustand";

export const createFeedbackStore = () =>
	createStore((set, get) => ({
		notice: null,
		question: null,
		/** The page and the sheets that show over it. The last one has the toasts and questions. */
		layers: [],

		/** Returns the function that removes it. */
		addLayer: (id) => {
			set({ layers: [...get().layers, id] });
			return () => set({ layers: get().layers.filter((other) => other !== id) });
		},

		toast: (message) => set({ notice: { message, id: (get().notice?.id ?? 0) + 1 } }),
		dismissToast: () => set({ notice: null }),

		/** Asks `{title, message, action, dismiss?, destructive?}` and resolves to whether they agreed. */
		confirm: (question) =>
			new Promise((resolve) => {
				get().question?.resolve(false);
				set({ question: { ...question, resolve } });
			}),

		answer: (agreed) => {
			get().question?.resolve(agreed);
			set({ question: null });
		},
	}));
