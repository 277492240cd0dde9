import { NO_DEVICE } from "../messaging/devices.js";
import { liveUser, userRefOf } from "../server/access.js";
import { commitOptimistically, saveIfUnchanged } from "../server/optimistic.js";
import { eraseAccount } from "./erase.js";
import { findAccount } from "./lookUp.js";
import { ensureProfile } from "./profile.js";

/**
 * Marking the profile shuts the account out at once, unless `checkProfile(snapshot)` refuses.
 * Calling again finishes what is left.
 */
export const closeAccount = async (context, account, checkProfile) => {
	const ref = userRefOf(context.db, account);
	await commitOptimistically(context.db, async () => {
		const profile = await ref.get();
		if (!profile.exists && (await findAccount(context.auth, { uid: account.uid }))) {
			await ensureProfile(context, account);
			return { stale: true };
		}
		if (!profile.exists || profile.get("deleting")) return {};
		checkProfile?.(profile);
		return {
			write: (transaction) =>
				saveIfUnchanged(transaction, profile, { deleting: true, ...NO_DEVICE }),
		};
	});
	await eraseAccount(context, account.uid);
};

export default async function deleteAccount(context, caller) {
	await closeAccount(context, caller, (profile) => liveUser(profile, caller));
	return {};
}
