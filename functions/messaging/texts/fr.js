export default {
	locale: "fr-FR",
	table: (size) => `table pour ${size}`,
	note: (text) => `Message du restaurant\u00a0: «\u00a0${text}\u00a0»`,
	push: {
		requested: { title: "Nouvelle demande de réservation", hint: "Confirmez-la ou refusez-la." },
		changed: {
			title: "Réservation modifiée par le client",
			hint: "Confirmez ou refusez la modification.",
		},
		cancelled_by_guest: {
			title: "Réservation annulée par le client",
			hint: "La table est de nouveau libre.",
		},
		cancelled_by_deletion: {
			title: "Réservation annulée",
			hint: "Le client a supprimé son compte. La table est de nouveau libre.",
		},
		confirmed: { title: "Votre table est confirmée", hint: "Le restaurant vous attend." },
		declined: {
			title: "Votre demande a été refusée",
			hint: "Essayez un autre horaire ou un autre restaurant.",
		},
		unanswered: {
			title: "Votre demande est restée sans réponse",
			hint: "Le restaurant n’a pas répondu à temps. Aucune table ne vous est réservée.",
		},
		cancelled_by_manager: {
			title: "Le restaurant a annulé votre réservation",
			hint: "Essayez un autre horaire ou un autre restaurant.",
		},
		no_show: {
			title: "Réservation non honorée",
			hint: "Le restaurant a signalé votre absence. En cas d’erreur, appelez-le.",
		},
		completed: { title: "Réservation terminée", hint: "Nous espérons que le repas vous a plu." },
		reminder: {
			title: "Votre réservation approche",
			hint: "Si vos plans ont changé, annulez-la dès maintenant.",
		},
	},
	mail: {
		verify: {
			subject: "Vérifiez votre adresse e-mail",
			text: "Saisissez ce code dans Taula pour vérifier votre adresse e-mail :",
		},
		recover: {
			subject: "Récupérez votre compte Taula",
			text: "Saisissez ce code dans Taula pour choisir un nouveau mot de passe. Vos autres appareils seront déconnectés.",
		},
		delete: {
			subject: "Supprimez votre compte Taula",
			text: "Saisissez ce code sur la page de suppression de Taula pour supprimer définitivement votre compte. Vos réservations à venir seront annulées. Ce code ne sert à rien d’autre.",
		},
		noAccount: {
			subject: "Aucun compte Taula n’utilise cette adresse",
			text: "Quelqu’un a demandé à récupérer ou à supprimer un compte Taula avec cette adresse, mais il n’en existe aucun. Essayez une autre de vos adresses ou créez un compte dans l’application.",
		},
		expiry: (minutes) =>
			`Il est valable une seule fois, pendant ${minutes} minutes. Ne le communiquez à personne.`,
		notYou: "Si cette demande ne vient pas de vous, ignorez ce message.",
	},
};
