import de from "./de";
import en from "./en";
import es from "./es";
import fr from "./fr";
import it from "./it";
import ko from "./ko";
import ru from "./ru";

export default { en, es, fr, it, de, ru, ko };
