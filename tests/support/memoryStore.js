/** AsyncStorage in memory. Hand the same one to two renders to restart the app. */
export const memoryStore = (items = new Map()) => ({
	items,
	getItem: async (key) => items.get(key) ?? null,
	setItem: async (key, value) => void items.set(key, value),
	removeItem: async (key) => void items.delete(key),
	getAllKeys: async () => [...items.keys()],
});
