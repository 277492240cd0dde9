import { callable, ROOMY } from "../server/endpoint.js";

export const createRestaurant = callable(() => import("./createRestaurant.js"), ROOMY);
export const saveRestaurant = callable(() => import("./saveRestaurant.js"), ROOMY);
