import { configure } from "@testing-library/react-native";

// What Hermes lacks must not be needed.
for (const name of [
	"PluralRules",
	"RelativeTimeFormat",
	"ListFormat",
	"DisplayNames",
	"Locale",
	"Segmenter",
])
	delete Intl[name];
delete Intl.NumberFormat.prototype.formatToParts;

configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
