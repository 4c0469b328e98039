import {Screen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';

export function PromptsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Prompts" />
    </Screen>
  );
}
