import { pickFile } from "../../src/services/files";

const base64Of = ({ file }) =>
	new Promise((resolve, reject) => {
		const reader = new FileReader();
		reader.onload = () => resolve(reader.result.split(",")[1] ?? "");
		reader.onerror = () => reject(reader.error);
		reader.readAsDataURL(file);
	});

/** A browser has no file system or share sheet, so it reads the picked file and downloads. */
export const browserFiles = {
	pick: () => pickFile(base64Of),
	share: async ({ fileName, mimeType, fileBase64 }) => {
		const link = document.createElement("a");
		link.download = fileName;
		link.href = `data:${mimeType};base64,${fileBase64}`;
		link.click();
	},
};
