export default (days) => ({
	title: "Política de privacidad",
	intro: "Puedes usar la guía sin cuenta. Taula no muestra anuncios, no te rastrea ni vende datos.",
	operator: "Responsable de tus datos",
	sections: {
		phone: {
			title: "En tu móvil",
			text: "El idioma, los alérgenos elegidos y las copias guardadas se conservan en tu móvil. Tu ubicación se usa en él para calcular distancias y nunca se nos envía.",
		},
		account: {
			title: "Tu cuenta",
			text: "Para ofrecértela guardamos, hasta que la elimines, tu correo, un hash de tu contraseña, tu nombre, idioma y favoritos, tu teléfono si lo añades y un identificador para las notificaciones. Si gestionas un restaurante, los editores ven tu nombre y tu correo, y las fotos que subes se publican sin datos de ubicación.",
		},
		bookings: {
			title: "Reservas",
			text: `Quienes gestionan un restaurante ven las reservas que haces en él, con tu nombre, teléfono y nota. Borramos el teléfono, la nota, los alérgenos compartidos y el mensaje del restaurante ${days.contact} días después de la fecha reservada, y tu nombre cuando eliminas la cuenta. Si reservas llamando a un restaurante, quienes lo gestionan pueden anotar esos mismos datos en Taula. En ese caso los borramos todos, también tu nombre, ${days.contact} días después de la fecha reservada.`,
		},
		allergens: {
			title: "Los alérgenos son datos de salud",
			text: "Solo salen de tu móvil con tu consentimiento: cuando los guardas en tu perfil, que los restaurantes no ven, o los compartes en una reserva. Puedes quitarlos de tu perfil cuando quieras.",
		},
		services: {
			title: "Servicios que usamos",
			text: "Google Firebase aloja nuestra base de datos en Bélgica y los datos de acceso en Estados Unidos. Google o Apple entregan las notificaciones, y un proveedor de correo, los códigos. Para mostrar un mapa, Google Maps recibe tu dirección IP, datos del dispositivo y de uso, y la zona mostrada.",
		},
		retention: {
			title: "Qué se conserva tras la eliminación",
			text: `Los restaurantes conservan el registro de cada reserva, sin tus datos. El hash de un correo que ha pedido un código se guarda alrededor de un día. Las copias de respaldo y los registros del servidor, que incluyen direcciones IP, se guardan hasta ${days.backups} días. Google borra los datos de acceso en un plazo de ${days.signIn} días.`,
		},
		rights: {
			title: "Tus derechos",
			text: "Puedes corregir tus datos y eliminar tu cuenta en el Perfil de la aplicación. Escríbenos para obtener una copia de tus datos, rectificarlos, suprimirlos, limitar su uso u oponerte a él. También puedes reclamar ante una autoridad de protección de datos: en España, la AEPD.",
		},
	},
});
