import { createTransport } from "nodemailer";
import { within } from "./gateway.js";

/** Sends plain-text mail from the address `from`. The other settings are nodemailer's for SMTP. */
export const createMailer = ({ from, timeoutMs = 15_000, ...smtp }) => {
	const transport = createTransport(
		{ ...smtp, connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs },
		{ from: { name: "Taula", address: from }, headers: { "Auto-Submitted": "auto-generated" } },
	);
	return {
		// An address given as an object is never parsed into several.
		send: ({ to, subject, text }) =>
			within(timeoutMs, transport.sendMail({ to: { address: to }, subject, text })),
	};
};
