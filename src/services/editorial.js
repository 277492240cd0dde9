export const createEditorialService = () => ({});
