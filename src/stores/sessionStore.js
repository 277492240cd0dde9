import { createStore } from "zustand";
import { Refusal } from "../../functions/domain/Refusal.js";
import { within } from "../services/refusals";
import { PATIENCE_MS } from "../utils/waits";
import { followProfile } from "./followProfile";

const SAVED_KEY = "user/session";
const SIGNED_OUT = {
	user: null,
	roles: [],
	profile: null,
	profileError: null,
	/** This phone asked to delete the account, which may be done long after the wait for it. */
	deletionAsked: false,
};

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
		let deletedUid;
		let askedUid;
		let authTimer;

		const update = (uid, changes) => {
			if (get().user?.uid !== uid) return;
			set(changes);
			const { user, roles, profile, deletionAsked } = get();
			persisted.copies.save(SAVED_KEY, { user, roles, profile, deletionAsked });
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
					onChange: (changes) => {
						// A request from before this launch that has left the profile whole never arrived.
						if (changes.profile && !changes.profile.deleting && uid !== askedUid)
							set({ deletionAsked: false });
						update(uid, changes);
					},
					onCreated: onProfileCreated,
					onEnded: ({ deleted }) => {
						if (deleted) deletedUid = uid;
						if (get().user?.uid === uid) account.signOut();
					},
				},
			);
		};

		const sayWhyEnded = ({ user, profile, deletionAsked }) => {
			const { t } = language.getState().i18n;
			const isDeleted = user.uid === deletedUid || (deletionAsked && profile?.deleting);
			const why = isDeleted ? t("account:deletion.done") : t("account:signInEnded");
			feedback.getState().toast(why);
		};

		// Without a saved profile, every dish waits for Firebase's word.
		const awaitAuth = () => {
			clearTimeout(authTimer);
			set({ profileError: null });
			authTimer = setTimeout(() => {
				if (!get().profile) set({ profileError: new Refusal("unreachable") });
			}, PATIENCE_MS.answer);
		};

		const onUser = (user) => {
			clearTimeout(authTimer);
			const before = get();
			if (user?.uid !== before.user?.uid) {
				unfollow();
				set({ ...SIGNED_OUT, user });
				set({ leaving: false });
				persisted.forgetPersonal();
				if (!user && !before.leaving) sayWhyEnded(before);
			}
			if (!before.settled) set({ settled: true, profileError: null });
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
		const erase = async () => {
			const { user, deletionAsked } = get();
			askedUid = user.uid;
			update(user.uid, { deletionAsked: true });
			try {
				await Promise.race([account.deleteAccount(), until(() => user.uid === deletedUid)]);
			} catch (error) {
				if (error.reason !== "unconfirmed") update(user.uid, { deletionAsked });
				throw error;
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
				awaitAuth();
				const stopUser = account.watchUser(onUser);
				return () => {
					clearTimeout(authTimer);
					stopUser();
					unfollow();
				};
			},

			retryProfile: () => {
				unfollow();
				if (get().settled) follow(get().user);
				else awaitAuth();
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
