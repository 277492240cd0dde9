import { startEmulators } from "./lib/emulators.js";
import { main } from "./lib/processes.js";

main(async () => {
	const emulators = await startEmulators({ log: console.log });
	await emulators.exited;
});
