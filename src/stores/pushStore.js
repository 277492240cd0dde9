import { createStore } from "zustand";

const RETRY_MS = 30_000;

const isReachable = ({ settled, profile }) => settled && Boolean(profile) && !profile.deleting;

/**
 * Keeps this phone's push token on the signed-in account and on no other. The token that the server
 * may hold is kept on the phone until the server has cleared it, so a sign-out made offline is
 * finished later, also after a restart.
 */
export const createPushStore = ({ account, push, persisted }, settings, stores) =>
	createStore((set) => {
		const { session, connection, language } = stores;
		let { pushRegistration: held, askedForPush } = settings;
		let sentToken;
		let queue = Promise.resolve();
		let retry;

		const hold = (pushRegistration) => {
			held = pushRegistration;
			return persisted.settings.save({ pushRegistration });
		};

		const releaseFormerUser = async () => {
			const { settled, user } = session.getState();
			if (!held || !settled || held.uid === user?.uid) return;
			await account.clearPushToken({ token: held.token });
			await hold(null);
		};

		const registerUser = async (ask) => {
			if (!isReachable(session.getState())) return;
			const channelName = language.getState().i18n.t("account:notifications.channel");
			const token = await push.register({ ask, channelName });
			set({ permission: await push.permission() });
			const { user, profile } = session.getState();
			if (!token || !profile || (token === sentToken && token === profile.pushToken)) return;
			await hold({ token, uid: user.uid });
			await account.registerPushToken({ token, platform: push.platform });
			sentToken = token;
		};

		// In turn, so that a late clearing cannot undo the next user's registration.
		const inTurn = (step) =>
			(queue = queue.then(step).catch(() => {
				clearTimeout(retry);
				retry = setTimeout(() => sync(), RETRY_MS);
			}));

		const sync = (ask = false) => {
			inTurn(releaseFormerUser);
			return inTurn(() => registerUser(ask));
		};

		const ask = () => {
			askedForPush = true;
			persisted.settings.save({ askedForPush });
			return sync(true);
		};

		return {
			/** As the PushGateway gives it, or null before it is known. */
			permission: null,
			ask,
			/** Asks unprompted only once on a phone. */
			askOnce: () => askedForPush || ask(),

			start: () => {
				const stops = [
					session.subscribe((now, before) => {
						const left = before.user && before.user.uid !== now.user?.uid;
						if (left) inTurn(push.unregister);
						if (left || now.settled !== before.settled || isReachable(now) !== isReachable(before))
							sync();
					}),
					connection.subscribe((now, before) => now.online && !before.online && sync()),
					push.onResume(() => sync()),
					() => clearTimeout(retry),
				];
				return () => stops.forEach((stop) => stop());
			},
		};
	});
