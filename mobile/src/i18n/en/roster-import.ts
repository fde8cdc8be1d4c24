export const rosterImport = {};
