export default {
	name: "Français",
	language: "Langue",
	title: "Supprimer votre compte Taula",
	address: {
		intro:
			"Saisissez l’adresse de votre compte. Nous y enverrons un code pour vérifier qu’elle est bien à vous.",
		label: "E-mail",
		send: "Envoyer le code",
		haveCode: "J’ai déjà un code",
		help: "Vous n’avez plus accès à cette boîte ? Écrivez-nous à l’adresse ci-dessous.",
	},
	code: {
		title: "Confirmez la suppression",
		sent: (email) => `Si un compte existe pour ${email}, un code vient d’y être envoyé.`,
		label: (digits) => `Code à ${digits} chiffres`,
		hint: (minutes) => `Valable ${minutes} minutes. Pensez à vérifier vos spams.`,
		agree: "Je comprends que c’est définitif.",
		submit: "Supprimer mon compte",
		resend: "Envoyer un nouveau code",
		resent: "Envoyé. Seul le dernier code fonctionne.",
		otherAddress: "Utiliser une autre adresse",
	},
	deleted: {
		title: "Ce qui est supprimé",
		items: [
			"Vos e-mail, mot de passe, profil, allergènes, favoris et droits de gestion sont supprimés.",
			"Vos réservations à venir sont annulées et les restaurants sont prévenus.",
			"Vos nom, téléphone, notes et allergènes sont effacés de toutes vos réservations.",
		],
	},
	done: {
		title: "Votre compte a été supprimé",
		text: "Vous pouvez toujours utiliser le guide sans compte. Désinstallez l’application pour effacer ce qu’elle conserve sur votre téléphone.",
	},
	problems: {
		"email-invalid": () => "Saisissez une adresse e-mail valide.",
		"code-incomplete": () => "Saisissez le code tel qu’il figure dans l’e-mail.",
		"code-wrong": () => "Ce code est incorrect. Vérifiez le dernier e-mail.",
		"code-expired": () =>
			"Ce code n’est plus valable. Demandez-en un nouveau : si le compte est déjà supprimé, l’e-mail vous le dira.",
		"too-many-codes": ({ minutes }) =>
			`Trop de codes ont été envoyés à cette adresse. Réessayez dans ${minutes} min.`,
		"mail-failed": () => "Nous n’avons pas pu envoyer l’e-mail. Vérifiez l’adresse et réessayez.",
		unticked: () => "Cochez la case pour confirmer la suppression.",
		unknown: () => "Une erreur est survenue. Veuillez réessayer.",
	},
};
