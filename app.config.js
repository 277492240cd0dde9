import { LANGUAGES } from "./functions/domain/codes.js";
import project from "./package.json" with { type: "json" };
import { laneOf } from "./release/lanes.js";
import { PRIVACY_MANIFEST } from "./release/privacyManifest.js";
import { UNUSED_PERMISSIONS } from "./release/unusedPermissions.js";
import english from "./src/locales/en/system.json" with { type: "json" };
import { colors } from "./src/utils/styles/theme.js";

const { env } = process;
const lane = laneOf(env);

export default {
	name: lane.name,
	slug: "taula",
	scheme: "taula",
	version: project.version,
	orientation: "portrait",
	userInterfaceStyle: "light",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: lane.id,
		config: { usesNonExemptEncryption: false },
		// A phone in any other language shows the English permission texts.
		infoPlist: { CFBundleAllowMixedLocalizations: true, ...english.ios },
		privacyManifests: PRIVACY_MANIFEST,
	},
	android: {
		package: lane.id,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/monochrome-icon.png",
			backgroundColor: colors.primary,
		},
		googleServicesFile: env.GOOGLE_SERVICES_JSON,
		// Saved allergens are health data, so they stay out of cloud backups.
		allowBackup: false,
		blockedPermissions: UNUSED_PERMISSIONS,
	},
	locales: Object.fromEntries(
		LANGUAGES.map((language) => [language, `./src/locales/${language}/system.json`]),
	),
	plugins: [
		"expo-font",
		["expo-localization", { supportedLocales: LANGUAGES, supportsRTL: false }],
		[
			"expo-splash-screen",
			{ image: "./assets/splash.png", imageWidth: 120, backgroundColor: colors.ground },
		],
		["expo-notifications", { icon: "./assets/notification-icon.png", color: colors.primary }],
		[
			"expo-location",
			{
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				locationFullAccuracyPermission: false,
				motionUsagePermission: false,
			},
		],
		// From iOS 17 on, the system's form for a new event needs no permission at all.
		[
			"expo-calendar",
			{ writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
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
		operator: { name: env.OPERATOR_NAME, email: env.OPERATOR_EMAIL },
		hasMapsKey: {
			android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
			ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
		},
	},
};
