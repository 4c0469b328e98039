import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {ScrollScreen} from '../../components/controls/screen';
import {Text} from '../../components/controls/text';
import {useGoBack} from '../../components/header/use_go_back';
import {Benefits} from '../../components/paywall/benefits';
import {PurchaseForm} from '../../components/paywall/purchase_form';
import {useStores} from '../../stores/stores_context';
import {useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {useServices} from '../../utils/services_context';

const MAX_CONTENT_WIDTH = 460;

/** Closes once the user is entitled, into the editor if the route has a `promptId`. */
export const PaywallScreen = observer(function PaywallView({
  navigation,
  route,
}) {
  const {isEntitled} = useStores().subscription;
  const {toast} = useServices();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const goBack = useGoBack();
  const promptId = route.params?.promptId;

  useEffect(() => {
    if (!isEntitled || !isFocused) {
      return;
    }
    toast.show('Dayleaf Plus is unlocked');
    if (promptId) {
      navigation.replace('Editor', {promptId});
    } else {
      navigation.goBack();
    }
  }, [isEntitled, isFocused, promptId, navigation, toast]);

  const header = (
    <IconButton label="Close" icon={X} onPress={goBack} style={styles.close} />
  );
  const renderLegalLink = (label, page) => (
    <Button
      role="link"
      variant="plain"
      label={label}
      onPress={() => navigation.navigate('Legal', {page})}
    />
  );

  return (
    <ScrollScreen header={header} isHeaderWide>
      <View style={[styles.content, !isCompact && styles.wideContent]}>
        <View style={styles.offer}>
          <View style={styles.titles}>
            <Text variant="overline" tone="accent">
              Dayleaf Plus
            </Text>
            <Text role="heading" variant="title">
              {'A good question,\nevery day'}
            </Text>
          </View>
          <Benefits />
        </View>
        <View>
          <PurchaseForm />
          <View style={styles.links}>
            {renderLegalLink('Terms', 'terms')}
            {renderLegalLink('Privacy', 'privacy')}
          </View>
        </View>
      </View>
    </ScrollScreen>
  );
});

const styles = StyleSheet.create({
  close: {
    alignSelf: 'flex-end',
    marginTop: SPACING.xs,
    marginRight: SPACING.sm,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
  wideContent: {justifyContent: 'center', gap: SPACING.xxl},
  offer: {gap: SPACING.lg},
  titles: {gap: SPACING.sm},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
