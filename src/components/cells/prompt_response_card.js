import {StyleSheet} from 'react-native';
import {formatCount} from '../../utils/format_count';
import {Card} from '../controls/card';
import {Text} from '../controls/text';
import {ThumbnailRow} from './entry_card';

/** A response's entry summary in an archive. */
export function PromptResponseCard({entry, onPress}) {
  const details = [
    entry.title,
    entry.folderName,
    formatCount(entry.pageCount, 'page'),
  ].filter(Boolean);
  return (
    <Card
      testID="response-card"
      aria-label={`${entry.promptText} ${details.join(', ')}`}
      onPress={onPress}
      style={styles.card}>
      <ThumbnailRow thumbnail={entry.thumbnail}>
        <Text variant="prompt">{entry.promptText}</Text>
        <Text variant="caption" tone="textSecondary" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </ThumbnailRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
});
