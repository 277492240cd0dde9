/** What a PushGateway throws for a token that will never work again, as after an uninstall. */
export class DeadToken extends Error {
	name = "DeadToken";
}
