import { once } from "node:events";
import { connect, createServer } from "node:net";
import { networkInterfaces } from "node:os";
import { pipeline } from "node:stream";
import { LOOPBACK } from "../../dev/addresses.js";
import { Stop } from "./processes.js";

export const networkAddress = () => {
	const found = Object.values(networkInterfaces())
		.flat()
		.find(({ family, internal }) => family === "IPv4" && !internal);
	if (!found) throw new Stop("This computer is on no network, so --lan cannot work.");
	return found.address;
};

/** Passes connections to this computer's `address` on to the same port on loopback. */
export const share = async (address, port) => {
	const server = createServer((socket) =>
		pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()),
	);
	await once(server.listen(port, address), "listening");
	return server;
};
