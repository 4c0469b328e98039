export const PROMPTS_SHEETS = {};
