export default {
	locale: "es-ES",
	table: (size) => `mesa para ${size}`,
	note: (text) => `Mensaje del restaurante: «${text}»`,
	push: {
		requested: { title: "Nueva solicitud de reserva", hint: "Confírmala o recházala." },
		changed: {
			title: "El cliente ha cambiado su reserva",
			hint: "Confirma o rechaza los nuevos datos.",
		},
		cancelled_by_guest: {
			title: "El cliente ha cancelado su reserva",
			hint: "La mesa vuelve a estar libre.",
		},
		cancelled_by_deletion: {
			title: "Reserva cancelada",
			hint: "El cliente ha eliminado su cuenta. La mesa vuelve a estar libre.",
		},
		confirmed: { title: "Tu mesa está confirmada", hint: "El restaurante te espera." },
		declined: {
			title: "Tu solicitud ha sido rechazada",
			hint: "Prueba a otra hora o en otro restaurante.",
		},
		unanswered: {
			title: "Tu solicitud no ha tenido respuesta",
			hint: "El restaurante no ha respondido a tiempo, así que no tienes mesa reservada.",
		},
		cancelled_by_manager: {
			title: "El restaurante ha cancelado tu reserva",
			hint: "Prueba a otra hora o en otro restaurante.",
		},
		no_show: {
			title: "Reserva marcada como no presentada",
			hint: "El restaurante indica que no has acudido. Si es un error, llámalo.",
		},
		completed: {
			title: "Reserva completada",
			hint: "Esperamos que hayas disfrutado de la comida.",
		},
		reminder: {
			title: "Se acerca la hora de tu reserva",
			hint: "Si has cambiado de planes, cancélala ahora.",
		},
	},
	mail: {
		verify: {
			subject: "Verifica tu correo electrónico",
			text: "Introduce este código en Taula para verificar tu correo electrónico:",
		},
		recover: {
			subject: "Recupera tu cuenta de Taula",
			text: "Introduce este código en Taula para elegir una contraseña nueva. Se cerrará la sesión en tus otros dispositivos.",
		},
		delete: {
			subject: "Elimina tu cuenta de Taula",
			text: "Introduce este código en la página de eliminación de Taula para eliminar tu cuenta para siempre. Se cancelarán tus reservas futuras. El código no sirve para nada más.",
		},
		noAccount: {
			subject: "No hay ninguna cuenta de Taula con este correo",
			text: "Alguien ha pedido recuperar o eliminar una cuenta de Taula con este correo, pero no existe ninguna. Prueba con otro correo tuyo o crea una cuenta en la aplicación.",
		},
		expiry: (minutes) =>
			`Solo sirve una vez y caduca en ${minutes} minutos. No lo compartas con nadie.`,
		notYou: "Si no lo has pedido tú, puedes ignorar este mensaje.",
	},
};
