const PAGE_SIZE = 100;

/** The documents of a query, a page at a time. A page may be changed before the next is read. */
export async function* pagesOf(query, size = PAGE_SIZE) {
	let page = (await query.limit(size).get()).docs;
	while (page.length > 0) {
		yield page;
		page = page.length < size ? [] : (await query.startAfter(page.at(-1)).limit(size).get()).docs;
	}
}

/** Calls `write(batch, ref, doc)` for each document of a query, and commits a page at a time. */
export const writeEach = async (query, write) => {
	for await (const page of pagesOf(query)) {
		const batch = query.firestore.batch();
		for (const doc of page) write(batch, doc.ref, doc);
		await batch.commit();
	}
};
