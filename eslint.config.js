import js from "@eslint/js";
import i18next from "eslint-plugin-i18next";
import { createNodeResolver, importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const APP = ["index.js", "App.js", "src/**"];

// Imports run one way: each layer may import those after it.
const LAYERS = [
	["navigation"],
	["screens"],
	["components"],
	["hooks"],
	["context"],
	["stores"],
	["services"],
	["config", "utils", "locales"],
];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);
const SERVER_FOLDERS = "./functions";

const zones = [
	...LAYERS.slice(1).map((layer, index) => ({
		target: inSrc(layer),
		from: inSrc(LAYERS.slice(0, index + 1).flat()),
	})),
	{
		target: inSrc(["navigation", "screens", "components", "hooks"]),
		from: "./src/services",
		message: "Take services from useServices().",
	},
	{
		target: ["./src", "./functions", "./App.js", "./index.js"],
		from: ["./dev", "./tests", "./scripts", "./bench"],
	},
	{
		target: ["./src", "./functions/domain"],
		from: SERVER_FOLDERS,
		except: ["./domain", "./node_modules"],
	},
	{ target: SERVER_FOLDERS, from: "./src" },
];

const DEVICE_AND_FIREBASE = {
	regex:
		"^(firebase|@react-native-async-storage|@react-native-community/netinfo|react-native-maps|expo-(calendar|document-picker|file-system|image-manipulator|image-picker|localization|location|notifications|sharing))",
	message: "Only src/services touches Firebase, storage or the device.",
};
const WHOLE_ICON_SET = { name: "lucide-react-native", message: "Import each icon by its path." };

export default [
	{ ignores: ["**/dist/", "**/.expo/", "test-results/"] },
	js.configs.recommended,
	{
		languageOptions: {
			parserOptions: { ecmaFeatures: { jsx: true } },
			globals: globals["shared-node-browser"],
		},
		plugins: { "import-x": importX },
		settings: {
			"import-x/resolver-next": [createNodeResolver()],
			"import-x/ignore": ["node_modules", "\\.(json|png)$"],
		},
		rules: {
			eqeqeq: "error",
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"object-shorthand": "error",
			"prefer-const": "error",
			"import-x/default": "error",
			"import-x/named": "error",
			"import-x/no-cycle": ["error", { ignoreExternal: true }],
			"import-x/no-duplicates": "error",
			"import-x/no-unresolved": ["error", { ignore: ["^[^.]"] }],
			"import-x/no-restricted-paths": ["error", { zones }],
		},
	},
	{ ignores: [...APP, "functions/domain/**"], languageOptions: { globals: globals.node } },
	{ files: [...APP, "functions/**"], rules: { "no-console": "error" } },
	{
		files: ["functions/domain/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{ patterns: [{ regex: "^(node:|firebase)", message: "The domain does no I/O." }] },
			],
		},
	},
	{
		files: [...APP, "dev/app/**"],
		plugins: { "react-hooks": reactHooks },
		rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
	},
	{
		files: APP,
		ignores: ["index.js", "src/services/**"],
		plugins: { i18next },
		rules: {
			"no-restricted-imports": [
				"error",
				{
					paths: [
						WHOLE_ICON_SET,
						{
							name: "react-native",
							importNames: ["Alert", "Linking", "Share"],
							message: "Use a dialog or the device service.",
						},
					],
					patterns: [DEVICE_AND_FIREBASE],
				},
			],
			"i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
			"no-restricted-syntax": [
				"error",
				{
					selector:
						"JSXAttribute[name.name=/^(aria-label|label|title|subtitle|text|message|hint|placeholder|eyebrow)$/] > Literal[value=/[a-z]{2}/i]",
					message: "Translate this text.",
				},
				{
					selector: "JSXElement > JSXExpressionContainer > Literal[value=' ']",
					message: "A space outside Text crashes on a phone.",
				},
			],
		},
	},
	{
		files: ["dev/index.js", "dev/app/**", "tests/e2e/**", "bench/**", "scripts/screenshots.js"],
		languageOptions: { globals: globals.browser },
	},
	{ files: ["tests/screens/**"], languageOptions: { globals: globals.jest } },
];
