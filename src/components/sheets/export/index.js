export const EXPORT_SHEETS = {};
