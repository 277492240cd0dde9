import { useMemo, useState } from "react";
import {
	findById,
	inMenuOrder,
	withDish,
	withDishAt,
	withoutDish,
	withoutSection,
	withSectionAt,
} from "../../functions/domain/menu.js";
import { useServices } from "../context/AppContext";
import useAction from "./useAction";

// What each of the staff service's calls will do to the menu.
const OUTCOMES = {
	moveSection: (menu, { sectionId, index }) => withSectionAt(menu, sectionId, index),
	moveDish: (menu, { dishId, sectionId, index }) => withDishAt(menu, dishId, sectionId, index),
	deleteSection: (menu, { sectionId }) => withoutSection(menu, sectionId),
	deleteDish: (menu, { dishId }) => withoutDish(menu, dishId),
	setSoldOut: (menu, { dishId, soldOut }, today) =>
		withDish(menu, { ...findById(menu.dishes, dishId), soldOutOn: soldOut ? today : null }),
};

const stillApplies = (menu, { dishId, sectionId }) =>
	(!dishId || findById(menu.dishes, dishId)) && (!sectionId || findById(menu.sections, sectionId));

/**
 * `[menu, edit]`, where `edit(name, input)` shows in `menu` at once. Edits go to the server one after
 * another, and one that fails is undone and told in a toast.
 */
const useMenuEdits = (stored, today) => {
	const { staff } = useServices();
	const restaurantId = stored.restaurant.id;
	const [edits, setEdits] = useState([]);

	// An answer can come before the listener's news, so a finished edit stays until the next news.
	const [heard, setHeard] = useState(stored);
	if (heard !== stored) {
		setHeard(stored);
		setEdits(edits.filter(({ done }) => !done));
	}

	const { mutate } = useAction(({ name, input }) => staff[name]({ restaurantId, ...input }), {
		scope: { id: `menu/${restaurantId}` },
		onSettled: (_result, error, settled) =>
			setEdits((all) =>
				error
					? all.filter((each) => each !== settled)
					: all.map((each) => (each === settled ? { ...each, done: true } : each)),
			),
	});

	const menu = useMemo(
		() =>
			edits.reduce(
				(before, { name, input }) =>
					stillApplies(before, input) ? inMenuOrder(OUTCOMES[name](before, input, today)) : before,
				stored,
			),
		[stored, edits, today],
	);

	const edit = (name, input) => {
		const added = { name, input };
		setEdits((all) => [...all, added]);
		mutate(added);
	};

	return [menu, edit];
};

export default useMenuEdits;
