export const ad = {};
