// One change is heard by several listeners, a moment apart.
const SETTLE_MS = 50;
const RETRY_MS = 10_000;

/**
 * Keeps a figure current that the server can count but not follow. After each `recount()`, the
 * observer hears the result of a `count()` that began later. A count that fails is tried again.
 */
export const createRecounter = (count, { next, error }) => {
	let timer;
	let isCounting = false;
	let isDue = false;
	let isStopped = false;

	const run = async () => {
		[isCounting, isDue] = [true, false];
		const [{ value, reason: refusal }] = await Promise.allSettled([count()]);
		isCounting = false;
		if (isStopped) return;
		if (isDue || refusal) timer = setTimeout(run, isDue ? SETTLE_MS : RETRY_MS);
		if (refusal) error(refusal);
		else next(value);
	};

	return {
		recount: () => {
			if (!isDue && !isCounting) {
				clearTimeout(timer);
				timer = setTimeout(run, SETTLE_MS);
			}
			isDue = true;
		},
		stop: () => {
			isStopped = true;
			clearTimeout(timer);
		},
	};
};
