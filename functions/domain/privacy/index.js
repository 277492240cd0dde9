import { LIMITS } from "../limits.js";
import de from "./de.js";
import en from "./en.js";
import es from "./es.js";
import fr from "./fr.js";
import it from "./it.js";
import ko from "./ko.js";
import ru from "./ru.js";

const POLICIES = { en, es, fr, it, de, ru, ko };

// `backups` is the schedule in docs/deployment.md, and `signIn` is Firebase Authentication's own.
const DAYS_KEPT = { contact: LIMITS.contactDays, backups: 30, signIn: 180 };

/** `{title, intro, operator, sections: {<id>: {title, text}}}`, for the app and the web page. */
export const privacyPolicy = (language) => POLICIES[language](DAYS_KEPT);
