import Globe from 'lucide-react-native/icons/globe';
import {View} from 'react-native';
import {createStylesHook, useIsCompact} from '../../theme/theme';
import {SPACING} from '../../theme/tokens';
import {Card} from '../controls/card';
import {Icon} from '../controls/icon';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {describePromptStatus, PromptStatus} from '../prompts/prompt_status';
import {StoryCredit} from '../prompts/story_credit';
import {EntryThumbnail} from './entry_thumbnail';

export const LARGE_CARD_HEIGHT = 168;

/** A prompt of `getPromptDay`. The credit's links lie outside its button. */
export function PromptCard({prompt, status, onPress}) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const {text, storySummary, storyAttribution, response} = prompt;
  const padding = isCompact ? SPACING.lg : SPACING.xl;
  const buttonPadding = {
    paddingHorizontal: padding,
    paddingTop: padding - 2,
    paddingBottom: storyAttribution ? 0 : padding - 2,
  };
  const label = [describePromptStatus(status), storySummary, text]
    .filter(Boolean)
    .join('. ');
  return (
    <Card style={[styles.card, !isCompact && styles.largeCard]}>
      <Touchable
        testID="prompt-card"
        aria-label={label}
        onPress={onPress}
        style={[styles.button, buttonPadding]}>
        <View style={styles.question}>
          <View style={styles.questionText}>
            <PromptStatus status={status} />
            <Text variant="prompt" style={!isCompact && styles.largePrompt}>
              {text}
            </Text>
          </View>
          {status === 'answered' && (
            <EntryThumbnail
              thumbnail={response.thumbnail}
              width={isCompact ? 56 : 72}
            />
          )}
        </View>
        {storySummary ? (
          <View style={styles.story}>
            <View style={styles.storyIcon}>
              <Icon icon={Globe} size={14} tone="textSecondary" />
            </View>
            <Text variant="caption" style={styles.storyText}>
              {storySummary}
            </Text>
          </View>
        ) : null}
      </Touchable>
      {storyAttribution && (
        <StoryCredit
          attribution={storyAttribution}
          style={{paddingHorizontal: padding}}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(colours => ({
  card: {flexGrow: 1},
  largeCard: {minHeight: LARGE_CARD_HEIGHT},
  button: {flexGrow: 1, gap: SPACING.md},
  question: {flexGrow: 1, flexDirection: 'row', gap: SPACING.md},
  questionText: {flex: 1, gap: 6},
  largePrompt: {fontSize: 20, lineHeight: 29},
  story: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  storyIcon: {paddingTop: 2},
  storyText: {flex: 1},
}));
