import {Screen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';

export function LibraryScreen() {
  return (
    <Screen>
      <ScreenHeader title="Library" />
    </Screen>
  );
}
