import app from "../app.config.js";

const { slug, scheme, orientation, userInterfaceStyle } = app;

export default {
	name: "Taula",
	slug,
	scheme,
	orientation,
	userInterfaceStyle,
	platforms: ["web"],
	web: { favicon: "../assets/favicon.png" },
};
