import { rebuildDerived } from "../functions/guide/rebuild.js";
import { main } from "./lib/processes.js";
import { openProject, readArguments } from "./lib/projectContext.js";

main(async () => {
	const { GOOGLE_CLOUD_PROJECT, GCLOUD_PROJECT } = process.env;
	const { projectId = GOOGLE_CLOUD_PROJECT || GCLOUD_PROJECT } =
		readArguments("npm run rebuild --");
	const context = await openProject(projectId);
	console.log(`Rebuilding the derived documents of ${projectId || "the emulators"}…`);
	const { restaurants } = await rebuildDerived(context);
	console.log(`Done. Restaurants: ${restaurants}.`);
});
