import { expect } from "../phones.js";
import { DIRECT_WRITE, loseReply } from "./line.js";
import { goTo, readMessage, t, waitOut } from "./steps.js";

const IN_FRONT = ":visible:not([aria-hidden=true] *):not([inert] *)";

const spinners = (page) => page.locator(`:is([aria-busy=true], [role=progressbar])${IN_FRONT}`);

const inputOn = (page) =>
	page
		.locator(`:is(input:not([type=checkbox]), textarea, [aria-checked=true])${IN_FRONT}`)
		.evaluateAll((nodes) => nodes.map((node) => node.value ?? node.textContent));

const expectFailure = async (page, { fails = "unconfirmed" }, input) => {
	await readMessage(page, t(`reasons.${fails}`));
	await expect(spinners(page)).toHaveCount(0);
	if (input) expect(await inputOn(page)).toEqual(input);
};

// The user sends the form four times, and the delayed try arrives after all the others.
const retriedByHand = async (page, form, line, input) => {
	const send = () => form.submit(page).then(line.next);
	const retry = () => (form.retry ?? form.submit)(page).then(line.next);

	const cut = await send();
	await line.cut();
	await cut.abort();
	await expectFailure(page, form, input);

	const delayed = await retry();
	await waitOut(page, form.patience);
	await expectFailure(page, form, input);

	await loseReply(await retry());
	await expectFailure(page, form, input);
	expect(await form.stored?.()).toEqual(form.expected);

	const last = await retry();
	await line.mend();
	await last.continue();
	await last.request().response();
	return delayed;
};

// Firestore sends a write again by itself on each new connection.
const retriedByFirestore = async (page, form, line, input) => {
	const resend = () => line.goOfflineBriefly().then(line.next);

	const cut = await form.submit(page).then(line.next);
	await line.cut();
	await cut.abort();

	await line.next();
	await waitOut(page);
	await expectFailure(page, form, input);

	await (await resend()).fetch();
	await expect.poll(form.stored).toEqual(form.expected);

	await line.mend();
	await form.retry?.(page);
};

/**
 * Puts a form through a cut connection, a delay and a lost reply, and then lets it succeed.
 *
 * A form names its `source` files and what it `sends`. `path` opens it, `fill` fills it in, `submit`
 * sends it, and `retry` does so again where that differs. It `fails` for a reason after its
 * `patience`. In the end `done` is on screen and `stored()` gives what is `expected`.
 */
export const putThroughFaults = async (page, line, form) => {
	if (form.path) await goTo(page, form.path);
	await form.fill?.(page);
	const input = form.fill && (await inputOn(page));
	if (form.stored) expect(await form.stored()).not.toEqual(form.expected);

	line.hold(form.sends);
	const suffer = form.sends === DIRECT_WRITE ? retriedByFirestore : retriedByHand;
	const delayed = await suffer(page, form, line, input);

	await form.done(page).waitFor();
	await expect(spinners(page)).toHaveCount(0);
	await expect(page.locator(`[role=alert]:not(:has([data-read]))${IN_FRONT}`)).toHaveCount(0);
	const late = await delayed?.fetch();
	if (late && !form.worksOnce) expect(await late.json()).not.toHaveProperty("error");
	expect(await form.stored?.()).toEqual(form.expected);
};
