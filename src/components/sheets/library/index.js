export const LIBRARY_SHEETS = {};
