export const descriptors = {};
