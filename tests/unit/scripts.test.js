import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { LOOPBACK } from "../../dev/addresses.js";
import { share } from "../../scripts/lib/network.js";
import { requireFreePorts } from "../../scripts/lib/prerequisites.js";

const listening = async (t) => {
	const server = createServer((_request, response) =>
		response.setHeader("Connection", "close").end("hola"),
	);
	await once(server.listen(0, LOOPBACK), "listening");
	t.after(() => server.close());
	return server.address().port;
};

test("a busy port gets one line that names it", async (t) => {
	const port = await listening(t);
	await assert.rejects(requireFreePorts({ app: port }), {
		message: `Port ${port} (app) is in use: stop what is using it and try again.`,
	});
});

test("a missing Firebase CLI gets one line that says how to install it", () => {
	const { status, stderr } = spawnSync(process.execPath, ["scripts/emulators.js"], {
		env: { PATH: "" },
		encoding: "utf8",
	});
	assert.equal(status, 1);
	assert.equal(stderr, "The Firebase CLI is missing: run `npm install -g firebase-tools@14`.\n");
});

// Only Linux answers on a second loopback address without being set up for it.
test(
	"a shared port answers on the other address",
	{ skip: process.platform !== "linux" },
	async (t) => {
		const port = await listening(t);
		const shared = await share("127.0.0.2", port);
		t.after(() => shared.close());
		assert.equal(await (await fetch(`http://127.0.0.2:${port}`)).text(), "hola");
	},
);
