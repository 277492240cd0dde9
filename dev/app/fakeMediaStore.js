export const createFakeMediaStore = (real) => real;
