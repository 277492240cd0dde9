import { createStore } from "zustand";

const SAVED_KEY = "user/session";
const SIGNED_OUT = { user: null, roles: [], profile: null, profileError: null };

const sameRoles = (a, b) => a.length === b.length && a.every((role) => b.includes(role));

/**
 * Who is signed in. It starts from the phone's own copy, because on a bad connection Firebase takes
 * long to say; `settled` tells that it has.
 */
export const createSessionStore = async ({ account, persisted }) => {
	const saved = (await persisted.copies.read(SAVED_KEY))?.data;

	return createStore((set, get) => {
		let stopProfile;

		const update = (uid, changes) => {
			if (get().user?.uid !== uid) return;
			set(changes);
			const { user, roles, profile } = get();
			persisted.copies.save(SAVED_KEY, { user, roles, profile });
		};

		const syncRoles = async (uid, granted) => {
			const held = await account.readRoles(false);
			update(uid, { roles: sameRoles(held, granted) ? held : await account.readRoles(true) });
		};

		const followProfile = (uid) =>
			account.watchProfile(uid, {
				next: (profile) => {
					update(uid, { profile, profileError: null });
					if (profile)
						syncRoles(uid, profile.roles).catch((profileError) => update(uid, { profileError }));
				},
				error: (profileError) => update(uid, { profileError }),
			});

		const onUser = (user) => {
			if (user?.uid !== get().user?.uid) {
				stopProfile?.();
				stopProfile = null;
				set({ ...SIGNED_OUT, user });
				set({ leaving: false });
				persisted.forgetPersonal();
			}
			set({ settled: true });
			if (!user) return;
			update(user.uid, { user });
			stopProfile ??= followProfile(user.uid);
		};

		return {
			...SIGNED_OUT,
			...saved,
			settled: false,
			/** True while the user is signing out by their own choice. */
			leaving: false,

			start: () => {
				const stopUser = account.watchUser(onUser);
				return () => {
					stopUser();
					stopProfile?.();
					stopProfile = null;
				};
			},

			signOut: async () => {
				set({ leaving: true });
				await account.signOut();
			},
		};
	});
};
