import { Refusal } from "../domain/Refusal.js";
import { excerpt } from "./files/cells.js";

/** What is wrong with a cell: `column` is its heading as the file spells it. */
export const cellProblem = (reason, { heading, cell }, value = cell) => ({
	reason,
	column: excerpt(heading),
	value: excerpt(value),
});

/** A check's refusal as a list of one problem, or an empty list where it passes. */
export const problemsFrom = (check, details) => {
	try {
		check();
		return [];
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		return [{ ...details, reason: error.reason }];
	}
};
