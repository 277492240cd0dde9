import de from "./de.js";
import en from "./en.js";
import es from "./es.js";
import fr from "./fr.js";
import it from "./it.js";
import ko from "./ko.js";
import ru from "./ru.js";

export const TEXTS = { en, es, fr, it, de, ru, ko };
