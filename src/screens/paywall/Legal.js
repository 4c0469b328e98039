import {Screen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';

export function LegalScreen() {
  return (
    <Screen>
      <ScreenHeader title="Legal" />
    </Screen>
  );
}
