export const stopAll = (stops) => () => stops.forEach((stop) => stop());

/** Several listeners as one, which reports all their values once each has spoken. */
export const watchAll = (watches, { next, error }) => {
	const values = watches.map(() => undefined);
	if (watches.length === 0) next(values);
	const hear = (index) => (value) => {
		values[index] = value;
		if (!values.includes(undefined)) next(values);
	};
	return stopAll(watches.map((watch, index) => watch({ next: hear(index), error })));
};
