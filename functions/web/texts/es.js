export default {
	name: "Español",
	language: "Idioma",
	title: "Elimina tu cuenta de Taula",
	address: {
		intro: "Escribe el correo de tu cuenta. Te enviaremos un código para comprobar que es tuyo.",
		label: "Correo electrónico",
		send: "Enviar código",
		haveCode: "Ya tengo un código",
		help: "¿Ya no tienes acceso a ese correo? Escríbenos a la dirección de abajo.",
	},
	code: {
		title: "Confirma la eliminación",
		sent: (email) => `Si hay una cuenta con ${email}, recibirás un código en ese correo.`,
		label: (digits) => `Código de ${digits} dígitos`,
		hint: (minutes) => `Caduca en ${minutes} minutos. Mira también en el correo no deseado.`,
		agree: "Entiendo que no se puede deshacer.",
		submit: "Eliminar mi cuenta",
		resend: "Enviar otro código",
		resent: "Enviado. Solo sirve el último código.",
		otherAddress: "Usar otro correo",
	},
	deleted: {
		title: "Qué se elimina",
		items: [
			"Se eliminan tu correo, contraseña, perfil, alérgenos, favoritos y permisos de gestión.",
			"Se cancelan tus reservas futuras y se avisa a los restaurantes.",
			"Se borran tu nombre, teléfono, notas y alérgenos de todas tus reservas.",
		],
	},
	done: {
		title: "Tu cuenta se ha eliminado",
		text: "Puedes seguir usando la guía sin cuenta. Desinstala la aplicación para borrar lo que guarda en tu móvil.",
	},
	problems: {
		"email-invalid": () => "Escribe un correo electrónico válido.",
		"code-incomplete": () => "Escribe el código tal como aparece en el correo.",
		"code-wrong": () => "El código no es correcto. Mira el último correo.",
		"code-expired": () =>
			"Este código ya no sirve. Pide otro: si la cuenta ya está eliminada, el correo te lo dirá.",
		"too-many-codes": ({ minutes }) =>
			`Se han enviado demasiados códigos a este correo. Inténtalo de nuevo en ${minutes} min.`,
		"mail-failed": () =>
			"No hemos podido enviar el correo. Revisa la dirección e inténtalo de nuevo.",
		unticked: () => "Marca la casilla para confirmar la eliminación.",
		unknown: () => "Algo ha salido mal. Inténtalo de nuevo.",
	},
};
