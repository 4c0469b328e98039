import {
  formatCalendarDate,
  formatLongDate,
  formatTime,
  toCalendarDate,
} from '../../../utils/dates';
import {ControlRow, Row} from '../../controls/row';
import {Section} from '../../controls/section';
import {Text} from '../../controls/text';

const formatNumber = count => count.toLocaleString('en-GB');

function formatEntryCount({entryCount, trashedEntryCount}) {
  return trashedEntryCount > 0
    ? `${formatNumber(entryCount)} (${formatNumber(
        trashedEntryCount,
      )} in Trash)`
    : formatNumber(entryCount);
}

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
    ['Entries', formatEntryCount(summary)],
    ['Pages', formatNumber(summary.pageCount)],
    ['Folders', formatNumber(summary.folderCount)],
    summary.versionCount > 0 && [
      'Earlier versions',
      formatNumber(summary.versionCount),
    ],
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
