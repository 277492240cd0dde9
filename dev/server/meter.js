import { subscribe } from "node:diagnostics_channel";
import { grpc } from "google-gax";
import { stateList } from "./stateFile.js";

/** With METER set, `{name, reads, writes, memory}` for every request that a function has answered. */
export const meteredRequests = stateList("meter");

/**
 * Counts, on the wire, what Firestore would bill a server: each document asked for or delivered,
 * one read for a query that finds none, and each write. Returns the function that takes the count.
 */
export const countDocuments = (db) => {
	let count = { reads: 0, writes: 0 };
	const interceptor = (options, nextCall) => {
		const method = options.method_definition.path.split("/").at(-1);
		let delivered = 0;
		return new grpc.InterceptingCall(nextCall(options), {
			start: (metadata, _listener, next) =>
				next(metadata, {
					onReceiveMessage: (message, pass) => {
						if (message?.document || message?.found || message?.missing) delivered += 1;
						count.writes += message?.writeResults?.length ?? 0;
						pass(message);
					},
					onReceiveStatus: (status, pass) => {
						count.reads += Math.max(delivered, method.endsWith("Query") ? 1 : 0);
						pass(status);
					},
				}),
		});
	};
	db.settings({
		"grpc.callInvocationTransformer": (call) => ({
			...call,
			callOptions: { ...call.callOptions, interceptors: [interceptor] },
		}),
	});
	return () => {
		const taken = count;
		count = { reads: 0, writes: 0 };
		return taken;
	};
};

export const meterRequests = (db) => {
	const takeCount = countDocuments(db);
	subscribe("http.server.response.finish", ({ request }) => {
		if (request.method === "OPTIONS" || request.url.startsWith("/__/")) return;
		const name = process.env.FUNCTION_TARGET;
		meteredRequests.add({ name, ...takeCount(), memory: process.memoryUsage.rss() });
	});
};
