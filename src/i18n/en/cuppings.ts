export const cuppings = {};
