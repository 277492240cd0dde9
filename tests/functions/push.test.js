import assert from "node:assert/strict";
import { test } from "node:test";
import deleteAccount from "../../functions/accounts/deleteAccount.js";
import cancelBooking from "../../functions/bookings/cancelBooking.js";
import changeBooking from "../../functions/bookings/changeBooking.js";
import setBookingStatus from "../../functions/bookings/setBookingStatus.js";
import sweepBookings from "../../functions/bookings/sweepBookings.js";
import clearPushToken from "../../functions/messaging/clearPushToken.js";
import { DeadToken } from "../../functions/messaging/DeadToken.js";
import notifyBooking from "../../functions/messaging/notifyBooking.js";
import registerPushToken from "../../functions/messaging/registerPushToken.js";
import { addRestaurant, addSlots, addUser, read } from "../support/fixtures.js";
import { assertRefused, createTestContext } from "../support/server.js";

const bookingId = "dinner";

/** A Korean guest, a Spanish manager, and the steps of a booking that has only the base fields. */
const setUp = async () => {
	const context = createTestContext();
	const guest = await addUser(context, { language: "ko", pushToken: "guest", pushPlatform: "ios" });
	const manager = await addUser(context, {
		language: "es",
		roles: ["manager"],
		pushToken: "manager",
	});
	await addRestaurant(context, { id: "can-pere", name: "Can Pere", managerIds: [manager.uid] });
	await addSlots(context, "can-pere");
	const ref = context.db.doc(`bookings/${bookingId}`);
	const request = {
		userId: guest.uid,
		restaurantId: "can-pere",
		slotTime: new Date("2027-05-14T19:00:00Z"),
		partySize: 4,
		guestName: "Minji",
		guestPhone: "+821012345678",
		status: "pending",
	};
	const decide = (status, reason) => () =>
		setBookingStatus(context, manager, { bookingId, status, reason });
	const sweepAt = (time) => () => {
		context.clock.set(time);
		return sweepBookings(context);
	};
	const steps = {
		request: () => ref.create(request),
		phone: () => ref.create({ ...request, userId: null, status: "confirmed" }),
		change: () =>
			changeBooking(context, guest, { bookingId, date: "2027-05-15", time: "21:00", partySize: 2 }),
		cancel: () => cancelBooking(context, guest, { bookingId }),
		leave: () => deleteAccount(context, guest),
		confirm: decide("confirmed"),
		decline: decide("declined"),
		withdraw: decide("cancelled", "Avería en la cocina"),
		noShow: decide("no_show"),
		afternoon: sweepAt("2027-05-14T16:00:00Z"),
		dinner: sweepAt("2027-05-14T19:00:00Z"),
		midnight: sweepAt("2027-05-14T22:00:00Z"),
		summer: sweepAt("2027-07-01T00:00:00Z"),
	};
	const eventOf = async (step) => {
		const before = await ref.get();
		await steps[step]();
		return { data: { before, after: await ref.get() } };
	};
	const deliver = async (...events) => {
		await Promise.all(events.map((event) => notifyBooking(context, event)));
		return context.push.sent.splice(0);
	};
	const pushesOf = async (step) => deliver(await eventOf(step));
	const profile = ({ uid }) => context.db.doc(`users/${uid}`);
	const tokenOf = async ({ uid }) => (await read(context, `users/${uid}`)).pushToken;
	return { context, guest, manager, eventOf, deliver, pushesOf, profile, tokenOf };
};

test("each side reads its own language, with Madrid's time and a link", async () => {
	const { pushesOf } = await setUp();
	const [request] = await pushesOf("request");
	assert.match(request.body, /^Can Pere · vie.*14 de mayo.*21:00 · mesa para 4 · Minji\n/);
	assert.deepEqual(request.data, { url: "taula://manage/can-pere/inbox?bookingId=dinner" });

	const [{ body, ...confirmation }] = await pushesOf("confirm");
	assert.match(body, /^Can Pere · 5월 14일.*21:00 · 4명\n/);
	assert.deepEqual(confirmation, {
		token: "guest",
		title: "예약이 확정됐어요",
		platform: "ios",
		data: { url: "taula://bookings/dinner" },
	});
	assert.match((await pushesOf("withdraw"))[0].body, /Avería en la cocina/);
});

