import fc from "fast-check";

/** Stands in every field that no callable takes, so that a test can look for it afterwards. */
export const SMUGGLED = "smuggled";

const nested = (wrap, depth) => Array.from({ length: depth }).reduce(wrap, "x");

/** What can stand in for any value of a request, by the name that a failure prints. */
const ODD_VALUES = {
	nothing: undefined,
	null: null,
	true: true,
	zero: 0,
	"minus one": -1,
	"a fraction": 1.5,
	"a huge number": 1e300,
	NaN,
	Infinity,
	"an empty text": "",
	spaces: " \n ",
	"the text false": "false",
	"one slash": "a/b",
	"a path": "a/b/c",
	"a way up": "../users/a",
	"a dot": ".",
	"two dots": "..",
	"a reserved id": "__x__",
	"an inherited name": "constructor",
	"a NUL": "a\0b",
	"half an emoji": "a\ud83d",
	"a long id": "a".repeat(1600),
	"a huge text": "ñ".repeat(3_000_000),
	"an empty list": [],
	"a list of null": [null],
	"a list of lists": [["a"]],
	"a huge list": Array(200_000).fill({}),
	"an empty object": {},
	"an object that hides toString": { toString: null, valueOf: null },
	"a deep list": nested((inner) => [inner], 20_000),
	"a deep object": nested((inner) => ({ inner }), 20_000),
};

const ODD_KEYS = [
	"extra",
	"__proto__",
	"constructor",
	"a.b",
	"id",
	"userId",
	"roles",
	"managerIds",
	"changedBy",
	"translationStatus",
];

export const typeOf = (value) => (Array.isArray(value) ? "list" : typeof value);

const valueAt = (data, path) => path.reduce((value, key) => value?.[key], data);

const pathsIn = (value) => [
	[],
	...Object.entries(typeof value === "object" ? value : {}).flatMap(([key, inner]) =>
		pathsIn(inner).map((path) => [key, ...path]),
	),
];

const withValue = (data, [key, ...rest], value) => {
	if (key === undefined) return value;
	const inner = withValue(data[key], rest, value);
	if (Array.isArray(data)) return data.toSpliced(key, 1, ...(inner === undefined ? [] : [inner]));
	const { [key]: _replaced, ...others } = data;
	return inner === undefined ? others : { ...others, [key]: inner };
};

/** A request with one value replaced: `{data, was, is}`, which prints as what was done. */
const mutated = (data, path, is, name) => ({
	data: withValue(data, path, is),
	was: valueAt(data, path),
	is,
	[fc.toStringMethod]: () => `${path.join(".") || "the whole request"} as ${name}`,
});

/** A valid request with a value that is odd or missing, an extra field, or a damaged text. */
export const mutationsOf = (data) => {
	const paths = pathsIn(data);
	const pathsTo = (type) => paths.filter((path) => typeOf(valueAt(data, path)) === type);
	// Each choice is as likely as any other, where fast-check would favour a list's ends.
	const any = (choices) => fc.noBias(fc.constantFrom(...choices));
	const odd = fc
		.tuple(any(paths), any(Object.keys(ODD_VALUES)))
		.map(([path, name]) => mutated(data, path, ODD_VALUES[name], name));
	const extra = fc.tuple(any(pathsTo("object")), any(ODD_KEYS)).map(([path, key]) => ({
		...mutated(data, [...path, key], SMUGGLED, "an extra"),
		was: undefined,
	}));
	const damaged = (path) => {
		const text = valueAt(data, path);
		return fc
			.tuple(fc.nat(text.length), fc.nat(text.length), fc.string({ unit: "binary", maxLength: 3 }))
			.map(([from, count, insert]) => {
				const is = text.slice(0, from) + insert + text.slice(from + count);
				return mutated(data, path, is, JSON.stringify(is));
			});
	};
	const texts = pathsTo("string");
	return fc.oneof(
		{ arbitrary: odd, weight: 18 },
		extra,
		...(texts.length > 0 ? [any(texts).chain(damaged)] : []),
	);
};

/** How many values a request holds, itself included. */
export const sizeOf = (data) => pathsIn(data).length;
