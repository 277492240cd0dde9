export const createManageService = () => ({});
