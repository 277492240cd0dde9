import { PERSONAL } from "../services/persisted/savedCopies";
import { createAllergensStore } from "./allergensStore";
import { createConnectionStore } from "./connectionStore";
import { createDraftsStore } from "./draftsStore";
import { createFeedbackStore } from "./feedbackStore";
import { createFinderStore } from "./finderStore";
import { createGuideStore } from "./guideStore";
import { createLanguageStore } from "./languageStore";
import { createLiveStore } from "./liveStore";
import { createPicksStore } from "./picksStore";
import { createPlaceStore } from "./placeStore";
import { createPushStore } from "./pushStore";
import { createSessionStore } from "./sessionStore";

/**
 * The app's stores, filled from what the phone has kept. A store with a `start` action is started
 * with the app; `start` returns the function that stops it.
 */
export const createStores = async (services) => {
	const settings = await services.persisted.settings.load();
	const language = await createLanguageStore(services, settings);
	const connection = createConnectionStore(services);
	const feedback = createFeedbackStore();
	// The rules turn away the listeners that start before their user has a profile.
	const onProfileCreated = () => {
		const { entries, retry } = live.getState();
		for (const key of Object.keys(entries)) if (key.startsWith(PERSONAL)) retry(key);
	};
	const session = await createSessionStore(services, { language, feedback, onProfileCreated });
	const live = createLiveStore(services, session);
	return {
		language,
		connection,
		session,
		allergens: createAllergensStore(services, settings, session),
		drafts: createDraftsStore(services, session),
		feedback,
		finder: createFinderStore(services),
		guide: createGuideStore(services),
		live,
		picks: createPicksStore(services, settings),
		place: createPlaceStore(services, settings),
		push: createPushStore(services, settings, { session, connection, language }),
	};
};
