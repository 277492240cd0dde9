export default {
	locale: "en-GB",
	table: (size) => `table for ${size}`,
	note: (text) => `From the restaurant: “${text}”`,
	push: {
		requested: { title: "New booking request", hint: "Confirm or decline it." },
		changed: { title: "Booking changed by the guest", hint: "Confirm or decline the new details." },
		cancelled_by_guest: {
			title: "Booking cancelled by the guest",
			hint: "The table is free again.",
		},
		cancelled_by_deletion: {
			title: "Booking cancelled",
			hint: "The guest deleted their account. The table is free again.",
		},
		confirmed: { title: "Your table is confirmed", hint: "The restaurant is expecting you." },
		declined: {
			title: "Your request was declined",
			hint: "Try another time or another restaurant.",
		},
		unanswered: {
			title: "Your request went unanswered",
			hint: "The restaurant did not reply in time, so no table is held for you.",
		},
		cancelled_by_manager: {
			title: "The restaurant cancelled your booking",
			hint: "Try another time or another restaurant.",
		},
		no_show: {
			title: "Marked as a no-show",
			hint: "The restaurant says you did not arrive. If that is wrong, please call them.",
		},
		completed: { title: "Your booking is complete", hint: "We hope you enjoyed your meal." },
		reminder: {
			title: "Your table is coming up",
			hint: "If your plans have changed, please cancel now.",
		},
	},
	mail: {
		verify: {
			subject: "Verify your e-mail address",
			text: "Enter this code in Taula to verify your e-mail address:",
		},
		recover: {
			subject: "Recover your Taula account",
			text: "Enter this code in Taula to choose a new password. You will be signed out on your other devices.",
		},
		delete: {
			subject: "Delete your Taula account",
			text: "Enter this code on Taula's deletion page to delete your account for good. Your future bookings will be cancelled. The code serves for nothing else.",
		},
		noAccount: {
			subject: "No Taula account has this address",
			text: "Someone asked to recover or delete a Taula account with this address, but there is none. Try another address of yours, or create an account in the app.",
		},
		expiry: (minutes) => `It works once, within ${minutes} minutes. Do not share it with anyone.`,
		notYou: "If you did not ask for this, you can ignore this message.",
	},
};
