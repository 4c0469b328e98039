import {Screen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';

export function EditorScreen() {
  return (
    <Screen>
      <ScreenHeader title="Editor" />
    </Screen>
  );
}
