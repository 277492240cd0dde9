import { createStore } from "zustand";
import { followProfile } from "./followProfile";

const SAVED_KEY = "user/session";
const SIGNED_OUT = { user: null, roles: [], profile: null, profileError: null };

const hasAnswer = ({ user, profile, profileError }) => !user || profile || profileError;

/**
 * Who is signed in. It starts from the phone's own copy, because on a bad connection Firebase takes
 * long to say; `settled` tells that it has.
 */
export const createSessionStore = async (
	{ account, persisted },
	{ language, feedback, onProfileCreated },
) => {
	const saved = (await persisted.copies.read(SAVED_KEY))?.data;

	return createStore((set, get, { subscribe }) => {
		let stopProfile;
		let newcomer;

		const update = (uid, changes) => {
			if (get().user?.uid !== uid) return;
			set(changes);
			const { user, roles, profile } = get();
			persisted.copies.save(SAVED_KEY, { user, roles, profile });
		};

		const unfollow = () => {
			stopProfile?.();
			stopProfile = null;
		};

		const follow = ({ uid, email }) => {
			stopProfile ??= followProfile(
				{ account, language },
				{ uid, displayName: newcomer?.email === email ? newcomer.displayName : "" },
				{
					onChange: (changes) => update(uid, changes),
					onCreated: onProfileCreated,
					onEnded: () => get().user?.uid === uid && account.signOut(),
				},
			);
		};

		const onUser = (user) => {
			const before = get();
			if (user?.uid !== before.user?.uid) {
				unfollow();
				set({ ...SIGNED_OUT, user });
				set({ leaving: false });
				persisted.forgetPersonal();
				if (!user && !before.leaving)
					feedback.getState().toast(language.getState().i18n.t("account:signInEnded"));
			}
			set({ settled: true });
			if (!user) return;
			update(user.uid, { user });
			follow(user);
		};

		const profileAnswered = () =>
			new Promise((resolve) => {
				const stop = subscribe((state) => {
					if (!hasAnswer(state)) return;
					stop();
					resolve();
				});
			});

		const whileBusy = async (busy, work) => {
			set({ busy });
			try {
				await work();
			} finally {
				set({ busy: null });
			}
		};

		// The rules admit nothing without the profile, so the screen underneath waits for it.
		const enterBy = (method) => (form) =>
			whileBusy("signingIn", async () => {
				onUser(await account[method](form));
				if (!hasAnswer(get())) await profileAnswered();
			});

		const leaveAfter = async (step) => {
			set({ leaving: true });
			try {
				await step?.();
				await account.signOut();
				onUser(null);
			} finally {
				set({ leaving: false });
			}
		};

		return {
			...SIGNED_OUT,
			...saved,
			settled: false,
			/** True while the user is signing out by their own choice. */
			leaving: false,
			/** "signingIn" or "deleting", while the user has to wait for it. */
			busy: null,

			start: () => {
				const stopUser = account.watchUser(onUser);
				return () => {
					stopUser();
					unfollow();
				};
			},

			retryProfile: () => {
				unfollow();
				follow(get().user);
			},

			signIn: enterBy("signIn"),
			recover: enterBy("recover"),
			signUp: ({ displayName, email, password }) => {
				newcomer = { displayName, email };
				return enterBy("signUp")({ email, password });
			},

			signOut: () => leaveAfter(),
			deleteAccount: () => whileBusy("deleting", () => leaveAfter(account.deleteAccount)),
		};
	});
};
