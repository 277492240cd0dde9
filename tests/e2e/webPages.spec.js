import { AxeBuilder } from "@axe-core/playwright";
import { FUNCTIONS_URL } from "../../dev/addresses.js";
import { caughtMail } from "../../dev/mailCatcher.js";
import { anotherCode, codeIn } from "../support/accounts.js";
import { addUser, read } from "../support/fixtures.js";
import { button, expect, field, heading, test } from "./phones.js";

test("someone without the app deletes their account on the web", async ({ server, phone }) => {
	const { uid, email } = await addUser(server);
	const page = await phone({ path: `${FUNCTIONS_URL}/web/privacy`, locale: "de-DE" });
	const link = (name) => page.getByRole("link", { name });
	const expectAccessible = async (landmark) => {
		await expect(landmark).toBeVisible();
		expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
	};

	await page.getByLabel("Sprache: Deutsch").click();
	await expectAccessible(heading(page, "Datenschutz"));
	await link("English").click();
	await link("Delete your Taula account").click();

	await field(page, "E-mail").fill('"><b>ana');
	await button(page, "Send code").click();
	await expectAccessible(page.getByText("Enter a valid e-mail address."));
	await expect(field(page, "E-mail")).toHaveValue('"><b>ana');
	await field(page, "E-mail").fill(email);
	await button(page, "Send code").click();
	await expect(heading(page, "Confirm the deletion")).toBeVisible();
	await page.reload();
	const codes = caughtMail.all().flatMap((mail) => (mail.to === email ? codeIn(mail) : []));
	expect(codes).toHaveLength(1);

	await field(page, "8-digit code").fill(anotherCode(codes[0]));
	await page.getByRole("checkbox").check();
	await button(page, "Delete my account").click();
	await expectAccessible(page.getByText("This code isn't right."));
	await field(page, "8-digit code").fill(codes[0]);
	await button(page, "Delete my account").click();
	await expectAccessible(heading(page, "Your account has been deleted"));
	expect(await read(server, `users/${uid}`)).toBeNull();
});
