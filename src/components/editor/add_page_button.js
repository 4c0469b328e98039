import FilePlus from 'lucide-react-native/icons/file-plus';
import {observer} from 'mobx-react';
import {IconButton} from '../controls/icon_button';
import {usePalmGuard} from './palm_guard';

export const AddPageButton = observer(function AddPageButtonView({openEntry}) {
  const guardPress = usePalmGuard();
  return (
    <IconButton
      label="Add page"
      icon={FilePlus}
      disabled={openEntry.isDraft}
      onPress={guardPress(() => openEntry.addPage())}
    />
  );
});