for (const [steps, ...expected] of [
	["request", "manager: Nueva solicitud de reserva"],
	["request change", "manager: El cliente ha cambiado su reserva"],
	["request confirm change", "manager: El cliente ha cambiado su reserva"],
	["request cancel", "manager: El cliente ha cancelado su reserva"],
	["request leave", "manager: Reserva cancelada"],
	["request decline", "guest: 예약 요청이 거절됐어요"],
	["request dinner", "guest: 예약 요청에 응답이 없었어요"],
	["request confirm withdraw", "guest: 레스토랑이 예약을 취소했어요"],
	["request confirm afternoon", "guest: 예약 시간이 다가와요"],
	["request confirm dinner noShow", "guest: 노쇼로 처리됐어요"],
	["request confirm midnight", "guest: 이용이 완료됐어요"],
	["request confirm afternoon midnight summer"],
	["phone"],
	["phone withdraw"],
]) {
	test(`${steps.replaceAll(" ", " → ")} tells ${expected[0] ?? "nobody"}`, async () => {
		const { pushesOf } = await setUp();
		let last;
		for (const step of steps.split(" ")) last = await pushesOf(step);
		assert.deepEqual(
			last.map(({ token, title }) => `${token}: ${title}`),
			expected,
		);
	});
}

test("an event that repeats is told once, and one that was overtaken is not told", async () => {
	const { eventOf, deliver } = await setUp();
	const request = await eventOf("request");
	const [confirm, withdraw] = [await eventOf("confirm"), await eventOf("withdraw")];
	assert.equal((await deliver(withdraw)).length, 1);
	assert.equal((await deliver(request, request, request)).length, 1);
	assert.deepEqual(await deliver(request, confirm, withdraw), []);
});

test("nothing goes to someone who turned notifications off or lost the role", async () => {
	const { guest, manager, pushesOf, profile } = await setUp();
	await profile(manager).update({ roles: ["visitor"] });
	assert.deepEqual(await pushesOf("request"), []);
	await profile(guest).update({ notifications: false });
	assert.deepEqual(await pushesOf("dinner"), []);
});

test("a visitor who signs in on a manager's phone gets none of the manager's pushes", async () => {
	const { context, guest, pushesOf } = await setUp();
	await registerPushToken(context, guest, { token: "manager", platform: "android" });
	assert.deepEqual(await pushesOf("request"), []);
	const [{ token, platform }] = await pushesOf("confirm");
	assert.deepEqual([token, platform], ["manager", "android"]);
});

test("a phone clears its token with no sign-in, and never another phone's", async () => {
	const { context, guest, manager, tokenOf } = await setUp();
	await registerPushToken(context, guest, { token: "new-phone", platform: "ios" });
	for (const token of ["guest", "manager"]) await clearPushToken(context, null, { token });
	assert.deepEqual([await tokenOf(guest), await tokenOf(manager)], ["new-phone", null]);
});

test("registering takes a live account and a well-formed token", async () => {
	const { context, guest, profile } = await setUp();
	const device = { token: "abc", platform: "ios" };
	for (const fault of [{ token: "a/b" }, { token: "a".repeat(1025) }, { platform: "web" }])
		await assertRefused(
			registerPushToken(context, guest, { ...device, ...fault }),
			"invalid-input",
		);
	await assertRefused(clearPushToken(context, null, { token: null }), "invalid-input");
	await profile(guest).update({ deleting: true });
	for (const caller of [null, guest])
		await assertRefused(registerPushToken(context, caller, device), "sign-in-required");
});

test("a dead token is cleared, a failing one is kept, and neither stops the rest", async () => {
	const { context, manager, pushesOf, tokenOf } = await setUp();
	const dead = await addUser(context, { roles: ["manager"], pushToken: "dead" });
	const failing = await addUser(context, { roles: ["manager"], pushToken: "failing" });
	const managerIds = [dead.uid, failing.uid, "no-profile", manager.uid];
	await context.db.doc("restaurants/can-pere").update({ managerIds });
	const { send } = context.push;
	const errors = { dead: new DeadToken(), failing: new Error("Unavailable") };
	context.push.send = (token, ...rest) =>
		errors[token] ? Promise.reject(errors[token]) : send(token, ...rest);

	assert.deepEqual(
		(await pushesOf("request")).map(({ token }) => token),
		["manager"],
	);
	assert.deepEqual([await tokenOf(dead), await tokenOf(failing)], [null, "failing"]);
});
