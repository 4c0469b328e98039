import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {formatCount} from '../../../utils/format_count';
import {MessageState} from '../../controls/message_state';
import {Row} from '../../controls/row';
import {Section} from '../../controls/section';

const ROW_NOUNS = {
  folders: ['folder'],
  prompts: ['prompt'],
  entries: ['entry', 'entries'],
  pageVersions: ['earlier version'],
  pages: ['page'],
};

const FIELD_LABELS = {
  name: 'name',
  title: 'title',
  date: 'date',
  folderId: 'folder',
  promptId: 'prompt',
  text: 'wording',
  typedText: 'typed text',
  strokesBlob: 'handwriting',
  position: 'page order',
  width: 'page size',
  height: 'page size',
  lineSpacing: 'line spacing',
};

function describeFields(fields) {
  const labels = fields.map(field => FIELD_LABELS[field] ?? 'hidden details');
  return `Couldn’t be read in full: ${[...new Set(labels)].join(', ')}`;
}

/** What a finished backup could not read. `damageByTable` is from `backUp`. */
export function BackupDamage({damageByTable}) {
  return (
    <>
      <MessageState
        icon={TriangleAlert}
        title="Backed up, with some damage"
        message="Everything that could be read is in the backup. Keep your earlier backups too."
      />
      <Section footer="Your journal on this device is unchanged.">
        {Object.entries(damageByTable).map(([table, {rowCount, fields}]) => (
          <Row
            key={table}
            label={formatCount(rowCount, ...ROW_NOUNS[table])}
            detail={describeFields(fields)}
          />
        ))}
      </Section>
    </>
  );
}
