const DEEPEST = 8;
const PROTOCOL_KEYS = ["@type", "__proto__"];

const isPlain = (value, depth = 0) =>
	typeof value !== "object" ||
	value === null ||
	(depth < DEEPEST &&
		!PROTOCOL_KEYS.some((key) => Object.hasOwn(value, key)) &&
		Object.values(value).every((inner) => isPlain(inner, depth + 1)));

/**
 * The SDK decodes a callable's data before any handler runs. It fails as `internal` on deep nesting
 * or an "@type" key, and makes a "__proto__" key into fields that a schema sees and a copy loses.
 * Such data is replaced by `false`, which every schema refuses.
 */
export const takingPlainData = (endpoint) =>
	new Proxy(endpoint, {
		apply: (target, _this, [request, response]) => {
			if (!isPlain(request.body?.data)) request.body.data = false;
			return target(request, response);
		},
	});
