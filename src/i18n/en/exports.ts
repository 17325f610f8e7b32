export const exportsSection = {};
