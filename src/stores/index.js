import { createAllergensStore } from "./allergensStore";
import { createConnectionStore } from "./connectionStore";
import { createFeedbackStore } from "./feedbackStore";
import { createFinderStore } from "./finderStore";
import { createGuideStore } from "./guideStore";
import { createLanguageStore } from "./languageStore";
import { createLiveStore } from "./liveStore";
import { createPicksStore } from "./picksStore";
import { createPlaceStore } from "./placeStore";
import { createSessionStore } from "./sessionStore";

/**
 * The app's stores, filled from what the phone has kept. A store with a `start` action is started
 * with the app; `start` returns the function that stops it.
 */
export const createStores = async (services) => {
	const settings = await services.persisted.settings.load();
	const language = await createLanguageStore(services, settings);
	const connection = createConnectionStore(services);
	const session = await createSessionStore(services, { language, connection });
	return {
		language,
		connection,
		session,
		allergens: createAllergensStore(services, settings, session),
		feedback: createFeedbackStore(),
		finder: createFinderStore(),
		guide: createGuideStore(services),
		live: createLiveStore(services, session),
		picks: createPicksStore(services, settings),
		place: createPlaceStore(services, settings),
	};
};
