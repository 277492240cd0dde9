import { createStore } from "zustand";

export const createFeedbackStore = () =>
	createStore((set, get) => ({
		notice: null,
		question: null,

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
