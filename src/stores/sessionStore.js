import { createStore } from "zustand";
import { within } from "../services/refusals";
import { PATIENCE_MS } from "../utils/waits";
import { followProfile } from "./followProfile";

const SAVED_KEY = "user/session";
const SIGNED_OUT = { user: null, roles: [], profile: null, profileError: null };

const hasAnswer = ({ user, profile, profileError }) => !user || profile || profileError;

/**
 * Who is signed in. It starts from the phone's own copy, because on a bad connection Firebase takes
 * long to say; `settled` tells that it has.
 */
export const createSessionStore = async (
	{ account, persisted, reconnect },
	{ language, feedback, onProfileCreated },
) => {
	const saved = (await persisted.copies.read(SAVED_KEY))?.data;

	return createStore((set, get, { subscribe }) => {
		let stopProfile;
		let newcomer;
		let deletedUid;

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
					onEnded: ({ deleted }) => {
						if (deleted) deletedUid = uid;
						if (get().user?.uid === uid) account.signOut();
					},
				},
			);
		};

		const sayWhyEnded = ({ uid }) => {
			const { t } = language.getState().i18n;
			const why = uid === deletedUid ? t("account:deletion.done") : t("account:signInEnded");
			feedback.getState().toast(why);
		};

		const onUser = (user) => {
			const before = get();
			if (user?.uid !== before.user?.uid) {
				unfollow();
				set({ ...SIGNED_OUT, user });
				set({ leaving: false });
				persisted.forgetPersonal();
				if (!user && !before.leaving) sayWhyEnded(before.user);
			}
			set({ settled: true });
			if (!user) return;
			update(user.uid, { user });
			follow(user);
		};

		const until = (holds) =>
			new Promise((resolve) => {
				const stop = subscribe((state) => {
					if (!holds(state)) return;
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
				const user = await account[method](form);
				onUser(user);
				if (hasAnswer(get())) return;
				await within(PATIENCE_MS.answer, until(hasAnswer)).catch((profileError) =>
					update(user.uid, { profileError }),
				);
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

		// Where the answer is lost, the end of the profile tells just as well.
		const erase = () => {
			const { uid } = get().user;
			return Promise.race([account.deleteAccount(), until(() => uid === deletedUid)]);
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
				reconnect();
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
			deleteAccount: () => whileBusy("deleting", () => leaveAfter(erase)),
		};
	});
};
