import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK, MAIL_PORT } from "./addresses.js";
import { stateList } from "./server/stateFile.js";

/** Every `{to, subject, text}` that the catcher has taken. */
export const caughtMail = stateList("mail");

/**
 * An SMTP server on loopback that keeps what it is sent and passes nothing on. To show a failure,
 * it refuses addresses at undeliverable.test.
 */
export const startMailCatcher = async ({ onMail, port = MAIL_PORT } = {}) => {
	const keep = async (stream, { envelope }) => {
		const { subject, text } = await simpleParser(stream);
		const mail = { to: envelope.rcptTo.map(({ address }) => address).join(", "), subject, text };
		caughtMail.add(mail);
		onMail?.(mail);
	};
	const smtp = new SMTPServer({
		disabledCommands: ["AUTH", "STARTTLS"],
		disableReverseLookup: true,
		closeTimeout: 500,
		onRcptTo: ({ address }, _session, done) =>
			done(address.endsWith("@undeliverable.test") ? new Error("No such mailbox") : null),
		onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
	});
	smtp.on("error", (error) => console.error(`Mail catcher: ${error.message}`));
	const server = smtp.listen(port, LOOPBACK);
	await once(server, "listening");
	return { port: server.address().port, close: () => new Promise((done) => smtp.close(done)) };
};

export const printMail = ({ to, subject, text }) =>
	console.log(`\nMail to ${to}: ${subject}\n${text}`);
