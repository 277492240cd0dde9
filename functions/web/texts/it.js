export default {
	name: "Italiano",
	language: "Lingua",
	title: "Elimina il tuo account Taula",
	address: {
		intro:
			"Inserisci l’indirizzo del tuo account. Ti invieremo un codice per verificare che sia tuo.",
		label: "E-mail",
		send: "Invia il codice",
		haveCode: "Ho già un codice",
		help: "Non hai più accesso a quella casella? Scrivici all’indirizzo qui sotto.",
	},
	code: {
		title: "Conferma l’eliminazione",
		sent: (email) => `Se esiste un account per ${email}, riceverai un codice a quell’indirizzo.`,
		label: (digits) => `Codice di ${digits} cifre`,
		hint: (minutes) => `Valido per ${minutes} minuti. Controlla anche lo spam.`,
		agree: "Ho capito che non si può annullare.",
		submit: "Elimina il mio account",
		resend: "Invia un nuovo codice",
		resent: "Inviato. Vale solo l’ultimo codice.",
		otherAddress: "Usa un altro indirizzo",
	},
	deleted: {
		title: "Cosa viene eliminato",
		items: [
			"E-mail, password, profilo, allergeni, preferiti e ruoli di gestione vengono eliminati.",
			"Le prenotazioni future vengono annullate e i ristoranti avvisati.",
			"Nome, telefono, note e allergeni vengono cancellati da tutte le tue prenotazioni.",
		],
	},
	done: {
		title: "Il tuo account è stato eliminato",
		text: "Puoi continuare a usare la guida senza account. Disinstalla l’app per rimuovere ciò che conserva sul telefono.",
	},
	problems: {
		"email-invalid": () => "Inserisci un indirizzo e-mail valido.",
		"code-incomplete": () => "Inserisci il codice così come appare nell’e-mail.",
		"code-wrong": () => "Il codice non è corretto. Controlla l’ultima e-mail.",
		"code-expired": () =>
			"Questo codice non è più valido. Richiedine uno nuovo: se l’account è già stato eliminato, te lo dirà l’e-mail.",
		"too-many-codes": ({ minutes }) =>
			`Sono stati inviati troppi codici a questo indirizzo. Riprova tra ${minutes} min.`,
		"mail-failed": () => "Non siamo riusciti a inviare l’e-mail. Controlla l’indirizzo e riprova.",
		unticked: () => "Spunta la casella per confermare l’eliminazione.",
		unknown: () => "Qualcosa è andato storto. Riprova.",
	},
};
