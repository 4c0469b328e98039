import {observer} from 'mobx-react';
import {PaperSettings} from '../../settings/paper_settings';
import {Sheet} from '../sheet';

export const PaperSheet = observer(function PaperSheetView({payload}) {
  const {openEntry} = payload;
  return (
    <Sheet title="Paper" gestureEnabled={false}>
      <PaperSettings
        lineSpacing={openEntry.page.lineSpacing}
        onChangeLineSpacing={openEntry.setLineSpacing}
      />
    </Sheet>
  );
});
