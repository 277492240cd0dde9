/** A gateway that is built, with its libraries, when it first sends. */
export const lazyGateway = (build) => {
	let gateway;
	return { send: async (...args) => (await (gateway ??= build())).send(...args) };
};

/** Bounds a whole delivery: the libraries time each step out, but retry and wait between steps. */
export const within = (timeoutMs, delivery) => {
	let timer;
	const late = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(new Error(`No answer within ${timeoutMs} ms`)), timeoutMs);
	});
	return Promise.race([delivery, late]).finally(() => clearTimeout(timer));
};
