import { gapsOf } from "../domain/completeness.js";
import { Refusal } from "../domain/Refusal.js";
import { incompleteDish } from "../menus/checkEdit.js";
import { setStatus } from "./setStatus.js";

export default setStatus("published", ({ dishes }) => {
	if (dishes.length === 0) throw new Refusal("menu-empty");
	const failing = dishes.find((dish) => gapsOf(dish).length > 0);
	if (failing) throw incompleteDish(failing, gapsOf(failing)[0]);
});
