/**
 * Follows a long list a page at a time, and reports it as `{items, isGrowing, more}`. `more(count)`
 * is there while the list may go on. `watchPage({after, through, most}, observer)` follows the
 * records after one record, up to another or to a number. `placeOf` gives what they are sorted by.
 * Without a `size`, the whole list is one page.
 */
export const followPages = (watchPage, { size, placeOf }, { next, error }) => {
	const pages = [];
	let isStopped = false;

	const report = () => {
		const failed = pages.find((page) => page.error);
		if (failed) return error(failed.error);
		const last = pages.at(-1);
		// A record on its way from one page to another is in both for a moment.
		const byId = new Map(pages.flatMap(({ items = [] }) => items).map((item) => [item.id, item]));
		const more = (count = size) => {
			if (isStopped || last.through || last.items.length < last.most) return;
			last.through = last.items.at(-1);
			open(last.through, count);
			report();
		};
		return next({
			items: [...byId.values()],
			isGrowing: !last.items,
			more: last.items?.length >= last.most ? more : undefined,
		});
	};

	const listen = (page, bounds) => {
		page.stop?.();
		page.stop = watchPage(bounds, {
			next: (items) => {
				const { after, through } = page;
				const end = items.findIndex(
					(item) => item.id === through?.id && placeOf(item) === placeOf(through),
				);
				// Without its last record, a page of so many may no longer reach the one that follows.
				if (through && end < 0 && items.length === bounds.most)
					return listen(page, { after, through });
				Object.assign(page, { items: end < 0 ? items : items.slice(0, end + 1), error: null });
				return report();
			},
			error: (refusal) => {
				page.error = refusal;
				error(refusal);
			},
		});
	};

	const open = (after, most) => {
		const page = { after, most };
		pages.push(page);
		listen(page, { after, most });
	};

	open(undefined, size);
	return () => {
		isStopped = true;
		pages.forEach((page) => page.stop());
	};
};
