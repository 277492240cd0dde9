export default (days) => ({
	title: "Politique de confidentialité",
	intro:
		"Le guide s’utilise sans compte. Taula n’affiche pas de publicité, ne vous piste pas et ne vend aucune donnée.",
	operator: "Responsable de vos données",
	sections: {
		phone: {
			title: "Sur votre téléphone",
			text: "Votre langue, les allergènes choisis et les copies enregistrées sont conservés sur votre téléphone. Votre position y sert à calculer les distances et ne nous est jamais envoyée.",
		},
		account: {
			title: "Votre compte",
			text: "Pour le fournir, nous conservons jusqu’à sa suppression votre e-mail, une empreinte de votre mot de passe, vos nom, langue et favoris, votre numéro si vous l’ajoutez et un identifiant pour les notifications. Si vous gérez un restaurant, la rédaction voit votre nom et votre e-mail, et vos photos sont publiées sans données de localisation.",
		},
		bookings: {
			title: "Réservations",
			text: `Les gérants d’un restaurant voient les réservations que vous y faites, avec vos nom, numéro et note. Nous effaçons le numéro, la note, les allergènes partagés et le message du restaurant ${days.contact} jours après la date réservée, et votre nom quand vous supprimez votre compte. Si vous réservez en appelant un restaurant, ses gérants peuvent saisir ces mêmes informations dans Taula. Nous les effaçons alors toutes, y compris votre nom, ${days.contact} jours après la date réservée.`,
		},
		allergens: {
			title: "Les allergènes sont des données de santé",
			text: "Ils ne quittent votre téléphone qu’avec votre consentement : quand vous les enregistrez dans votre profil, invisible pour les restaurants, ou les partagez dans une réservation. Vous pouvez les retirer de votre profil à tout moment.",
		},
		services: {
			title: "Services utilisés",
			text: "Google Firebase héberge notre base de données en Belgique et les données de connexion aux États-Unis. Google ou Apple achemine les notifications, et un service de messagerie les codes. Pour afficher une carte, Google Maps reçoit votre adresse IP, des données sur l’appareil et son utilisation, et la zone affichée.",
		},
		retention: {
			title: "Ce qui reste après la suppression",
			text: `Les restaurants gardent la trace de chaque réservation, sans vos informations. L’empreinte d’une adresse ayant demandé un code est conservée environ un jour. Les sauvegardes et les journaux du serveur, qui contiennent des adresses IP, sont conservés jusqu’à ${days.backups} jours. Google efface les données de connexion sous ${days.signIn} jours.`,
		},
		rights: {
			title: "Vos droits",
			text: "Vous pouvez corriger vos informations et supprimer votre compte dans le Profil de l’application. Écrivez-nous pour obtenir une copie de vos données, les faire rectifier ou effacer, en limiter l’usage ou vous y opposer. Vous pouvez aussi saisir une autorité de protection des données : en Espagne, l’AEPD.",
		},
	},
});
