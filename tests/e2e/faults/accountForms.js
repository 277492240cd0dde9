import { caughtMail } from "../../../dev/mailCatcher.js";
import { CODE_LENGTH } from "../../../functions/domain/accountSchemas.js";
import { codeIn, signIn } from "../../support/accounts.js";
import { button, checkbox, field, heading, text } from "../phones.js";
import { DIRECT_WRITE } from "./line.js";
import { goTo, t, taps, types } from "./steps.js";

const CODE = t("account:code.label", { digits: CODE_LENGTH });

const afterSigningOut = (path, fill) => async (page) => {
	await goTo(page, "/profile");
	await taps(t("account:signOut.title"), t("account:signOut.title"))(page);
	await heading(page, t("account:profile.welcome")).waitFor();
	await goTo(page, path);
	await fill(page);
};

/** A newcomer's ways into an account. They end signed in. */
export const signInForms = ({ email, account, profile }) => {
	const mails = () => caughtMail.all().filter(({ to }) => to === email);
	const typeCode = (page) => field(page, CODE).fill(codeIn(mails().at(-1)));
	const login = { [t("account:email")]: email, [t("account:password")]: "the first one" };
	const discover = (page) => page.getByRole("tab", { selected: true });
	const mailsACode = { sends: "requestCode", stored: () => mails().length };
	return {
		"sign up": {
			source: ["SignUpScreen"],
			sends: "signUp",
			worksOnce: true,
			path: "/sign-up",
			fill: types({ [t("account:name")]: "Anna", ...login }),
			submit: taps(t("account:signUp.submit")),
			done: discover,
			stored: async () => (await account())?.email,
			expected: email,
		},
		"ask for a code": {
			...mailsACode,
			source: ["useCodeForm"],
			path: "/account/verify",
			submit: taps(t("account:code.send")),
			done: (page) => field(page, CODE),
			expected: 1,
		},
		"ask for a new code": {
			...mailsACode,
			source: ["CodeField"],
			submit: taps(t("account:code.resend")),
			done: (page) => text(page, t("account:code.resent")),
			expected: 2,
		},
		"verify the address": {
			source: ["VerifyAddressScreen"],
			sends: "verifyAddress",
			fill: typeCode,
			submit: taps(t("account:verify.submit")),
			done: (page) => text(page, t("account:verify.done")),
			stored: async () => [(await profile()).displayName, (await account()).emailVerified],
			expected: ["Anna", true],
		},
		"sign in": {
			source: ["SignInScreen"],
			sends: "signInWithPassword",
			fails: "unreachable",
			fill: afterSigningOut("/sign-in", types(login)),
			submit: taps(t("signIn")),
			done: discover,
		},
		"reset the password": {
			source: ["RecoverScreen"],
			sends: "recoverAccount",
			fill: afterSigningOut(`/recover?email=${email}`, async (page) => {
				await taps(t("account:code.send"))(page);
				await field(page, t("account:recover.newPassword")).fill("the second one");
				await typeCode(page);
			}),
			submit: taps(t("account:recover.submit")),
			done: discover,
			stored: async () => Boolean(await signIn({ email, password: "the second one" })),
			expected: true,
		},
	};
};

/** For a phone on which eggs and milk are chosen. */
export const profileForms = ({ account, profile }) => {
	const inProfile = (name) => async () => (await profile())[name];
	const notifications = { name: new RegExp(`^${t("account:notifications.title")}`) };
	return {
		"name and phone": {
			source: ["DetailsForm"],
			sends: DIRECT_WRITE,
			path: "/account",
			fill: types({ [t("account:details.phone")]: "07400 123456" }),
			submit: taps(t("save")),
			retry: taps(t("save")),
			done: (page) => page.getByText(t("saved"), { exact: true }),
			stored: inProfile("phone"),
			expected: "+447400123456",
		},
		"save allergens": {
			source: ["ProfileAllergensCard"],
			sends: DIRECT_WRITE,
			path: "/allergens",
			submit: taps(t("account:myAllergens.save")),
			done: (page) => button(page, t("account:myAllergens.withdraw")),
			stored: inProfile("allergens"),
			expected: ["eggs", "milk"],
		},
		"untick a saved allergen": {
			source: ["AllergensScreen"],
			sends: DIRECT_WRITE,
			submit: (page) => checkbox(page, t("allergens.eggs")).click(),
			// The phone was never told that it worked, so it goes on filtering.
			done: (page) => page.getByRole("checkbox", { name: t("allergens.eggs"), checked: true }),
			stored: inProfile("allergens"),
			expected: ["milk"],
		},
		"withdraw allergens": {
			source: ["ProfileAllergensCard"],
			sends: DIRECT_WRITE,
			submit: taps(t("account:myAllergens.withdraw")),
			done: (page) => page.getByRole("checkbox", { name: t("allergens.milk"), checked: true }),
			stored: inProfile("allergens"),
			expected: [],
		},
		"switch notifications off": {
			source: ["NotificationsRow"],
			sends: DIRECT_WRITE,
			path: "/profile",
			submit: (page) => page.getByRole("switch", notifications).click(),
			done: (page) => page.getByRole("switch", { ...notifications, checked: false }),
			stored: inProfile("notifications"),
			expected: false,
		},
		"delete the account": {
			source: ["DeleteAccountScreen"],
			sends: "deleteAccount",
			path: "/account/delete",
			submit: taps(t("account:deletion.submit"), t("account:deletion.confirm")),
			done: (page) => text(page, t("account:deletion.done")),
			stored: account,
			expected: null,
		},
	};
};
