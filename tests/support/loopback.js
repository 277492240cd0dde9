import { once } from "node:events";
import { LOOPBACK } from "../../dev/addresses.js";

/** Runs a server on a free loopback port until the test ends, and returns the port. */
export const listen = async (t, server) => {
	server.on("connection", (socket) => t.after(() => socket.destroy()));
	t.after(() => server.close());
	await once(server.listen(0, LOOPBACK), "listening");
	return server.address().port;
};
