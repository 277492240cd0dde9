/** A gateway that is built, with its libraries, when it first sends. */
export const lazyGateway = (build) => {
	let gateway;
	return { send: async (...args) => (await (gateway ??= build())).send(...args) };
};
