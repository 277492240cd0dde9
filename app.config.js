const LANES = {
	development: { name: "Taula Dev", id: "app.taula.dev" },
	testing: { name: "Taula Test", id: "app.taula.testing" },
	production: { name: "Taula", id: "app.taula" },
};

const { env } = process;
const lane = LANES[env.APP_ENV ?? "production"];
if (!lane) throw new Error(`APP_ENV must be one of ${Object.keys(LANES).join(", ")}.`);

// An app built without these would close as it starts.
const unset = ["FIREBASE_API_KEY", "FIREBASE_PROJECT_ID", "FIREBASE_APP_ID"].filter(
	(name) => !env[name],
);
if (env.EAS_BUILD && unset.length > 0) throw new Error(`Set ${unset.join(", ")} for this build.`);

const TEAL = "#0B5F66";

export default {
	name: lane.name,
	slug: "taula",
	scheme: "taula",
	version: "1.0.0",
	orientation: "portrait",
	userInterfaceStyle: "light",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: lane.id,
		config: { usesNonExemptEncryption: false },
		infoPlist: { CFBundleAllowMixedLocalizations: true },
	},
	android: {
		package: lane.id,
		adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: TEAL },
		googleServicesFile: env.GOOGLE_SERVICES_JSON,
		// Saved allergens are health data, so they stay out of cloud backups.
		allowBackup: false,
		blockedPermissions: ["READ_CALENDAR", "WRITE_CALENDAR", "SYSTEM_ALERT_WINDOW"].map(
			(name) => `android.permission.${name}`,
		),
	},
	locales: Object.fromEntries(
		["en", "es", "fr", "it", "de", "ru", "ko"].map((language) => [
			language,
			`./src/locales/${language}/system.json`,
		]),
	),
	plugins: [
		"expo-font",
		"expo-localization",
		[
			"expo-splash-screen",
			{ image: "./assets/splash.png", imageWidth: 120, backgroundColor: "#F8F7F4" },
		],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: TEAL }],
		[
			"expo-location",
			{
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
			},
		],
		["expo-image-picker", { microphonePermission: false }],
		[
			"react-native-maps",
			{
				androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
				iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
			},
		],
	],
	extra: {
		eas: { projectId: env.EAS_PROJECT_ID },
		firebase: {
			apiKey: env.FIREBASE_API_KEY,
			projectId: env.FIREBASE_PROJECT_ID,
			appId: env.FIREBASE_APP_ID,
		},
		hasMapsKey: {
			android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
			ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
		},
	},
};
