import { createHash } from "node:crypto";

/** Random choices that are always the same for the same seed. */
export const createChance = (seed) => {
	let state = createHash("sha256").update(seed).digest().readUInt32BE();
	const next = () => {
		state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
		return state / 2 ** 32;
	};
	return {
		between: (min, max) => min + next() * (max - min),
		pick: (items) => items[Math.floor(next() * items.length)],
		shuffle: (items) =>
			items
				.map((item) => ({ item, rank: next() }))
				.sort((a, b) => a.rank - b.rank)
				.map(({ item }) => item),
	};
};
