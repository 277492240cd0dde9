import { setTimeout as pause } from "node:timers/promises";
import { recoverySchema } from "../domain/accountSchemas.js";
import { parse } from "../domain/validate.js";
import { NO_DEVICE } from "../messaging/devices.js";
import { userRefOf } from "../server/access.js";
import { addressClaim } from "./codeClaims.js";
import { redeemCode } from "./codes.js";
import { ensureProfile } from "./profile.js";

// Sign-in times are whole seconds of real time, so only the next second is after all of them.
const endSignIns = async (context, account) => {
	await ensureProfile(context, account);
	const signInsValidFrom = Math.floor(Date.now() / 1000) + 1;
	await userRefOf(context.db, account).update({ signInsValidFrom, ...NO_DEVICE });
	await pause(Math.max(0, signInsValidFrom * 1000 - Date.now()) + 1);
	await context.auth.revokeRefreshTokens(account.uid);
};

/** Hands an account to whoever reads its address's mail, and takes it from everyone else. */
export default async function recoverAccount(context, _caller, data) {
	const { auth } = context;
	const { email, code, password } = parse(recoverySchema, data);
	const claim = await addressClaim(context, "recover", email);
	const handOver = async () => {
		await auth.updateUser(claim.uid, { password });
		await endSignIns(context, claim);
		// Verified comes last, since it lets the account be given a role.
		await auth.updateUser(claim.uid, { email, emailVerified: true });
	};
	await redeemCode(context, claim, code, { password, effect: handOver });
	return { customToken: await auth.createCustomToken(claim.uid) };
}
