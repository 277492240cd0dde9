import { existsSync } from "node:fs";
import { join } from "node:path";
import open from "open";
import { APP_PORT, APP_URL, EMULATOR_PORTS, MAIL_PORT } from "../dev/addresses.js";
import { createEmulatorContext } from "../dev/emulatorContext.js";
import { LOGINS } from "../dev/logins.js";
import { printMail, startMailCatcher } from "../dev/mailCatcher.js";
import { seed } from "../dev/seed.js";
import { sentPushes } from "../dev/server/fakePushGateway.js";
import sweepBookings from "../functions/bookings/sweepBookings.js";
import { MINUTE } from "../functions/domain/time.js";
import { startApp } from "./lib/app.js";
import { startEmulators } from "./lib/emulators.js";
import { networkAddress, share } from "./lib/network.js";
import { requireEmulatorTools, requireFreePorts } from "./lib/prerequisites.js";
import { main, Stop } from "./lib/processes.js";

const photoFolder = process.env.SAMPLE_PHOTOS;

const onProgress = (done, total) => {
	if (done % 5 === 0 || done === total)
		console.log(`Loading the sample guide: ${done} of ${total} restaurants`);
};

const startServer = async (context) => {
	const emulators = await startEmulators({ oneProcess: true });
	console.log("The emulators are running.");
	await startMailCatcher({ onMail: printMail });
	await seed(context, { photoFolder, onProgress });
	return emulators;
};

const printPushes = () => {
	let printed = 0;
	setInterval(() => {
		const pushes = sentPushes.all();
		for (const { title, body } of pushes.slice(printed)) console.log(`Push: ${title} | ${body}`);
		printed = pushes.length;
	}, 1000);
};

main(async () => {
	const address = process.argv.includes("--lan") && networkAddress();
	if (photoFolder && !existsSync(join(photoFolder, "dishes")))
		throw new Stop(`SAMPLE_PHOTOS: ${photoFolder} has no dishes folder.`);
	requireEmulatorTools();
	await requireFreePorts({ app: APP_PORT, mail: MAIL_PORT, ...EMULATOR_PORTS });

	console.log("Starting the emulators and building the app. The first time takes a minute or two.");
	const context = createEmulatorContext();
	const children = await Promise.all([startServer(context), startApp()]);
	if (address)
		await Promise.all(
			[APP_PORT, ...Object.values(EMULATOR_PORTS)].map((port) => share(address, port)),
		);

	// The emulator runs no schedules.
	setInterval(() => sweepBookings(context).catch(console.error), MINUTE);
	printPushes();

	console.log(`\nTaula is running at ${APP_URL}`);
	console.log(
		address
			? `On a phone on this network: http://${address}:${APP_PORT}`
			: "For a phone on this network: npm run dev -- --lan",
	);
	console.log("\nTest logins:");
	for (const [role, { email, password }] of Object.entries(LOGINS))
		console.log(`  ${role.padEnd(8)} ${email.padEnd(20)} ${password}`);
	console.log("\nMail and pushes are printed here. Ctrl-C stops everything.\n");
	if (process.stdout.isTTY) await open(APP_URL);

	await Promise.race(children.map(({ exited }) => exited));
	throw new Stop("The emulators or the bundler stopped.");
});
