import { createHash } from "node:crypto";
import { boolean, string } from "yup";
import { restaurantIdSchema } from "../domain/menuSchemas.js";
import { Refusal } from "../domain/Refusal.js";
import { omittable } from "../domain/validate.js";
import { checkEdit } from "../menus/checkEdit.js";
import { editMenuAs } from "../menus/editMenu.js";
import { readMenu } from "../menus/readMenu.js";
import { requireAccess } from "../server/access.js";
import { openUpload } from "./files/upload.js";
import { problemsFrom } from "./problems.js";

export const importSchema = restaurantIdSchema.shape({
	fileName: string().nullable(),
	fileBase64: string().required("file-empty"),
	dryRun: omittable(boolean()).default(false),
	previewId: string().nullable(),
});

const idOf = (preview) => createHash("sha256").update(JSON.stringify(preview)).digest("hex");

/**
 * Previews an import, and applies it unless it is a dry run or has problems. `read(upload)` gives
 * the file's content, and `plan(menu, content)` gives `{menu, preview}`, with the same menu object
 * where nothing changes. A `previewId` makes sure that what is applied is what was shown.
 */
export const runImport = async (context, caller, input, { may, read, plan }) => {
	const { restaurantId, fileBase64, dryRun } = input;
	await requireAccess(context, caller, restaurantId, may);
	const content = await read(openUpload(fileBase64));
	const before = await readMenu(context, restaurantId);
	const { menu, preview } = plan(before, content);
	const problems = preview.problems?.length
		? preview.problems
		: problemsFrom(() => checkEdit(before, menu), { row: null });
	const previewId = idOf(preview);
	const applied = !dryRun && problems.length === 0;

	if (applied && menu !== before) {
		await editMenuAs(context, caller, { restaurantId, may }, (current) => {
			const final = plan(current, content);
			// An import sent twice may find its own work, which is no conflict.
			const isDone = final.menu === current && !final.preview.problems?.length;
			if (!isDone && idOf(final.preview) !== (input.previewId ?? previewId))
				throw new Refusal("preview-outdated", {}, "aborted");
			return final.menu;
		});
	}
	return { ...preview, problems, previewId, applied };
};
