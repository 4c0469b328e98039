import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {Button} from '../../components/controls/button';
import {MessageState} from '../../components/controls/message_state';
import {ScrollScreen} from '../../components/controls/screen';

export function CrashScreen({resetErrorBoundary}) {
  return (
    <ScrollScreen>
      <MessageState
        icon={LifeBuoy}
        title="Something went wrong"
        message="Dayleaf had to close that screen. Your writing is kept.">
        <Button label="Back to Library" onPress={() => resetErrorBoundary()} />
      </MessageState>
    </ScrollScreen>
  );
}
