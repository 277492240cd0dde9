const sameRoles = (a, b) => a.length === b.length && a.every((role) => b.includes(role));

/**
 * Follows a signed-in user's profile, and returns the function that stops. It creates a missing
 * profile, fetches the claims again when the roles change, and writes the app's language to it.
 * `onEnded({deleted})` means that the account is gone, or no longer admits this sign-in.
 */
export const followProfile = (
	{ account, language },
	{ uid, displayName },
	{ onChange, onCreated, onEnded },
) => {
	let latest;
	let creating = false;
	let rolesSynced = Promise.resolve();

	const fail = (endingReason, ending) => (profileError) =>
		profileError.reason === endingReason ? onEnded(ending) : onChange({ profileError });

	// The server makes no profile for a deleted account, which is how the app learns of one.
	const create = () => {
		creating = true;
		account
			.createProfile({ displayName, language: language.getState().language })
			.catch(fail("sign-in-required", { deleted: Boolean(latest) }));
	};

	const syncRoles = async (granted) => {
		const held = await account.readRoles(false);
		onChange({ roles: sameRoles(held, granted) ? held : await account.readRoles(true) });
	};

	// A write that fails is made again at the next launch.
	const syncLanguage = () => {
		const app = language.getState();
		if (latest && !latest.deleting && app.isChosen && latest.language !== app.language)
			account.updateProfile(uid, { language: app.language }).catch(() => {});
	};

	const next = (profile) => {
		if (!profile) {
			if (!creating) create();
			return;
		}
		const isFirst = !latest;
		latest = profile;
		// Not on every change, or two phones in different languages would overwrite each other forever.
		if (isFirst) syncLanguage();
		if (creating) onCreated();
		creating = false;
		onChange({ profile, profileError: null });
		// In turn, so that an older token never has the last word.
		rolesSynced = rolesSynced
			.then(() => syncRoles(profile.roles))
			.catch((profileError) => onChange({ profileError }));
	};

	const stopLanguage = language.subscribe(syncLanguage);
	const stopProfile = account.watchProfile(uid, {
		next,
		error: fail("not-allowed", { deleted: false }),
	});
	return () => {
		stopLanguage();
		stopProfile();
	};
};
