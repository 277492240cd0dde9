import * as logger from "firebase-functions/logger";
import { pagesOf } from "../server/pages.js";
import { eraseAccount } from "./erase.js";

/** Finishes the deletions that were interrupted and that their owners did not try again. */
export default async function finishDeletions(context) {
	for await (const page of pagesOf(context.db.collection("users").where("deleting", "==", true))) {
		for (const { id } of page)
			await eraseAccount(context, id).catch((error) => logger.error("A deletion failed", error));
	}
}
