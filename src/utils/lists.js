export const toggled = (list, item) =>
	list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export const range = (count) => Array.from({ length: count }, (_, index) => index);

export const chunks = (list, size) =>
	range(Math.ceil(list.length / size)).map((index) => list.slice(index * size, (index + 1) * size));

/** `[key, items]` pairs, in the order in which the keys first appear. */
export const groupsOf = (list, keyOf) => {
	const groups = new Map();
	for (const item of list) {
		const key = keyOf(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return [...groups];
};
