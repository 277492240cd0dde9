import { DESSERTS } from "./desserts.js";
import { MAINS } from "./mains.js";
import { SEAFOOD } from "./seafood.js";
import { TAPAS } from "./tapas.js";

/** Dishes that no emoji resembles, by slug: the vessel, then the food from the bottom up. */
export const RECIPES = { ...TAPAS, ...SEAFOOD, ...MAINS, ...DESSERTS };
