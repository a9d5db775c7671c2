export const sum = (items, valueOf = Number) => items.reduce((total, item) => total + valueOf(item), 0);
