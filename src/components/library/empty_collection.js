import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import {useWindowDimensions} from 'react-native';
import {SHORT_HEIGHT} from '../../theme/tokens';
import {ALL_PAGES, TRASH, UNFILED} from '../../utils/collections';
import {RETENTION_DAYS} from '../../utils/retention';
import {Button} from '../controls/button';
import {MessageState} from '../controls/message_state';
import {FirstPageIllustration} from '../paper/first_page_illustration';

export function EmptyCollection({collectionId, onNewPage}) {
  const {height, fontScale} = useWindowDimensions();
  // The illustration would push New page out of view.
  const isShort = height / fontScale < SHORT_HEIGHT;
  switch (collectionId) {
    case ALL_PAGES:
      return (
        <MessageState
          illustration={!isShort && <FirstPageIllustration />}
          title="Your first page is waiting"
          message={'Write by hand or type.\nWhat you write stays with you.'}>
          <Button label="New page" icon={SquarePen} onPress={onNewPage} />
        </MessageState>
      );
    case UNFILED:
      return (
        <MessageState
          icon={Inbox}
          title="Nothing unfiled"
          message="Entries that aren’t in a folder appear here."
        />
      );
    case TRASH:
      return (
        <MessageState
          icon={Trash}
          title="Trash is empty"
          message={`Entries you delete stay here for ${RETENTION_DAYS} days, in case you change your mind.`}
        />
      );
    default:
      return (
        <MessageState
          icon={Folder}
          title="This folder is empty"
          message="Start a new page here, or touch and hold an entry to move it in."
        />
      );
  }
}
