import {registerSheet} from 'react-native-actions-sheet';
import {ColourPickerSheet} from './colour_picker_sheet';
import {ConfirmationSheet} from './confirmation_sheet';
import {EDITOR_SHEETS} from './editor';
import {EXPORT_SHEETS} from './export';
import {LIBRARY_SHEETS} from './library';
import {PROMPTS_SHEETS} from './prompts';

const SHEETS = {
  'colour-picker': ColourPickerSheet,
  confirmation: ConfirmationSheet,
  ...EDITOR_SHEETS,
  ...EXPORT_SHEETS,
  ...LIBRARY_SHEETS,
  ...PROMPTS_SHEETS,
};

Object.entries(SHEETS).forEach(([id, sheet]) => registerSheet(id, sheet));
