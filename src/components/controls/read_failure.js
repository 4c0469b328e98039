import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Button} from './button';
import {MessageState} from './message_state';

/** Stands in for content whose database read failed. */
export function ReadFailure({onRetry}) {
  return (
    <MessageState
      icon={CircleAlert}
      title="Your pages couldn’t be read"
      message="Nothing has been changed or removed.">
      <Button label="Try again" onPress={onRetry} />
    </MessageState>
  );
}
