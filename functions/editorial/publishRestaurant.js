import { gapsOf } from "../domain/completeness.js";
import { Refusal } from "../domain/Refusal.js";
import { incompleteDish } from "../menus/checkEdit.js";
import { setStatus } from "./setStatus.js";

const requireComplete = ({ dishes }) => {
	if (dishes.length === 0) throw new Refusal("menu-empty");
	const failing = dishes.find((dish) => gapsOf(dish).length > 0);
	if (failing) throw incompleteDish(failing, gapsOf(failing)[0]);
};

export default async function publishRestaurant(context, caller, data) {
	const { id, status } = await setStatus(context, caller, data, "published", requireComplete);
	return { id, status };
}
