import iconv from "iconv-lite";
import { detect } from "jschardet";
import { LIMITS } from "../../domain/limits.js";
import { invalid } from "../../domain/Refusal.js";

const ZIP = "PK\x03\x04";
const REFUSED = { "%PDF": "file-is-pdf", "\xd0\xcf\x11\xe0": "file-is-old-excel" };

// What spreadsheet programs in Spain and translators' tools write.
const ENCODINGS = ["UTF-8", "UTF-8-SIG", "UTF-16", "UTF-16LE", "windows-1252"];

const textOf = (bytes) => {
	try {
		const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
		return iconv.decode(bytes, encoding.replace(/-SIG$/i, ""));
	} catch {
		throw invalid("file-unreadable");
	}
};

/** An uploaded file as `{zip}` (bytes) or `{text}`. Its content decides, since names mislead. */
export const openUpload = (fileBase64) => {
	const bytes = Buffer.from(fileBase64, "base64");
	if (bytes.length > LIMITS.fileBytes) throw invalid("file-too-large");
	if (bytes.length === 0) throw invalid("file-empty");

	const signature = bytes.toString("latin1", 0, 4);
	if (signature === ZIP) return { zip: bytes };
	if (signature in REFUSED) throw invalid(REFUSED[signature]);
	const text = textOf(bytes);
	if (text.includes("\0")) throw invalid("file-unreadable");
	return { text };
};
