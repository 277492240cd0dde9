import { GrpcStatus } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import { REGION } from "../domain/codes.js";
import { busy, Refusal } from "../domain/Refusal.js";
import { serverContext } from "./context.js";
import { takingPlainData } from "./plainData.js";

export const OPTIONS = { region: REGION, maxInstances: 20 };

/** For functions that hold a whole menu, a photo or a workbook in memory. */
export const ROOMY = { memory: "1GiB", concurrency: 8 };

/**
 * Runs a module's default export with the server's context first. The module loads on first use,
 * so each function starts with only its own libraries.
 */
export const handledBy =
	(load) =>
	async (...args) =>
		(await load()).default(serverContext(), ...args);

/** A callable whose handler is `(context, caller, data)`; `caller` is `{uid, token}` or null. */
export const callable = (load, options) => {
	const handle = handledBy(load);
	const endpoint = onCall({ ...OPTIONS, ...options }, async ({ auth, data }) => {
		try {
			return await handle(auth ?? null, data);
		} catch (error) {
			// A transaction that locks what it reads is aborted in the end if others keep it waiting.
			const refusal = error.code === GrpcStatus.ABORTED ? busy() : error;
			if (!(refusal instanceof Refusal)) throw error;
			const { code, reason, details } = refusal;
			throw new HttpsError(code, reason, { ...details, reason });
		}
	});
	return takingPlainData(endpoint);
};
