export default (days) => ({
	title: "Datenschutz",
	intro:
		"Sie können den Guide ohne Konto nutzen. Taula zeigt keine Werbung, trackt Sie nicht und verkauft keine Daten.",
	operator: "Verantwortlich für Ihre Daten",
	sections: {
		phone: {
			title: "Auf Ihrem Handy",
			text: "Sprache, gewählte Allergene und gespeicherte Kopien liegen auf Ihrem Handy. Ihr Standort dient dort zum Berechnen von Entfernungen und wird nie an uns gesendet.",
		},
		account: {
			title: "Ihr Konto",
			text: "Um es bereitzustellen, speichern wir bis zu seiner Löschung Ihre E-Mail-Adresse, einen Hash Ihres Passworts, Name, Sprache und Favoriten, Ihre Telefonnummer, falls angegeben, und eine Kennung für Mitteilungen. Wenn Sie ein Restaurant verwalten, sieht die Redaktion Ihren Namen und Ihre E-Mail-Adresse, und Ihre Fotos erscheinen ohne Standortdaten.",
		},
		bookings: {
			title: "Reservierungen",
			text: `Wer ein Restaurant verwaltet, sieht Ihre Reservierungen dort mit Name, Telefonnummer und Notiz. Nummer, Notiz, geteilte Allergene und die Nachricht des Restaurants löschen wir ${days.contact} Tage nach dem reservierten Datum, Ihren Namen zusammen mit Ihrem Konto. Wenn Sie telefonisch reservieren, kann das Restaurant dieselben Angaben in Taula eintragen. Dann löschen wir sie alle, auch Ihren Namen, ${days.contact} Tage nach dem reservierten Datum.`,
		},
		allergens: {
			title: "Allergene sind Daten zur Gesundheit",
			text: "Sie verlassen Ihr Handy nur mit Ihrer Einwilligung: wenn Sie sie im Profil speichern, das Restaurants nicht sehen, oder bei einer Reservierung teilen. Aus dem Profil können Sie sie jederzeit entfernen.",
		},
		services: {
			title: "Genutzte Dienste",
			text: "Google Firebase speichert unsere Datenbank in Belgien und die Anmeldedaten in den USA. Google oder Apple stellt Mitteilungen zu, ein E-Mail-Anbieter die Codes. Für eine Karte erhält Google Maps Ihre IP-Adresse, Geräte- und Nutzungsdaten und den gezeigten Ausschnitt.",
		},
		retention: {
			title: "Was nach dem Löschen bleibt",
			text: `Restaurants behalten den Eintrag jeder Reservierung, ohne Ihre Angaben. Der Hash einer Adresse, für die ein Code angefordert wurde, bleibt etwa einen Tag. Backups und Serverprotokolle mit IP-Adressen bleiben bis zu ${days.backups} Tage. Google löscht die Anmeldedaten innerhalb von ${days.signIn} Tagen.`,
		},
		rights: {
			title: "Ihre Rechte",
			text: "Im Profil der App können Sie Ihre Angaben ändern und Ihr Konto löschen. Schreiben Sie uns, um eine Kopie Ihrer Daten zu erhalten, sie berichtigen oder löschen zu lassen, ihre Nutzung einzuschränken oder ihr zu widersprechen. Sie können sich auch bei einer Aufsichtsbehörde beschweren, in Spanien bei der AEPD.",
		},
	},
});
