import {ScrollView, useWindowDimensions} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {FONTS, SPACING} from '../../theme/tokens';
import {Text} from '../controls/text';

const MAX_HEIGHT_FRACTION = 0.25;
const MAX_TEXT_WIDTH = 680;

/** The prompt above its response. It scrolls rather than crowd out the page. */
export function PromptBanner({prompt, keyboardInset}) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const maxHeight = (height - keyboardInset) * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView
      tabIndex={0}
      testID="editor-prompt"
      style={[styles.banner, {maxHeight}]}
      contentContainerStyle={styles.content}>
      <Text variant="prompt" style={styles.prompt}>
        {prompt.text}
      </Text>
      {prompt.storySummary ? (
        <Text variant="caption" tone="textSecondary">
          {prompt.storySummary}
          {prompt.storyAttribution && ` (${prompt.storyAttribution.publisher})`}
        </Text>
      ) : null}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colours => ({
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colours.accentBackground,
  },
  content: {
    width: '100%',
    maxWidth: MAX_TEXT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  prompt: {fontFamily: FONTS.serifItalic},
}));
