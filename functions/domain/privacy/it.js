export default (days) => ({
	title: "Informativa sulla privacy",
	intro:
		"Puoi usare la guida senza account. Taula non mostra pubblicità, non ti traccia e non vende dati.",
	operator: "Titolare del trattamento",
	sections: {
		phone: {
			title: "Sul tuo telefono",
			text: "La lingua, gli allergeni scelti e le copie salvate sono conservati sul tuo telefono. La posizione viene usata lì per calcolare le distanze e non ci viene mai inviata.",
		},
		account: {
			title: "Il tuo account",
			text: "Per fornirtelo conserviamo, finché non lo elimini, e-mail, un hash della password, nome, lingua e preferiti, il numero di telefono se lo aggiungi e un identificativo per le notifiche. Se gestisci un ristorante, la redazione vede il tuo nome e la tua e-mail, e le foto che carichi sono pubblicate senza dati di posizione.",
		},
		bookings: {
			title: "Prenotazioni",
			text: `Chi gestisce un ristorante vede le prenotazioni che fai lì, con nome, numero e nota. Cancelliamo il numero, la nota, gli allergeni condivisi e il messaggio del ristorante ${days.contact} giorni dopo la data prenotata, e il nome quando elimini l’account. Se prenoti telefonando a un ristorante, chi lo gestisce può inserire gli stessi dati in Taula. In quel caso li cancelliamo tutti, nome compreso, ${days.contact} giorni dopo la data prenotata.`,
		},
		allergens: {
			title: "Gli allergeni sono dati sulla salute",
			text: "Lasciano il telefono solo con il tuo consenso: quando li salvi nel profilo, che i ristoranti non vedono, o li condividi in una prenotazione. Puoi rimuoverli dal profilo in qualsiasi momento.",
		},
		services: {
			title: "Servizi che usiamo",
			text: "Google Firebase ospita il nostro database in Belgio e i dati di accesso negli Stati Uniti. Google o Apple recapitano le notifiche e un fornitore di posta i codici. Per mostrare una mappa, Google Maps riceve il tuo indirizzo IP, dati sul dispositivo e sull’uso e la zona mostrata.",
		},
		retention: {
			title: "Cosa resta dopo l’eliminazione",
			text: `Ai ristoranti resta traccia di ogni prenotazione, senza i tuoi dati. L’hash di un indirizzo che ha chiesto un codice è conservato per circa un giorno. I backup e i log del server, che contengono indirizzi IP, sono conservati fino a ${days.backups} giorni. Google cancella i dati di accesso entro ${days.signIn} giorni.`,
		},
		rights: {
			title: "I tuoi diritti",
			text: "Puoi correggere i tuoi dati ed eliminare l’account nel Profilo dell’app. Scrivici per avere una copia dei dati, farli rettificare o cancellare, limitarne l’uso o opporti. Puoi anche presentare reclamo a un’autorità per la protezione dei dati: in Spagna, l’AEPD.",
		},
	},
});
