import { readdirSync, readFileSync } from "node:fs";

const read = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url), "utf8"));

export const RESTAURANTS = read("restaurants.json");
export const SECTIONS = read("sections.json");
export const INGREDIENTS = read("ingredients.json");
export const DISH_ENTRIES = readdirSync(new URL("dishes", import.meta.url)).flatMap((file) =>
	Object.entries(read(`dishes/${file}`)),
);
export const DISHES = Object.fromEntries(DISH_ENTRIES);
