export default {
	name: "Deutsch",
	language: "Sprache",
	title: "Ihr Taula-Konto löschen",
	address: {
		intro:
			"Geben Sie die Adresse Ihres Kontos ein. Wir senden einen Code dorthin, um zu prüfen, dass sie Ihnen gehört.",
		label: "E-Mail",
		send: "Code senden",
		haveCode: "Ich habe schon einen Code",
		help: "Kein Zugriff mehr auf dieses Postfach? Schreiben Sie uns an die Adresse unten.",
	},
	code: {
		title: "Löschen bestätigen",
		sent: (email) => `Falls es für ${email} ein Konto gibt, ist ein Code dorthin unterwegs.`,
		label: (digits) => `${digits}-stelliger Code`,
		hint: (minutes) => `${minutes} Minuten gültig. Sehen Sie auch im Spam-Ordner nach.`,
		agree: "Mir ist klar, dass sich das nicht rückgängig machen lässt.",
		submit: "Mein Konto löschen",
		resend: "Neuen Code senden",
		resent: "Gesendet. Es gilt nur der neueste Code.",
		otherAddress: "Andere Adresse verwenden",
	},
	deleted: {
		title: "Was gelöscht wird",
		items: [
			"E-Mail-Adresse, Passwort, Profil, Allergene, Favoriten und Rollen werden gelöscht.",
			"Künftige Reservierungen werden storniert und die Restaurants informiert.",
			"Name, Telefon, Notizen und Allergene werden aus allen Reservierungen entfernt.",
		],
	},
	done: {
		title: "Ihr Konto wurde gelöscht",
		text: "Den Guide können Sie auch ohne Konto nutzen. Deinstallieren Sie die App, um ihre Daten vom Handy zu entfernen.",
	},
	problems: {
		"email-invalid": () => "Geben Sie eine gültige E-Mail-Adresse ein.",
		"code-incomplete": () => "Geben Sie den Code genau wie in der E-Mail ein.",
		"code-wrong": () => "Der Code stimmt nicht. Prüfen Sie die neueste E-Mail.",
		"code-expired": () =>
			"Dieser Code gilt nicht mehr. Fordern Sie einen neuen an: Ist das Konto schon gelöscht, steht das in der E-Mail.",
		"too-many-codes": ({ minutes }) =>
			`An diese Adresse gingen zu viele Codes. Versuchen Sie es in ${minutes} Min. erneut.`,
		"mail-failed": () =>
			"Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.",
		unticked: () => "Setzen Sie das Häkchen, um das Löschen zu bestätigen.",
		unknown: () => "Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.",
	},
};
