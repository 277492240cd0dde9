const { getDefaultConfig } = require("expo/metro-config");
const app = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = app.transformer.getTransformOptions;

// Expo watches workspaces, and the app's own files are in none of them.
config.watchFolders = [app.projectRoot];

module.exports = config;
