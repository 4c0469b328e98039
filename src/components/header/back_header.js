import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {useGoBack} from './use_go_back';

/** A pushed screen's header; `children` follow the optional `title`. */
export function BackHeader({title, children}) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      {title && (
        <Text
          role="heading"
          variant="heading"
          isScaleLimited
          numberOfLines={1}
          style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1},
});
