import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../../theme/tokens';
import {isWebUrl} from '../../utils/is_web_url';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useOpenUrl} from '../controls/use_open_url';

/** A link if `url` is a web address, else plain text. */
function CreditItem({text, label, url, icon, style}) {
  const openUrl = useOpenUrl();
  const caption = (
    <Text
      variant="caption"
      tone="textSecondary"
      isScaleLimited
      style={styles.text}>
      {text}
    </Text>
  );
  if (!isWebUrl(url)) {
    return <View style={[styles.item, style]}>{caption}</View>;
  }
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${text}`}
      onPress={() => openUrl(url)}
      style={[styles.item, style]}>
      {icon && <Icon icon={icon} size={14} tone="textSecondary" />}
      {caption}
    </Touchable>
  );
}

/** The publisher, author and licence that a story's licence requires. */
export function StoryCredit({attribution, style}) {
  const {publisher, author, url, licence, licenceUrl} = attribution;
  return (
    <View style={[styles.credit, style]}>
      <CreditItem
        label="Read the story"
        text={author ? `${author}, ${publisher}` : publisher}
        url={url}
        icon={ArrowUpRight}
        style={styles.story}
      />
      <CreditItem
        label="Licence"
        text={licence}
        url={licenceUrl}
        style={styles.licence}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  item: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  story: {flexShrink: 1},
  licence: {maxWidth: '40%', justifyContent: 'flex-end'},
  text: {flexShrink: 1, fontSize: 12, lineHeight: 16},
});
