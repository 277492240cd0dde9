import { fileURLToPath } from "node:url";
import { LANGUAGES } from "../domain/codes.js";
import { submitDeletion } from "./deletionForm.js";
import { renderPage } from "./renderPage.js";

const HEADERS = {
	"Content-Security-Policy":
		"default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	"Referrer-Policy": "no-referrer",
	"Strict-Transport-Security": "max-age=31536000",
	"X-Content-Type-Options": "nosniff",
};

const PAGES = {
	"/privacy": { view: "privacy" },
	"/delete-account": { view: "address", submit: submitDeletion },
};

const FILES = {
	"/style.css": "./public/style.css",
	"/logo.svg": "./public/logo.svg",
	"/latin.woff2": "@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2",
	"/cyrillic.woff2": "@fontsource-variable/manrope/files/manrope-cyrillic-wght-normal.woff2",
};

const languageOf = (request) =>
	LANGUAGES.find((code) => code === request.query.lang) ||
	request.acceptsLanguages(LANGUAGES) ||
	"en";

const sendPage = async (context, request, response) => {
	const { view, submit } = PAGES[request.path];
	const language = languageOf(request);
	const isPosted = submit && request.method === "POST";
	const page = isPosted ? await submit(context, language, request.body) : { view };
	response.set("Cache-Control", "no-store").send(renderPage(context, language, page));
};

const sendFile = (request, response) =>
	response.sendFile(fileURLToPath(import.meta.resolve(FILES[request.path])), {
		maxAge: "1d",
		// The project may lie under a folder whose name starts with a dot.
		dotfiles: "allow",
	});

/** The pages that the app stores link to, and the files that they use. */
export default async function serveWeb(context, request, response) {
	response.set(HEADERS);
	if (PAGES[request.path]) await sendPage(context, request, response);
	else if (FILES[request.path]) sendFile(request, response);
	else response.sendStatus(404);
}
