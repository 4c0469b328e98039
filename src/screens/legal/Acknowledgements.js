import {lazy, Suspense} from 'react';
import {LoadingState} from '../../components/controls/message_state';
import {ScrollScreen} from '../../components/controls/screen';
import {Text} from '../../components/controls/text';
import {BackHeader} from '../../components/header/back_header';

// The licence texts are large, so they are not evaluated at launch.
const LicenceList = lazy(() => import('./licence_list'));

export function AcknowledgementsScreen() {
  return (
    <ScrollScreen header={<BackHeader title="Acknowledgements" />}>
      <Text variant="prompt">
        Dayleaf is built on the work of others, with thanks.
      </Text>
      <Suspense fallback={<LoadingState />}>
        <LicenceList />
      </Suspense>
    </ScrollScreen>
  );
}
