import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { LIMITS } from "../../functions/domain/limits.js";
import { Refusal } from "../../functions/domain/Refusal.js";
import { rethrowAsRefusal } from "./refusals";

/**
 * Opens the picker and gives `{fileName, fileBase64}`, or null if it is closed. Any type may be
 * picked, because phones give CSV and XLIFF files all sorts of types; the server goes by content.
 */
export const pickFile = (base64Of) =>
	getDocumentAsync()
		.then(async ({ canceled, assets }) => {
			if (canceled) return null;
			if (assets[0].size > LIMITS.fileBytes) throw new Refusal("file-too-large");
			return { fileName: assets[0].name, fileBase64: await base64Of(assets[0]) };
		})
		.catch(rethrowAsRefusal);

const share = async ({ fileName, mimeType, fileBase64 }) => {
	const file = new File(Paths.cache, fileName);
	file.create({ overwrite: true });
	await file.write(fileBase64, { encoding: "base64" });
	await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
};

export const files = {
	pick: () => pickFile(({ uri }) => new File(uri).base64()),
	/** Hands an exported file to the phone's share sheet. */
	share: (exported) => share(exported).catch(rethrowAsRefusal),
};
