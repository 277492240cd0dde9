import { backdrop } from "../backdrops.js";
import { emoji, isFood } from "../emoji.js";
import { serving } from "../serving.js";
import { HEIGHT, layers, place, WIDTH } from "../svg.js";
import { cutlery } from "./tableware.js";

// The dish fills the central square, which is all that a thumbnail shows.
export const singleDish = (chance, slug, art) => {
	const side = chance.pick([-1, 1]);
	const props = art.slice(1, 4).filter(isFood);
	const spots = [
		[428, 610],
		[420, 110],
		[418, 480],
	];
	return layers(
		backdrop(chance),
		place(
			cutlery(chance.pick(["#0b5f66", "#c2491d"])),
			WIDTH / 2 - side * 444,
			380,
			1,
			chance.between(-6, 6),
		),
		props.map((name, i) =>
			emoji(
				name,
				WIDTH / 2 + side * spots[i][0],
				spots[i][1],
				150 - i * 25,
				chance.between(-20, 20),
			),
		),
		place(serving(chance, slug, art), WIDTH / 2, HEIGHT / 2, 1.06, chance.between(-7, 7)),
	);
};
