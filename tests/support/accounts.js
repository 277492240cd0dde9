import { EMULATOR_PORTS, LOOPBACK } from "../../dev/addresses.js";
import { CODE_LENGTH } from "../../functions/domain/accountSchemas.js";

export const codeIn = (mail) => mail.text.match(new RegExp(`\\d{${CODE_LENGTH}}`))?.[0];

export const anotherCode = (code) => code.replace(/\d$/, (digit) => (Number(digit) + 1) % 10);

export const rolesOf = async ({ db, auth }, uid) => ({
	claims: (await auth.getUser(uid)).customClaims.roles,
	profile: (await db.doc(`users/${uid}`).get()).get("roles"),
});

/**
 * Signs in to the Auth emulator's default project as the app would, with `{email, password}` or a
 * custom `{token}`. Returns the `caller` that handlers take, or null where it is refused.
 */
export const signIn = async (login) => {
	const method = login.token ? "signInWithCustomToken" : "signInWithPassword";
	const response = await fetch(
		`http://${LOOPBACK}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`,
		{
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ ...login, returnSecureToken: true }),
		},
	);
	const { idToken } = await response.json();
	if (!idToken) return null;
	const token = JSON.parse(Buffer.from(idToken.split(".")[1], "base64url"));
	return { uid: token.sub, token, idToken };
};
