export const EDITOR_SHEETS = {};
