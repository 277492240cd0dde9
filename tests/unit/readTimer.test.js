import assert from "node:assert/strict";
import { test } from "node:test";
import { timeRead } from "../../src/services/readTimer.js";
import { PATIENCE_MS } from "../../src/utils/waits.js";

const { answer, transfer } = PATIENCE_MS;

const timing = (t) => {
	t.mock.timers.enable({ apis: ["setTimeout"] });
	const late = [];
	return {
		late,
		start: (name, options) => timeRead(() => late.push(name), options),
		wait: (milliseconds) => t.mock.timers.tick(milliseconds),
	};
};

test("a read is late once, after the short wait, unless it was answered", (t) => {
	const { late, start, wait } = timing(t);
	start("stalled");
	start("answered")();
	wait(answer - 1);
	assert.deepEqual(late, []);
	wait(1);
	assert.deepEqual(late, ["stalled"]);
	wait(transfer);
	assert.deepEqual(late, ["stalled"]);
});

test("a read behind a long menu waits as long as the menu, and no longer", (t) => {
	const { late, start, wait } = timing(t);
	start("restaurant");
	start("dishes", { isTransfer: true });
	wait(transfer - 1);
	assert.deepEqual(late, []);
	wait(1);
	assert.deepEqual(late, ["restaurant", "dishes"]);
});

test("a transfer that has arrived or failed excuses no later read", (t) => {
	const { late, start, wait } = timing(t);
	start("arrived", { isTransfer: true })();
	start("failed", { isTransfer: true });
	wait(transfer);
	start("next");
	wait(answer);
	assert.deepEqual(late, ["failed", "next"]);
});
