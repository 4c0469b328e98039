import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button} from '../controls/button';
import {LoadingState, MessageState} from '../controls/message_state';

/** What a sheet shows until `query`, a result of useJournalQuery, has data. */
export function QueryState({query, errorTitle}) {
  if (!query.error) {
    return <LoadingState />;
  }
  return (
    <MessageState icon={TriangleAlert} title={errorTitle}>
      <Button label="Retry" onPress={query.retry} />
    </MessageState>
  );
}
