export default (days) => ({
	title: "Privacy policy",
	intro:
		"You can use the guide without an account. Taula shows no ads, does not track you and sells no data.",
	operator: "Responsible for your data",
	sections: {
		phone: {
			title: "On your phone",
			text: "Your language, chosen allergens and saved copies are kept on your phone. Your location is used there to work out distances, and is never sent to us.",
		},
		account: {
			title: "Your account",
			text: "To provide it, we store your e-mail address, a hash of your password, your name, language and favourites, your phone number if you add it, and an identifier for notifications, until you delete it. If you manage a restaurant, editors see your name and e-mail, and the photos you upload are published without location data.",
		},
		bookings: {
			title: "Bookings",
			text: `A restaurant's managers see the bookings you make there, with your name, phone number and note. We erase the number, the note, shared allergens and the restaurant's message ${days.contact} days after the booked date, and your name when you delete your account. If you book by calling a restaurant, its managers may enter the same details in Taula. We then erase them all, your name included, ${days.contact} days after the booked date.`,
		},
		allergens: {
			title: "Allergens are health data",
			text: "They leave your phone only with your consent: when you save them to your profile, which restaurants cannot see, or share them in a booking. You can remove them from your profile at any time.",
		},
		services: {
			title: "Services we use",
			text: "Google Firebase keeps our database in Belgium and sign-in data in the United States. Google or Apple delivers notifications, and a mail provider delivers codes. To show a map, Google Maps receives your IP address, device and usage data, and the area shown.",
		},
		retention: {
			title: "What is kept after deletion",
			text: `Restaurants keep the record of each booking, without your details. A hash of an address that asked for a code is kept for about a day. Backups and server logs, which hold IP addresses, are kept for up to ${days.backups} days. Google erases sign-in data within ${days.signIn} days.`,
		},
		rights: {
			title: "Your rights",
			text: "You can correct your details and delete your account in the app's Profile. Write to us to get a copy of your data, to have it corrected, erased or restricted, or to object to its use. You can also complain to a data protection authority: in Spain, the AEPD.",
		},
	},
});
