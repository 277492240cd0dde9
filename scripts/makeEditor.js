import { grantRole } from "../functions/accounts/roles.js";
import { emailSchema } from "../functions/domain/accountSchemas.js";
import { parse } from "../functions/domain/validate.js";
import { main, Stop } from "./lib/processes.js";
import { openProject, readArguments } from "./lib/projectContext.js";

const REFUSALS = {
	"email-invalid": "is not an e-mail address.",
	"account-not-found": "has no account. Create one in the app first.",
	"account-unverified": "is not verified. Verify it in the app, under Profile, first.",
};

main(async () => {
	const { projectId, positionals } = readArguments("npm run make-editor -- <email>", 1);
	try {
		const { email } = parse(emailSchema, { email: positionals[0] });
		await grantRole(await openProject(projectId), email, "editor");
		console.log(`${email} is an editor in ${projectId ?? "the emulators"}.`);
	} catch (error) {
		throw error.reason in REFUSALS
			? new Stop(`${positionals[0]} ${REFUSALS[error.reason]}`)
			: error;
	}
});
