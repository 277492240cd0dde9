import { MAIL_PORT } from "../dev/addresses.js";
import { printMail, startMailCatcher } from "../dev/mailCatcher.js";
import { startEmulators } from "./lib/emulators.js";
import { requireFreePorts } from "./lib/prerequisites.js";
import { main } from "./lib/processes.js";

main(async () => {
	const emulators = await startEmulators({ log: console.log });
	await requireFreePorts({ mail: MAIL_PORT });
	await startMailCatcher({ onMail: printMail });
	await emulators.exited;
});
