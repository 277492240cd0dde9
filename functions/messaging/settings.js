const IMPLICIT_TLS_PORT = 465;
const BLOCKED_PORT = 25;

const required = (env, name) => {
	if (!env[name]) throw new Error(`${name} is not set. See functions/.env.example.`);
	return env[name];
};

export const smtpPort = (env) => {
	const port = Number(env.SMTP_PORT || IMPLICIT_TLS_PORT);
	if (port === BLOCKED_PORT)
		throw new Error("Cloud Functions cannot reach port 25. Set SMTP_PORT to 465 or 587.");
	return port;
};

export const smtpSettings = (env) => {
	const port = smtpPort(env);
	return {
		host: required(env, "SMTP_HOST"),
		port,
		secure: port === IMPLICIT_TLS_PORT,
		requireTLS: true,
		auth: { user: required(env, "SMTP_USER"), pass: required(env, "SMTP_PASSWORD") },
		from: required(env, "MAIL_FROM"),
	};
};

export const apnsSettings = (env) => ({
	topic: required(env, "APNS_BUNDLE_ID"),
	production: env.APNS_SANDBOX !== "true",
	token: {
		// node-apn would take a malformed key for a file name, and quote it in its error.
		key: Buffer.from(required(env, "APNS_KEY")),
		keyId: required(env, "APNS_KEY_ID"),
		teamId: required(env, "APNS_TEAM_ID"),
	},
});
