const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel's module transform makes a smaller bundle than Expo's, which repeats its helpers in each file.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
