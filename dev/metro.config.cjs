const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// Expo watches workspaces, and the app's own files are in none of them.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [join(__dirname, "..")] };
