import { NO_DEVICE } from "../messaging/devices.js";
import { liveUser, userRefOf } from "../server/access.js";
import { commitOptimistically, unchanged } from "../server/optimistic.js";
import { eraseAccount } from "./erase.js";
import { findAccount } from "./lookUp.js";
import { ensureProfile } from "./profile.js";

/** Marking the profile shuts the account out at once. Calling again finishes what is left. */
export default async function deleteAccount(context, caller) {
	const ref = userRefOf(context.db, caller);
	await commitOptimistically(context.db, async () => {
		const profile = await ref.get();
		if (!profile.exists && (await findAccount(context.auth, { uid: caller.uid }))) {
			await ensureProfile(context, caller);
			return { stale: true };
		}
		if (!profile.exists || profile.get("deleting")) return {};
		liveUser(profile, caller);
		return {
			write: (transaction) =>
				transaction.update(ref, { deleting: true, ...NO_DEVICE }, unchanged(profile)),
		};
	});
	await eraseAccount(context, caller.uid);
	return {};
}
