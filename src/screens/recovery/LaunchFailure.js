import BookAlert from 'lucide-react-native/icons/book-alert';
import {Button} from '../../components/controls/button';
import {MessageState} from '../../components/controls/message_state';
import {ScrollScreen} from '../../components/controls/screen';

const NEWER_VERSION_TEXT = {
  title: 'Your journal needs a newer Dayleaf',
  message:
    'It was last opened by a later version. Update the app to carry on. Nothing has been changed.',
};

const UNREADABLE_TEXT = {
  title: 'Your journal couldn’t be opened',
  message:
    'Nothing has been changed or removed. Free some storage or restart your device, then try again. Deleting the app would delete your journal too.',
};

export function LaunchFailureScreen({error, onRetry}) {
  const text =
    error.code === 'newerVersion' ? NEWER_VERSION_TEXT : UNREADABLE_TEXT;
  return (
    <ScrollScreen>
      <MessageState icon={BookAlert} {...text}>
        <Button label="Try again" onPress={onRetry} />
      </MessageState>
    </ScrollScreen>
  );
}
