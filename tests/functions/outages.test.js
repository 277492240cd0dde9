import assert from "node:assert/strict";
import net from "node:net";
import { describe, test } from "node:test";
import { GrpcStatus } from "firebase-admin/firestore";
import { LOOPBACK } from "../../dev/addresses.js";
import requestCode from "../../functions/accounts/requestCode.js";
import verifyAddress from "../../functions/accounts/verifyAddress.js";
import servePhoto from "../../functions/media/servePhoto.js";
import uploadPhoto from "../../functions/media/uploadPhoto.js";
import { createMailer } from "../../functions/messaging/mailer.js";
import notifyBooking from "../../functions/messaging/notifyBooking.js";
import { createPushGateway } from "../../functions/messaging/pushGateway.js";
import { callable } from "../../functions/server/endpoint.js";
import { anotherCode, codeIn } from "../support/accounts.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read } from "../support/fixtures.js";
import { addKitchen, plainImage } from "../support/kitchen.js";
import { listen } from "../support/loopback.js";
import { assertRefused, createTestContext, outcomeOf } from "../support/server.js";
import { base64Of } from "../support/sheets.js";

const context = createTestContext();

/** The timers that are set right after this run out at once, if they are no longer than this. */
const skipAhead = (t, milliseconds) => {
	t.mock.timers.enable({ apis: ["setTimeout"] });
	queueMicrotask(() => {
		t.mock.timers.tick(milliseconds);
		t.mock.timers.reset();
	});
};

const FAULTS = {
	down: () => Promise.reject(new Error("Unavailable")),
	hanging: (t) => {
		skipAhead(t, 20_000);
		return new Promise(() => {});
	},
};

describe("mail", () => {
	const ask = (user, send, requestId) =>
		requestCode({ ...context, ...(send && { mail: { send } }) }, user, {
			purpose: "verify",
			requestId,
		});
	const lastCode = () => ({ code: codeIn(context.mail.sent.at(-1)) });
	const senderTo = async (t, onConnection) => {
		const port = await listen(t, net.createServer(onConnection));
		return createMailer({ host: LOOPBACK, port, from: "codes@taula.test" }).send;
	};

	test("down: the earlier code stands, and the tries cost none of the hour's five", async (t) => {
		const user = await addUser(context, { emailVerified: false });
		await ask(user);
		for (const server of [(socket) => socket.end("421 Closed\r\n"), (socket) => socket.destroy()]) {
			const send = await senderTo(t, server);
			for (let n = 0; n < 3; n += 1) await assertRefused(ask(user, send, "same"), "mail-failed");
		}
		await verifyAddress(context, user, lastCode());
		const earlier = lastCode();
		await ask(user, null, "same");
		assert.notDeepEqual(lastCode(), earlier);
	});

	test("hanging: the caller is answered, and the code works if the mail does arrive", async (t) => {
		const user = await addUser(context, { emailVerified: false });
		const send = await senderTo(t, (socket) => socket.write("220 Ready\r\n"));
		const slowly = (message) => {
			context.mail.sent.push(message);
			skipAhead(t, 10_000);
			return send(message);
		};
		await assertRefused(ask(user, slowly, "same"), "mail-failed");
		// Its mail may never arrive, so the same request is tried anew.
		await assertRefused(ask(user, slowly, "same"), "mail-failed");
		await verifyAddress(context, user, lastCode());
	});

	test("slow: a request repeated while its mail is on the way sends no second one", async (t) => {
		const user = await addUser(context, { emailVerified: false });
		const second = t.mock.fn();
		await ask(user, () => ask(user, second, "same"), "same");
		assert.equal(second.mock.callCount(), 0);
	});

	test("down: an outage gives nobody more guesses", async () => {
		const user = await addUser(context, { emailVerified: false });
		const guessMeanwhile = async (message) => {
			await outcomeOf(verifyAddress(context, user, { code: anotherCode(codeIn(message)) }));
			return FAULTS.down();
		};
		for (let n = 0; n < 5; n += 1)
			await assertRefused(ask(user, guessMeanwhile, "same"), "mail-failed");
		await assertRefused(ask(user), "too-many-codes");
	});
});

for (const [state, fault] of Object.entries(FAULTS)) {
	test(`push ${state}: the booking stands, the trigger ends, and the phone keeps its token`, async (t) => {
		const venue = await addVenue(context);
		const guest = await addUser(context, { pushToken: state });
		const ref = context.db.doc(`bookings/${(await venue.book(guest)).id}`);
		const before = await ref.get();
		await venue.decide(ref, "confirmed");

		const send = t.mock.fn(() => fault(t));
		const push = createPushGateway({ android: { send } });
		await notifyBooking({ ...context, push }, { data: { before, after: await ref.get() } });
		assert.equal(send.mock.callCount(), 1);
		assert.equal((await read(context, ref.path)).status, "confirmed");
		assert.equal((await read(context, `users/${guest.uid}`)).pushToken, state);
	});

	test(`photo storage ${state}: photos fail clearly, while bookings and edits go through`, async (t) => {
		const { call, manager, book, save, dishes, shown } = await addKitchen(context);
		const fileBase64 = base64Of(await plainImage(8, 8).png().toBuffer());
		const getAll = context.db.getAll.bind(context.db);
		t.mock.method(context.db, "getAll", (first, ...rest) =>
			first.parent.id === "photos" ? fault(t) : getAll(first, ...rest),
		);

		await assertRefused(call(uploadPhoto, manager, { fileBase64 }), "busy");
		const sendStatus = t.mock.fn();
		await servePhoto(context, { path: `/${"0".repeat(32)}`, query: {} }, { sendStatus });
		assert.deepEqual(sendStatus.mock.calls[0].arguments, [503]);

		await save(dishes[0], { allergens: ["milk"] });
		assert.deepEqual((await shown())[0].allergens, ["milk"]);
		assert.equal((await book(manager)).status, "pending");
	});
}

test("a transaction that Firestore gives up on is answered with busy", async () => {
	const aborted = Object.assign(new Error("Too much contention"), { code: GrpcStatus.ABORTED });
	const endpoint = callable(() => ({ default: () => Promise.reject(aborted) }));
	await assert.rejects(endpoint.run({}), { code: "aborted", details: { reason: "busy" } });
});
