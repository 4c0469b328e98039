import Check from 'lucide-react-native/icons/check';
import {formatCount} from '../../../utils/format_count';
import {MessageState} from '../../controls/message_state';

function describeCount(count, outcome, singular, plural) {
  return count > 0 && `${formatCount(count, singular, plural)} ${outcome}.`;
}

/** `result` is what the Exports store's `restoreBackup` resolved to. */
export function RestoreResult({result}) {
  const sentences = [
    describeCount(result.addedEntryCount, 'added', 'entry', 'entries'),
    describeCount(result.restoredPageCount, 'restored', 'page'),
    describeCount(
      result.addedVersionCount,
      'kept under Earlier versions',
      'page',
    ),
    !result.hasChanges && 'Your journal already has everything in this backup.',
    !result.areSettingsSaved && 'Your paper settings couldn’t be saved.',
  ];
  return (
    <MessageState
      icon={Check}
      title={result.hasChanges ? 'Backup restored' : 'Nothing to add'}
      message={sentences.filter(Boolean).join('\n') || null}
    />
  );
}
