import server from "./functions/package.json" with { type: "json" };

export default {
	workspaces: {
		".": {
			entry: ["scripts/*.js"],
			// Tests and scripts use the server's own libraries, and expo-font needs expo-asset linked.
			ignoreDependencies: [...Object.keys(server.dependencies), "babel-jest", "expo-asset"],
		},
		dev: {
			entry: ["server/index.js"],
			ignoreDependencies: ["firebase-admin", "firebase-functions", "promise.withresolvers"],
		},
		// A typeface that is read as a file, and firebase-admin's optional Firestore.
		functions: { ignoreDependencies: ["@fontsource-variable/manrope", "@google-cloud/firestore"] },
	},
};
