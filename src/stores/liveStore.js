import { createStore } from "zustand";
import { PERSONAL } from "../services/persisted/savedCopies";

/**
 * Server data that screens follow, by key. Screens that follow one key share one listener. An entry
 * is `{data, error, confirmed, savedAt}`; `data` is undefined until something is known.
 */
export const createLiveStore = ({ persisted, clock }, session) =>
	createStore((set, get) => {
		const followed = new Map();

		const update = (key, changes) =>
			set(({ entries }) => ({ entries: { ...entries, [key]: { ...entries[key], ...changes } } }));

		const isFormerUsers = (key) =>
			key.startsWith(PERSONAL) && !key.startsWith(`${PERSONAL}${session.getState().user?.uid}/`);

		const keep = (key, data, save) => {
			if (isFormerUsers(key)) return;
			if (data === null) persisted.copies.forget((other) => other === key);
			else if (save === true) persisted.copies.save(key, data);
			else save(data);
		};

		const listen = (key, { subscribe, save }) =>
			subscribe({
				next: (data) => {
					update(key, { data, error: null, confirmed: true, savedAt: clock.now() });
					if (save) keep(key, data, save);
				},
				error: (error) =>
					update(key, {
						error,
						confirmed: false,
						...(error.reason === "not-allowed" && { data: undefined }),
					}),
			});

		const showSavedCopy = async (key) => {
			const copy = await persisted.copies.read(key);
			if (copy && followed.has(key) && get().entries[key]?.data === undefined)
				update(key, { data: copy.data, savedAt: copy.savedAt });
			if (followed.has(key)) update(key, { copyRead: true });
		};

		return {
			entries: {},

			follow: (key, source) => {
				if (!followed.has(key)) {
					followed.set(key, { source, followers: 0, stop: listen(key, source) });
					if (source.save) showSavedCopy(key);
				}
				const listener = followed.get(key);
				listener.followers += 1;
				return () => {
					listener.followers -= 1;
					if (listener.followers > 0) return;
					listener.stop();
					followed.delete(key);
					set(({ entries: { [key]: _gone, ...entries } }) => ({ entries }));
				};
			},

			retry: (key) => {
				const listener = followed.get(key);
				if (!listener) return;
				listener.stop();
				update(key, { error: null });
				listener.stop = listen(key, listener.source);
			},
		};
	});
