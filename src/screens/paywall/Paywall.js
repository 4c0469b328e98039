import {Screen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';

export function PaywallScreen() {
  return (
    <Screen>
      <ScreenHeader title="Paywall" />
    </Screen>
  );
}
