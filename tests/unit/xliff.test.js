import assert from "node:assert/strict";
import { test } from "node:test";
import { readXliff } from "../../functions/sheets/translations/xliff.js";

const TARGETS = {
	'state="needs-translation" state-qualifier="fuzzy-match"': "",
	'state="needs-review-translation" state-qualifier="mt-suggestion"': "",
	'state-qualifier="leveraged-mt"': "",
	'state="translated" state-qualifier="fuzzy-match"': "Pain",
	'state="signed-off" state-qualifier="mt-suggestion"': "Pain",
	'state="needs-translation"': "Pain",
};

for (const [attributes, target] of Object.entries(TARGETS)) {
	test(`a target with ${attributes} is ${target ? "read" : "blank"}`, () => {
		const unit = `<trans-unit id="a"><source>Pan</source><target ${attributes}>Pain</target></trans-unit>`;
		const [row] = readXliff(`<xliff version="1.2"><file><body>${unit}</body></file></xliff>`);
		assert.equal(row.target, target);
	});
}
