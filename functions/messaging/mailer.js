import { createTransport } from "nodemailer";
import { within } from "../domain/within.js";

/** Sends plain-text mail from the address `from`. The other settings are nodemailer's for SMTP. */
export const createMailer = ({ from, timeoutMs = 10_000, ...smtp }) => {
	// These end before our own limit, so a server that never spoke is known to have taken nothing.
	const handshake = { connectionTimeout: timeoutMs * 0.3, greetingTimeout: timeoutMs * 0.6 };
	const transport = createTransport(
		{ ...smtp, ...handshake, socketTimeout: timeoutMs * 2 },
		{ from: { name: "Taula", address: from }, headers: { "Auto-Submitted": "auto-generated" } },
	);
	return {
		// An address given as an object is never parsed into several.
		send: ({ to, subject, text }) =>
			within(timeoutMs, transport.sendMail({ to: { address: to }, subject, text })),
	};
};
