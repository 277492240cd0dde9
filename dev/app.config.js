import app from "../app.config.js";

const { name, slug, scheme, orientation, userInterfaceStyle } = app;

export default {
	name,
	slug,
	scheme,
	orientation,
	userInterfaceStyle,
	platforms: ["web"],
	web: { favicon: "../assets/favicon.png" },
};
