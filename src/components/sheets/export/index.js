import {BackupSheet} from './backup_sheet';
import {ExportSheet} from './export_sheet';
import {RestoreSheet} from './restore_sheet';

export const EXPORT_SHEETS = {
  export: ExportSheet,
  backup: BackupSheet,
  restore: RestoreSheet,
};
