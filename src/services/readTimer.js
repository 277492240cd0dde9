import { PATIENCE_MS } from "../utils/waits.js";

const transfers = new Set();

/**
 * Calls `onLate` if a Firestore read takes too long, and returns the function that stops the clock.
 * All reads share one stream, so a short one behind a long one (`isTransfer`) gets the long wait too.
 */
export const timeRead = (onLate, { isTransfer = false } = {}) => {
	const stop = () => {
		transfers.delete(stop);
		for (const timer of timers) clearTimeout(timer);
	};
	const giveUp = () => {
		stop();
		onLate();
	};
	const timers = [
		setTimeout(() => transfers.size === 0 && giveUp(), PATIENCE_MS.answer),
		setTimeout(giveUp, PATIENCE_MS.transfer),
	];
	if (isTransfer) transfers.add(stop);
	return stop;
};
