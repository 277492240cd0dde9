export const INSTRUCTIONS_SHEET = "Instrucciones";

export const NOTES = [
	"Escribe un plato por fila en la hoja «Carta». Un plato nuevo solo necesita nombre y precio.",
	"Una celda vacía conserva lo que ya está guardado. Importar nunca borra platos, fotos ni traducciones.",
];

const SECOND_PRICE = "Segundo precio, opcional. Solo uno por plato: tapa, media ración o copa.";

/** What to write in each column, with an example. Menus are written in Spanish, and so is this. */
export const INSTRUCTIONS = {
	section: ["Si la dejas vacía, el plato va en la sección de la fila anterior.", "Entrantes"],
	originalName: ["El nombre tal como aparece en tu carta.", "Croquetes de pernil"],
	name: ["Solo si el nombre original no está en español.", "Croquetas de jamón"],
	description: ["En español.", "Cremosas, con jamón ibérico."],
	price: ["En euros. «S/M» no es un precio.", "9,50"],
	ingredients: [
		"Separados por comas. Las comas entre paréntesis o comillas no separan.",
		"jamón, bechamel (leche, harina), huevo",
	],
	allergens: [
		"La lista completa: sustituye a la guardada. Si no tiene, escribe «ninguno». En vez de «marisco», escribe crustáceos o moluscos. No uses números.",
		"gluten, lácteos, huevo",
	],
	traces: ["Lo que el plato puede contener. «Ninguna» borra las guardadas.", "frutos secos, soja"],
	priceUnit: ["Una de estas: ración, persona, kilo o pieza.", "persona"],
	minPersons: ["Solo para precios por persona.", "2"],
	tapa: [SECOND_PRICE, "3,50"],
	half: [SECOND_PRICE, "5,50"],
	glass: [SECOND_PRICE, "4,00"],
	id: [
		"No lo cambies: permite renombrar un plato. Déjalo vacío en los platos nuevos, y bórralo si escribes uno encima de otro.",
		"",
	],
};
