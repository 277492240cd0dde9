import { createStore } from "zustand";

export const createConnectionStore = ({ device }) =>
	createStore((set) => ({
		online: true,
		start: () => device.watchConnection((online) => set({ online })),
	}));
