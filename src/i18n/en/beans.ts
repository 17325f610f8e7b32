export const beans = {};
