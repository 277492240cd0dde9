import { findAccount } from "../../functions/accounts/lookUp.js";
import { addDays, madridDate, MINUTE } from "../../functions/domain/time.js";
import { addVenue } from "../support/bookings.js";
import { addUser, read, uniqueId } from "../support/fixtures.js";
import { addKitchen } from "../support/kitchen.js";
import { localized, statuses } from "../support/menus.js";
import { profileForms, signInForms } from "./faults/accountForms.js";
import { guideForms, translationForms } from "./faults/editorForms.js";
import { guestForms } from "./faults/guestForms.js";
import { tapLine } from "./faults/line.js";
import { inboxForms, scheduleForms } from "./faults/managerForms.js";
import { menuForms } from "./faults/menuForms.js";
import { putThroughFaults } from "./faults/ordeal.js";
import { START } from "./faults/steps.js";
import { test } from "./phones.js";

// Drawing spinners and fades would take much of this test's time.
const STILL = "* { animation-duration: 0s !important; }";

const soon = ({ clock }) => addDays(madridDate(clock.now()), 3);

// Each role gives its phone's options, its tables of forms, and the data that those work on.
const ROLES = {
	visitor: async (server) => {
		const email = `${uniqueId()}@taula.test`;
		const account = () => findAccount(server.auth, { email });
		const profile = async () => read(server, `users/${(await account()).uid}`);
		return {
			options: { settings: { allergens: ["eggs", "milk"] } },
			tables: [signInForms, guestForms, profileForms],
			data: { email, account, profile, venue: await addVenue(server, { covers: 3 }) },
		};
	},

	manager: async (server) => {
		const kitchen = await addKitchen(server, [
			{ originalName: "Bombes" },
			{ originalName: "Flam" },
		]);
		for (const guestName of ["Ada", "Bo"])
			await kitchen.book(await addUser(server), { date: soon(server), guestName });
		await kitchen.store({ guestName: "Cy", slotTime: server.clock.now() - 20 * MINUTE });
		return {
			options: { login: kitchen.manager },
			tables: [inboxForms, scheduleForms, menuForms],
			data: { kitchen },
		};
	},

	editor: async (server) => {
		const soup = {
			name: { es: "Sopa", en: "Soup" },
			translationStatus: statuses("done", { fr: "missing", de: "missing" }),
		};
		const draft = { status: "draft", description: localized("De mercado.") };
		const kitchen = await addKitchen(server, [soup], draft);
		return {
			options: { login: kitchen.editor },
			tables: [guideForms, translationForms],
			data: { kitchen, owner: await addUser(server) },
		};
	},
};

test("every form survives a cut connection, a delay and a lost reply", async ({
	server,
	phone,
}) => {
	test.slow();

	// A role keeps one phone, on which each form starts from where the one before it ended.
	const play = async (role) => {
		const { options, tables, data } = await role(server);
		const page = await phone({ ...START, ...options });
		await page.addStyleTag({ content: STILL });
		const line = await tapLine(page);
		for (const table of tables)
			for (const [name, form] of Object.entries(table({ server, date: soon(server), ...data })))
				await test.step(name, () => putThroughFaults(page, line, form));
	};
	await Promise.all(Object.values(ROLES).map(play));
});
