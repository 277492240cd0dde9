import { caughtMail } from "../../dev/mailCatcher.js";
import { sentPushes } from "../../dev/server/fakePushGateway.js";
import { grantRole } from "../../functions/accounts/roles.js";
import { addDays, madridDate } from "../../functions/domain/time.js";
import { anotherCode, codeIn, signIn } from "../support/accounts.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import {
	button,
	checkbox,
	expect,
	field,
	heading,
	radio,
	tab,
	test,
	text,
	textsIn,
} from "./phones.js";

const soon = ({ clock }) => ({ date: addDays(madridDate(clock.now()), 3) });
const profileOf = (server, { uid }) => expect.poll(() => read(server, `users/${uid}`));
const codeSentTo = (email) => codeIn(caughtMail.all().findLast(({ to }) => to === email));
const titlesFor = (token) =>
	sentPushes.all().flatMap((push) => (push.token === token ? push.title : []));

const submit = async (page, fields, label) => {
	for (const [name, value] of Object.entries(fields)) await field(page, name).fill(value);
	await button(page, label).click();
};

test("a newcomer signs up from the heart, verifies, and fills in the profile", async ({
	server,
	phone,
}) => {
	const { restaurantId } = await addVenue(server);
	const email = `${uniqueId()}@taula.test`;
	const page = await phone({
		path: `/restaurants/${restaurantId}`,
		settings: { allergens: ["milk", "eggs"] },
	});
	await button(page, "Add to favourites").click();
	await submit(page, { "E-mail": ` ${email.toUpperCase()}` }, "Create an account");
	await submit(page, { Name: "New Guest", Password: "short" }, "Create account");
	await expect(text(page, "A password needs at least 8 characters.")).toBeVisible();
	await submit(page, { Password: "long enough" }, "Create account");
	await expect(button(page, "Remove from favourites")).toBeVisible();
	const user = await server.auth.getUserByEmail(email);
	await expect.poll(() => read(server, `favourites/${user.uid}_${restaurantId}`)).not.toBeNull();
	await profileOf(server, user).toMatchObject({ displayName: "New Guest", allergens: [] });

	await button(page, "Back").click();
	await tab(page, "Profile").click();
	await button(page, /^Verify your e-mail/).click();
	await button(page, "Send code").click();
	await field(page, "8-digit code").waitFor();
	await submit(page, { "8-digit code": codeSentTo(email) }, "Verify");
	await expect(heading(page, "New Guest")).toBeVisible();
	await expect(button(page, /^(Verify|Editorial|Manage)/)).toHaveCount(0);
	await grantRole(server, email, "editor");
	await expect(button(page, /^Editorial/)).toBeVisible();

	await button(page, /^Name and phone/).click();
	await submit(page, { "Phone number": "+82 10-1234-5678" }, "Save");
	await button(page, /^My allergens/).click();
	await button(page, "Save to my profile").click();
	await profileOf(server, user).toMatchObject({
		phone: "+821012345678",
		allergens: ["eggs", "milk"],
	});
	await checkbox(page, "Eggs").click();
	await profileOf(server, user).toMatchObject({ allergens: ["milk"] });
	await button(page, "Remove from my profile").click();
	await profileOf(server, user).toMatchObject({ allergens: [] });
	await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Milk"]);
});

