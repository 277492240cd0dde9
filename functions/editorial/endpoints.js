import { callable, ROOMY } from "../server/endpoint.js";

export const publishRestaurant = callable(() => import("./publishRestaurant.js"), ROOMY);
export const unpublishRestaurant = callable(() => import("./unpublishRestaurant.js"), ROOMY);
export const saveTranslation = callable(() => import("./saveTranslation.js"), ROOMY);
export const listStandingBookings = callable(() => import("./listStandingBookings.js"));
