import {ScrollScreen} from '../../components/controls/screen';
import {ScreenHeader} from '../../components/header/screen_header';
import {ExportSection} from '../../components/settings/export_section';
import {RecognitionSection} from '../../components/settings/recognition_section';
import {SubscriptionSection} from '../../components/settings/subscription_section';
import {SyncSection} from '../../components/settings/sync_section';

export function SettingsScreen() {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <SyncSection />
      <SubscriptionSection />
      <RecognitionSection />
      <ExportSection />
    </ScrollScreen>
  );
}
