import {PromptDateSheet} from './prompt_date_sheet';

export const PROMPTS_SHEETS = {'prompt-date': PromptDateSheet};
