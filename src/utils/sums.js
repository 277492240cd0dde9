export const sumOf = (list, field) => list.reduce((sum, item) => sum + item[field], 0);
