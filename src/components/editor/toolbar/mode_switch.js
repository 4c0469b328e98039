import {observer} from 'mobx-react';
import {useStores} from '../../../stores/stores_context';
import {SegmentedControl} from '../../controls/segmented_control';
import {usePalmGuard} from '../palm_guard';

const MODES = [
  {value: 'ink', label: 'Ink'},
  {value: 'type', label: 'Type'},
];

export const ModeSwitch = observer(function ModeSwitchView({openEntry}) {
  const {toolbox} = useStores().editor;
  const guardPress = usePalmGuard();
  return (
    <SegmentedControl
      label="Mode"
      options={MODES}
      value={openEntry.mode}
      onChange={guardPress(mode => {
        toolbox.closeMenus();
        openEntry.setMode(mode);
      })}
    />
  );
});
