const TO_START = [
	"FIREBASE_API_KEY",
	"FIREBASE_PROJECT_ID",
	"FIREBASE_APP_ID",
	"OPERATOR_NAME",
	"OPERATOR_EMAIL",
];

const FOR_MAPS_AND_PUSH = {
	android: ["GOOGLE_MAPS_ANDROID_KEY", "GOOGLE_SERVICES_JSON"],
	ios: ["GOOGLE_MAPS_IOS_KEY"],
};

const LANES = {
	development: { name: "Taula Dev", id: "app.taula.dev" },
	testing: { name: "Taula Test", id: "app.taula.testing" },
	production: { name: "Taula", id: "app.taula" },
};

const requiredSettings = ({ APP_ENV, EAS_BUILD, EAS_BUILD_PLATFORM }) => {
	if (APP_ENV !== "production") return EAS_BUILD ? TO_START : [];
	const forPlatform =
		FOR_MAPS_AND_PUSH[EAS_BUILD_PLATFORM] ?? Object.values(FOR_MAPS_AND_PUSH).flat();
	return [...TO_START, ...forPlatform];
};

/** The `{name, id}` of the lane that `APP_ENV` names. Throws if a setting that it needs is missing. */
export const laneOf = (env) => {
	const laneName = env.APP_ENV || "development";
	if (!Object.hasOwn(LANES, laneName))
		throw new Error(`APP_ENV must be one of ${Object.keys(LANES).join(", ")}.`);
	const missing = requiredSettings(env).filter((name) => !env[name]?.trim());
	if (missing.length > 0)
		throw new Error(`A ${laneName} build needs ${missing.join(", ")}. See docs/deployment.md.`);
	return LANES[laneName];
};
