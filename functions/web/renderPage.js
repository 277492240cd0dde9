import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import { CODE_LENGTH } from "../domain/accountSchemas.js";
import { LIMITS } from "../domain/limits.js";
import { privacyPolicy } from "../domain/privacy/index.js";
import { TEXTS } from "./texts/index.js";

const eta = new Eta({ views: fileURLToPath(new URL("views", import.meta.url)), cache: true });

/** The HTML of `views/<page.view>.eta`. */
export const renderPage = ({ operator }, language, page) =>
	eta.render(page.view, {
		...page,
		language,
		languages: TEXTS,
		texts: TEXTS[language],
		policy: privacyPolicy(language),
		operator,
		requestId: randomUUID(),
		codeDigits: CODE_LENGTH,
		codeMinutes: LIMITS.codeMinutes,
	});
