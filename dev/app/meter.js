const COUNTED_A_READ = 1000;

const matchesOf = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

const readsIn = (text) => {
	const delivered = matchesOf(text, /"documentChange"[^]*?[tT]argetIds":\s*\[\s*(\d+)/g);
	const empty = matchesOf(text, /"ADD",\s*"targetIds":\s*\[\s*(\d+)/g).filter(
		(target) => !delivered.includes(target),
	);
	return matchesOf(text, /"aggregate_0":\s*\{\s*"integerValue":\s*"(\d+)"/g).reduce(
		(reads, count) => reads + Math.max(1, Math.ceil(count / COUNTED_A_READ)),
		delivered.length + empty.length,
	);
};

const writesIn = (text) =>
	matchesOf(text, /"writeResults":([^]*?)"commitTime"/g)
		.join()
		.split('"updateTime"').length - 1;

/**
 * Listens in on Firestore's answers, and returns the function that tells what they would cost since
 * it was last called: each document delivered or written, and a read for a query that found none.
 */
export const startMeter = () => {
	let heard = "";
	const plainFetch = window.fetch;
	window.fetch = async (...args) => {
		const response = await plainFetch(...args);
		if (response.url.includes("/channel")) {
			const sink = new WritableStream({ write: (text) => void (heard += text) });
			response
				.clone()
				.body.pipeThrough(new TextDecoderStream())
				.pipeTo(sink)
				.catch(() => {});
		}
		return response;
	};
	// Counts and sums are asked for this way.
	window.XMLHttpRequest = class extends XMLHttpRequest {
		constructor() {
			super();
			this.addEventListener("load", () => (heard += this.response));
		}
	};

	return () => {
		const count = { reads: readsIn(heard), writes: writesIn(heard) };
		heard = "";
		return count;
	};
};
