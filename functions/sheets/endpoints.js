import { callable, ROOMY } from "../server/endpoint.js";

export const importMenu = callable(() => import("./importMenu.js"), ROOMY);
export const exportMenu = callable(() => import("./exportMenu.js"), ROOMY);
export const importTranslations = callable(() => import("./importTranslations.js"), ROOMY);
export const exportTranslations = callable(() => import("./exportTranslations.js"), ROOMY);
