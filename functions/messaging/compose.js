import { LIMITS } from "../domain/limits.js";
import { ZONE } from "../domain/time.js";
import de from "./texts/de.js";
import en from "./texts/en.js";
import es from "./texts/es.js";
import fr from "./texts/fr.js";
import it from "./texts/it.js";
import ko from "./texts/ko.js";
import ru from "./texts/ru.js";

const TEXTS = { en, es, fr, it, de, ru, ko };

const WHEN = {
	timeZone: ZONE,
	weekday: "short",
	day: "numeric",
	month: "long",
	hour: "2-digit",
	minute: "2-digit",
	hourCycle: "h23",
};
const EVENTS_WITH_NOTE = ["confirmed", "declined", "cancelled_by_manager"];

const textsIn = (language) => TEXTS[language] ?? en;
const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** The push for an event from `bookingEvent`. */
export const bookingPush = (language, { name, audience }, booking) => {
	const { locale, table, note, push } = textsIn(language);
	const { title, hint } = push[name];
	const forGuest = audience === "guest";
	const summary = joined(
		" · ",
		booking.restaurantName,
		new Intl.DateTimeFormat(locale, WHEN).format(booking.slotTime),
		table(booking.partySize),
		!forGuest && booking.guestName,
	);
	const said = EVENTS_WITH_NOTE.includes(name) && booking.managerNote;
	const url = forGuest
		? `taula://bookings/${booking.id}`
		: `taula://manage/${booking.restaurantId}/inbox?bookingId=${booking.id}`;
	return { title, body: joined("\n", summary, said ? note(said) : hint), data: { url } };
};

export const codeMail = (language, purpose, code) => {
	const { mail } = textsIn(language);
	const { subject, text } = mail[purpose];
	return {
		subject,
		text: joined("\n\n", text, code, mail.expiry(LIMITS.codeMinutes), mail.notYou),
	};
};

export const noAccountMail = (language) => {
	const { noAccount, notYou } = textsIn(language).mail;
	return { subject: noAccount.subject, text: joined("\n\n", noAccount.text, notYou) };
};
