import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {ARCHIVE_LIMIT_LABEL} from '../../../export/backup/format';
import {Banner} from '../../controls/banner';

const MESSAGES = {
  empty: 'There are no pages here to export.',
  writeFailed:
    'The file couldn’t be saved. Storage may be full: free some space and try again. Your journal is unchanged.',
  shareFailed: 'The share sheet couldn’t be opened. Please try again.',
  tooLarge: `Your journal is larger than the ${ARCHIVE_LIMIT_LABEL} that a backup can hold. You can still export it as PDF.`,
  failed:
    'The file couldn’t be made. Your journal is unchanged, so please try again.',
};

/** Why an export or a backup failed. Renders nothing without `errorCode`. */
export function ExportFailure({errorCode}) {
  return (
    errorCode && (
      <Banner
        isError
        icon={CircleAlert}
        message={MESSAGES[errorCode] ?? MESSAGES.failed}
      />
    )
  );
}
