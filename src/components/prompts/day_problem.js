import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {Banner} from '../controls/banner';
import {Button} from '../controls/button';
import {MessageState} from '../controls/message_state';
import {SOURCE_LABELS} from './source_labels';

function describeProblem(status, source) {
  switch (status) {
    case 'unreachable':
      return {
        icon: CloudOff,
        title: "Prompts for this day aren't available offline",
        message:
          'Check your connection. Days you have already opened are always here.',
      };
    case 'empty':
      return {
        icon: Hourglass,
        title: 'No prompts for this day yet',
        message: SOURCE_LABELS[source].emptyDayMessage,
      };
    default:
      return {
        icon: HardDrive,
        title: 'These prompts couldn’t be opened',
        message: 'Your device may be out of storage. Free some and try again.',
      };
  }
}

/** Why a date has no prompt set. `isInline` leaves room for its responses. */
export function DayProblem({status, source, isInline, onRetry}) {
  const problem = describeProblem(status, source);
  if (isInline) {
    return (
      <Banner
        icon={problem.icon}
        message={problem.title}
        action={{label: 'Retry', onPress: onRetry}}
      />
    );
  }
  return (
    <MessageState {...problem}>
      <Button label="Retry" onPress={onRetry} />
    </MessageState>
  );
}
