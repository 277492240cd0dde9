module.exports = {
	presets: ["babel-preset-expo"],
	// Leaves the unused parts of Paper out of release bundles.
	env: { production: { plugins: ["react-native-paper/babel"] } },
};
