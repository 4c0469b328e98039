import FileX from 'lucide-react-native/icons/file-x';
import {ARCHIVE_LIMIT_LABEL} from '../../../export/backup/format';
import {MessageState} from '../../controls/message_state';

const FAILURES = {
  foreign: {
    title: 'This isn’t a Dayleaf backup',
    advice: 'Choose a zip file that was made with Back up in Settings.',
  },
  truncated: {
    title: 'This backup is incomplete',
    advice:
      'The end of the file is missing. Download or copy it again, then try once more.',
  },
  corrupt: {
    title: 'This backup is damaged',
    advice: 'Try another copy of it, or an earlier backup.',
  },
  newerVersion: {
    title: 'This backup needs a newer Dayleaf',
    advice: 'Update the app, then restore it.',
  },
  tooLarge: {
    title: 'This file is too large',
    advice: `It holds more than a Dayleaf backup can, which is ${ARCHIVE_LIMIT_LABEL} in all.`,
  },
  readFailed: {
    title: 'This file couldn’t be read',
    advice: 'Save it to this device, then choose it again.',
  },
  failed: {
    title: 'The backup couldn’t be restored',
    advice: 'Storage may be full. Free some space, then try again.',
  },
};

export function RestoreFailure({errorCode}) {
  const {title, advice} = FAILURES[errorCode] ?? FAILURES.failed;
  return (
    <MessageState
      icon={FileX}
      title={title}
      message={`${advice} Your journal is unchanged.`}
    />
  );
}
