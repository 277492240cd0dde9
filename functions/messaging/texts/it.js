export default {
	locale: "it-IT",
	table: (size) => `tavolo per ${size}`,
	note: (text) => `Messaggio del ristorante: «${text}»`,
	push: {
		requested: { title: "Nuova richiesta di prenotazione", hint: "Confermala o rifiutala." },
		changed: {
			title: "Prenotazione modificata dal cliente",
			hint: "Conferma o rifiuta la modifica.",
		},
		cancelled_by_guest: {
			title: "Prenotazione annullata dal cliente",
			hint: "Il tavolo è di nuovo libero.",
		},
		cancelled_by_deletion: {
			title: "Prenotazione annullata",
			hint: "Il cliente ha eliminato il suo account. Il tavolo è di nuovo libero.",
		},
		confirmed: { title: "Il tuo tavolo è confermato", hint: "Il ristorante ti aspetta." },
		declined: {
			title: "La tua richiesta è stata rifiutata",
			hint: "Prova un altro orario o un altro ristorante.",
		},
		unanswered: {
			title: "La tua richiesta è rimasta senza risposta",
			hint: "Il ristorante non ha risposto in tempo, quindi non hai un tavolo riservato.",
		},
		cancelled_by_manager: {
			title: "Il ristorante ha annullato la tua prenotazione",
			hint: "Prova un altro orario o un altro ristorante.",
		},
		no_show: {
			title: "Mancata presentazione",
			hint: "Il ristorante ha segnalato la tua assenza. Se è un errore, chiamalo.",
		},
		completed: { title: "Prenotazione completata", hint: "Speriamo che il pasto ti sia piaciuto." },
		reminder: {
			title: "Manca poco alla tua prenotazione",
			hint: "Se hai cambiato programma, annullala ora.",
		},
	},
	mail: {
		verify: {
			subject: "Verifica il tuo indirizzo e-mail",
			text: "Inserisci questo codice in Taula per verificare il tuo indirizzo e-mail:",
		},
		recover: {
			subject: "Recupera il tuo account Taula",
			text: "Inserisci questo codice in Taula per scegliere una nuova password. Gli altri tuoi dispositivi verranno disconnessi.",
		},
		delete: {
			subject: "Elimina il tuo account Taula",
			text: "Inserisci questo codice nella pagina di eliminazione di Taula per eliminare per sempre il tuo account. Le prenotazioni future verranno annullate. Il codice non serve ad altro.",
		},
		noAccount: {
			subject: "Nessun account Taula usa questo indirizzo",
			text: "Qualcuno ha chiesto di recuperare o eliminare un account Taula con questo indirizzo, ma non ne esiste nessuno. Prova un altro tuo indirizzo o crea un account nell’app.",
		},
		expiry: (minutes) =>
			`Vale una sola volta, entro ${minutes} minuti. Non condividerlo con nessuno.`,
		notYou: "Se la richiesta non è tua, puoi ignorare questo messaggio.",
	},
};
