const SHIPPED_UNCOMPILED = [
	".*react-native.*",
	"@?expo.*",
	"@react-navigation",
	"standard-navigation",
	"(react-)?i18next",
];

const project = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/tests/screens/*.test.js"],
	resolver: "react-native-reanimated/jest/resolver",
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	setupFilesAfterEnv: ["<rootDir>/tests/screens/setup.js"],
	transform: { "\\.mjs$": "babel-jest" },
	transformIgnorePatterns: [
		`/node_modules/(?!(${SHIPPED_UNCOMPILED.join("|")})/)`,
		"/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
	],
});

export default { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
