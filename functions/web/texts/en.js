export default {
	name: "English",
	language: "Language",
	title: "Delete your Taula account",
	address: {
		intro:
			"Enter your account's address. We will e-mail you a code, to make sure that it is yours.",
		label: "E-mail",
		send: "Send code",
		haveCode: "I already have a code",
		help: "Can't read that mailbox any more? Write to us at the address below.",
	},
	code: {
		title: "Confirm the deletion",
		sent: (email) => `If ${email} has an account, a code is on its way there.`,
		label: (digits) => `${digits}-digit code`,
		hint: (minutes) => `Valid for ${minutes} minutes. Check your spam folder too.`,
		agree: "I understand that this cannot be undone.",
		submit: "Delete my account",
		resend: "Send a new code",
		resent: "Sent. Only the newest code works.",
		otherAddress: "Use another address",
	},
	deleted: {
		title: "What is deleted",
		items: [
			"Your e-mail address, password, profile, allergens, favourites and staff roles are removed.",
			"Your future bookings are cancelled, and the restaurants are told.",
			"Your name, phone, notes and allergens are erased from all your bookings.",
		],
	},
	done: {
		title: "Your account has been deleted",
		text: "You can still use the guide without one. Uninstall the app to remove what it keeps on your phone.",
	},
	problems: {
		"email-invalid": () => "Enter a valid e-mail address.",
		"code-incomplete": () => "Enter the code exactly as in the e-mail.",
		"code-wrong": () => "This code isn't right. Check the newest e-mail.",
		"code-expired": () =>
			"This code no longer works. Ask for a new one: if the account is already deleted, the e-mail will say so.",
		"too-many-codes": ({ minutes }) =>
			`Too many codes were sent to this address. Try again in ${minutes} min.`,
		"mail-failed": () => "We couldn't send the e-mail. Check the address and try again.",
		unticked: () => "Tick the box to confirm the deletion.",
		unknown: () => "Something went wrong. Please try again.",
	},
};
