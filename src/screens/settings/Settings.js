import {observer} from 'mobx-react';
import {Row} from '../../components/controls/row';
import {ScrollScreen} from '../../components/controls/screen';
import {Section} from '../../components/controls/section';
import {SwitchRow} from '../../components/controls/switch_row';
import {ScreenHeader} from '../../components/header/screen_header';
import {ExportSection} from '../../components/settings/export_section';
import {PaperSettings} from '../../components/settings/paper_settings';
import {RecognitionSection} from '../../components/settings/recognition_section';
import {SubscriptionSection} from '../../components/settings/subscription_section';
import {SyncSection} from '../../components/settings/sync_section';
import {useStores} from '../../stores/stores_context';

export const SettingsScreen = observer(function SettingsView({navigation}) {
  const {settings, lock} = useStores();
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <PaperSettings title="Paper" />
      <Section title="Tools">
        <Row
          label="Widths and colours"
          onPress={() => navigation.navigate('Tools')}
        />
        <SwitchRow
          label="Draw with finger"
          detail="One finger draws; two scroll and zoom."
          value={settings.drawWithFinger}
          onChange={drawWithFinger => settings.update({drawWithFinger})}
        />
      </Section>
      <SyncSection />
      <SubscriptionSection />
      <ExportSection />
      <RecognitionSection />
      <Section
        title="Privacy"
        footer="Dayleaf has no accounts, analytics or adverts. What you write stays with you.">
        <SwitchRow
          label="App lock"
          detail="Open Dayleaf with your face, fingerprint or passcode."
          value={lock.isEnabled}
          onChange={lock.setEnabled}
        />
        <Row
          label="Privacy policy"
          onPress={() => navigation.navigate('Legal', {page: 'privacy'})}
        />
      </Section>
      <Section title="About">
        <Row
          label="Terms of use"
          onPress={() => navigation.navigate('Legal', {page: 'terms'})}
        />
        <Row
          label="Acknowledgements"
          onPress={() => navigation.navigate('Acknowledgements')}
        />
      </Section>
    </ScrollScreen>
  );
});
