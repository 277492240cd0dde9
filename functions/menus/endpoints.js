import { callable, ROOMY } from "../server/endpoint.js";

export const saveDish = callable(() => import("./saveDish.js"), ROOMY);
export const deleteDish = callable(() => import("./deleteDish.js"), ROOMY);
export const moveDish = callable(() => import("./moveDish.js"), ROOMY);
export const setSoldOut = callable(() => import("./setSoldOut.js"), ROOMY);
export const saveSection = callable(() => import("./saveSection.js"), ROOMY);
export const deleteSection = callable(() => import("./deleteSection.js"), ROOMY);
export const moveSection = callable(() => import("./moveSection.js"), ROOMY);
