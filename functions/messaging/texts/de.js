export default {
	locale: "de-DE",
	table: (size) => `Tisch für ${size}`,
	note: (text) => `Nachricht des Restaurants: „${text}“`,
	push: {
		requested: { title: "Neue Reservierungsanfrage", hint: "Bitte bestätigen oder ablehnen." },
		changed: {
			title: "Reservierung vom Gast geändert",
			hint: "Bitte die Änderung bestätigen oder ablehnen.",
		},
		cancelled_by_guest: {
			title: "Reservierung vom Gast storniert",
			hint: "Der Tisch ist wieder frei.",
		},
		cancelled_by_deletion: {
			title: "Reservierung storniert",
			hint: "Der Gast hat sein Konto gelöscht. Der Tisch ist wieder frei.",
		},
		confirmed: { title: "Ihr Tisch ist bestätigt", hint: "Das Restaurant erwartet Sie." },
		declined: {
			title: "Ihre Anfrage wurde abgelehnt",
			hint: "Versuchen Sie eine andere Uhrzeit oder ein anderes Restaurant.",
		},
		unanswered: {
			title: "Ihre Anfrage blieb unbeantwortet",
			hint: "Das Restaurant hat nicht rechtzeitig geantwortet. Für Sie ist kein Tisch reserviert.",
		},
		cancelled_by_manager: {
			title: "Das Restaurant hat Ihre Reservierung storniert",
			hint: "Versuchen Sie eine andere Uhrzeit oder ein anderes Restaurant.",
		},
		no_show: {
			title: "Als nicht erschienen vermerkt",
			hint: "Laut Restaurant sind Sie nicht gekommen. Falls das nicht stimmt, rufen Sie bitte dort an.",
		},
		completed: {
			title: "Reservierung abgeschlossen",
			hint: "Wir hoffen, es hat Ihnen geschmeckt.",
		},
		reminder: {
			title: "Ihre Reservierung steht bevor",
			hint: "Falls sich Ihre Pläne geändert haben, stornieren Sie bitte jetzt.",
		},
	},
	mail: {
		verify: {
			subject: "Bestätigen Sie Ihre E-Mail-Adresse",
			text: "Geben Sie diesen Code in Taula ein, um Ihre E-Mail-Adresse zu bestätigen:",
		},
		recover: {
			subject: "Stellen Sie Ihr Taula-Konto wieder her",
			text: "Geben Sie diesen Code in Taula ein, um ein neues Passwort zu wählen. Auf Ihren anderen Geräten werden Sie abgemeldet.",
		},
		delete: {
			subject: "Löschen Sie Ihr Taula-Konto",
			text: "Geben Sie diesen Code auf der Löschseite von Taula ein, um Ihr Konto endgültig zu löschen. Künftige Reservierungen werden storniert. Der Code gilt für nichts anderes.",
		},
		noAccount: {
			subject: "Kein Taula-Konto mit dieser Adresse",
			text: "Jemand wollte ein Taula-Konto mit dieser Adresse wiederherstellen oder löschen, aber es gibt keines. Versuchen Sie eine andere Ihrer Adressen oder erstellen Sie ein Konto in der App.",
		},
		expiry: (minutes) =>
			`Er gilt einmalig und ${minutes} Minuten lang. Geben Sie ihn an niemanden weiter.`,
		notYou: "Falls die Anfrage nicht von Ihnen stammt, können Sie diese Nachricht ignorieren.",
	},
};
