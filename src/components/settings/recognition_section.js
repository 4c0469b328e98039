import {observer} from 'mobx-react';
import {useStores} from '../../stores/stores_context';
import {Row} from '../controls/row';
import {Section} from '../controls/section';
import {SwitchRow} from '../controls/switch_row';
import {RECOGNITION_STATUS_MESSAGES} from '../search/recognition_notice';
import {showSheet} from '../sheets/show_sheet';

/** Shown only where recognition needs consent; elsewhere there is nothing to choose. */
export const RecognitionSection = observer(function RecognitionSectionView() {
  const {recognition} = useStores();
  const {isEnabled, status} = recognition;
  if (!recognition.requiresConsent) {
    return null;
  }
  return (
    <Section
      title="Search"
      footer="Handwriting is read on this device by Google’s ML Kit, which sends Google usage figures but never your pages. Turning it off takes full effect when Dayleaf next starts.">
      <SwitchRow
        label="Search my handwriting"
        detail={isEnabled && RECOGNITION_STATUS_MESSAGES[status]}
        value={isEnabled}
        onChange={isOn =>
          isOn
            ? showSheet('recognition-consent')
            : recognition.setConsent(false)
        }
      />
      {isEnabled && status === 'unavailable' && (
        <Row
          label="Try again"
          tone="accent"
          trailingIcon={null}
          onPress={() => recognition.runNow()}
        />
      )}
    </Section>
  );
});