test("the owner of an address recovers it by code, and the first password stops working", async ({
	server,
	phone,
}) => {
	const squatter = await addUser(server, { emailVerified: false, allergens: ["nuts"] });
	const { email, password } = squatter;
	const [theirs, page] = await Promise.all([
		phone({ path: "/profile", login: squatter }),
		phone({ path: "/bookings" }),
	]);
	await profileOf(server, squatter).toMatchObject({ pushPlatform: "android" });

	await button(page, "Sign in").click();
	await submit(page, { "E-mail": email, Password: "my usual one" }, "Sign in");
	await expect(text(page, "The e-mail address or the password is wrong.")).toBeVisible();
	await button(page, "Forgot your password?").click();
	await button(page, "Send code").click();
	await field(page, "New password").fill("my usual one");
	await submit(page, { "8-digit code": anotherCode(codeSentTo(email)) }, "Save and sign in");
	await expect(text(page, /This code isn't right/).first()).toBeVisible();
	await submit(page, { "8-digit code": codeSentTo(email) }, "Save and sign in");

	await expect(text(page, textsIn("en")("booking:mine.empty"))).toBeVisible();
	expect(await signIn({ email, password })).toBeNull();
	await expect(button(theirs, "Sign in")).toBeVisible();
	await expect(button(theirs, "My allergens Nuts")).toBeVisible();
});

test("a manager signs out offline, and that phone gets only its next user's pushes, in Korean", async ({
	server,
	phone,
}) => {
	const venue = await addVenue(server);
	const guest = await addUser(server);
	const page = await phone({ path: "/profile", login: venue.manager });
	const token = await page.evaluate(() => window.taula.push.token);
	await profileOf(server, venue.manager).toMatchObject({ pushToken: token });

	await page.context().setOffline(true);
	await button(page, "Sign out").click();
	await button(page.getByRole("alertdialog"), "Sign out").click();
	await button(page, "Sign in").click();
	await expect(button(page, "Sign in")).toBeDisabled();
	// The app is closed before the connection is back.
	await page.route("/closed", (route) => route.fulfill({ contentType: "text/html", body: "" }));
	await page.goto("/closed");
	await page.context().setOffline(false);
	await page.goto("/sign-in");
	await profileOf(server, venue.manager).toMatchObject({ pushToken: null });

	await submit(page, { "E-mail": guest.email, Password: guest.password }, "Sign in");
	await tab(page, "Profile").click();
	await button(page, /^Language/).click();
	await radio(page, /한국어/).click();
	await profileOf(server, guest).toMatchObject({ pushToken: token, language: "ko" });

	await venue.decide(await venue.book(guest, soon(server)), "confirmed");
	await expect.poll(() => titlesFor(token)).toEqual(["예약이 확정됐어요"]);
	const { data } = sentPushes.all().findLast((push) => push.token === token);
	await page.evaluate((url) => window.taula.push.open(url), data.url);
	await expect(text(page, textsIn("ko")("bookingStatus.confirmed")).first()).toBeVisible();
});

test("deleting an account removes its data and cancels its booking", async ({ server, phone }) => {
	const { restaurantId, ...venue } = await addVenue(server);
	const user = await addUser(server);
	const { id } = await venue.book(user, soon(server));
	const favourite = `favourites/${user.uid}_${restaurantId}`;
	await server.db.doc(favourite).set({ userId: user.uid, restaurantId, createdAt: new Date() });
	const [page, other] = await Promise.all(
		[1, 2].map(() => phone({ path: "/profile", login: user })),
	);

	await other.getByRole("switch", { name: /^Notifications/ }).click();
	await expect(page.getByRole("switch", { name: /^Notifications/ })).not.toBeChecked();

	await button(page, "Delete account").click();
	await expect(text(page, "1 upcoming booking will be cancelled.")).toBeVisible();
	await button(page, "Delete my account").click();
	await button(page, "Delete for good").click();
	await expect(text(page, "Your account has been deleted.")).toBeVisible();
	for (const each of [page, other]) await expect(heading(each, "Your Taula")).toBeVisible();

	expect(await read(server, `bookings/${id}`)).toMatchObject({
		status: "cancelled",
		userId: null,
		guestName: "",
		guestPhone: "",
	});
	expect([await read(server, favourite), await read(server, `users/${user.uid}`)]).toEqual([
		null,
		null,
	]);
	await expect
		.poll(() => page.evaluate(() => JSON.stringify(localStorage)))
		.not.toContain(user.uid);
});
