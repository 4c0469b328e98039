import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {Dimensions} from 'react-native';
import {Button} from '../../components/controls/button';
import {
  LoadingState,
  MessageState,
} from '../../components/controls/message_state';
import {Screen} from '../../components/controls/screen';
import {Workspace} from '../../components/editor/workspace';
import {BackHeader} from '../../components/header/back_header';
import {useGoBack} from '../../components/header/use_go_back';
import {useStores} from '../../stores/stores_context';

const UNAVAILABLE_STATES = {
  trashed: {
    icon: Trash,
    title: 'This entry is in Trash',
    message: 'Restore it to read it or keep writing.',
    actionLabel: 'Restore',
  },
  notFound: {
    icon: FileQuestionMark,
    title: 'This entry is no longer here',
    message: 'It may have been deleted on another device.',
    actionLabel: 'Go back',
  },
  error: {
    icon: TriangleAlert,
    title: 'This entry didn’t open',
    message: 'Your writing is untouched. Please try again.',
    actionLabel: 'Retry',
  },
};

export const EditorScreen = observer(function EditorScreenView({
  route,
  navigation,
}) {
  const {editor} = useStores();
  const goBack = useGoBack();
  const [attemptCount, setAttemptCount] = useState(0);
  const [openEntry, setOpenEntry] = useState(null);
  // Compared by value: a double tap navigates twice, and must start one entry.
  const serialisedRoute = JSON.stringify(route.params);

  useEffect(() => {
    editor.open(JSON.parse(serialisedRoute), Dimensions.get('window').width);
    const entry = editor.openEntry;
    setOpenEntry(entry);
    return () => {
      editor.close(entry);
    };
  }, [editor, serialisedRoute, attemptCount]);

  // The screen unmounts only after its closing transition.
  useEffect(
    () => navigation.addListener('beforeRemove', () => editor.flush()),
    [editor, navigation],
  );

  if (openEntry?.status === 'ready') {
    return <Workspace key={openEntry.entryId} openEntry={openEntry} />;
  }
  const state = UNAVAILABLE_STATES[openEntry?.status];
  const actions = {
    trashed: () => openEntry.restoreFromTrash(),
    notFound: goBack,
    error: () => setAttemptCount(count => count + 1),
  };
  return (
    <Screen>
      <BackHeader />
      {state ? (
        <MessageState {...state}>
          <Button
            label={state.actionLabel}
            onPress={actions[openEntry.status]}
          />
        </MessageState>
      ) : (
        <LoadingState label="Opening the page" />
      )}
    </Screen>
  );
});
