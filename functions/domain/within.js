/** The work was given up on, and may still take effect. */
export class Overdue extends Error {
	name = "Overdue";
}

/** Bounds a whole piece of work: libraries time each step out, but retry and wait between steps. */
export const within = (timeoutMs, work) => {
	let timer;
	const late = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(new Overdue(`No answer within ${timeoutMs} ms`)), timeoutMs);
	});
	return Promise.race([work, late]).finally(() => clearTimeout(timer));
};
