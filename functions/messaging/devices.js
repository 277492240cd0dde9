export const NO_DEVICE = { pushToken: null, pushPlatform: null };

/** Takes a token from every account that holds it, but for the one with the id `keeper`. */
export const takeToken = async (transaction, db, token, keeper) => {
	const holders = await transaction.get(db.collection("users").where("pushToken", "==", token));
	for (const { id, ref } of holders.docs) {
		if (id !== keeper) transaction.update(ref, NO_DEVICE);
	}
};

export const forgetToken = (db, token) =>
	db.runTransaction((transaction) => takeToken(transaction, db, token));
