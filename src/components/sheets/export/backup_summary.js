import {
  formatCalendarDate,
  formatLongDate,
  formatTime,
  toCalendarDate,
} from '../../../utils/dates';
import {ControlRow, Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {Text} from '../../controls/text';

const COUNT_LABELS = {
  entryCount: 'Entries',
  pageCount: 'Pages',
  folderCount: 'Folders',
  trashedEntryCount: 'Entries in Trash',
  versionCount: 'Earlier versions',
};

function formatDateRange({firstDate, lastDate}) {
  return [...new Set([firstDate, lastDate])]
    .map(date => formatCalendarDate(date, 'd MMM yyyy'))
    .join(' to ');
}

/** What `backup`, the result of `inspectBackup`, holds. */
export function BackupSummary({backup: {file, createdAt, summary}}) {
  const date = formatLongDate(toCalendarDate(createdAt));
  const rows = [
    summary.firstDate && ['Written', formatDateRange(summary)],
    ...Object.entries(COUNT_LABELS)
      .filter(([field]) => field === 'entryCount' || summary[field] > 0)
      .map(([field, label]) => [label, summary[field].toLocaleString('en-GB')]),
  ].filter(Boolean);
  return (
    <Section footer="Restoring adds to this journal and never replaces newer writing. Where a page differs, the older one is kept under Earlier versions.">
      <Row
        label={file.name || 'Dayleaf backup'}
        detail={`Made on ${date} at ${formatTime(createdAt)}`}
      />
      {rows.map(([label, value]) => (
        <ControlRow key={label} label={label}>
          <Text tone="textSecondary">{value}</Text>
        </ControlRow>
      ))}
    </Section>
  );
}
