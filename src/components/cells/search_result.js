import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Keyboard} from 'react-native';
import {createStylesHook} from '../../theme/theme';
import {FONTS} from '../../theme/tokens';
import {createSnippet} from '../../utils/create_snippet';
import {formatShortDate} from '../../utils/dates';
import {Card} from '../controls/card';
import {Text} from '../controls/text';
import {EntryLocation, ThumbnailRow} from './entry_card';
import {getEntryName} from './entry_labels';

const OPENING_LENGTH = 160;

function MarkedText({snippet, variant, tone}) {
  const styles = useStyles();
  return (
    <Text variant={variant} tone={tone} numberOfLines={2}>
      {snippet.before}
      {snippet.match && (
        <Text
          testID="search-match"
          variant={variant}
          tone="accent"
          style={[styles.match, variant === 'body' && styles.bodyMatch]}>
          {snippet.match}
        </Text>
      )}
      {snippet.after}
    </Text>
  );
}

/** Returns the first match in `texts` or, if there is none, the opening of the first text. */
function findSnippet(texts, foldedQuery) {
  const presentTexts = texts.filter(Boolean);
  for (const text of presentTexts) {
    const snippet = createSnippet(text, foldedQuery);
    if (snippet) {
      return snippet;
    }
  }
  const opening = presentTexts[0]?.slice(0, OPENING_LENGTH) ?? '';
  return {before: opening.replace(/\s+/g, ' '), match: null, after: ''};
}

/** One matching page of `entry`. Pressing it opens that page. */
export const SearchResult = memo(function SearchResultView({
  entry,
  page,
  foldedQuery,
  today,
}) {
  const navigation = useNavigation();
  const name = getEntryName(entry, today);
  const isNamedByDate = !entry.title && !entry.promptText;
  const nameSnippet = isNamedByDate
    ? {before: name}
    : findSnippet([name], foldedQuery);
  // A prompt is the name unless the response has a title.
  const textSnippet = findSnippet(
    [page.typedText, page.recognisedText, entry.title && entry.promptText],
    foldedQuery,
  );
  const details = [
    !isNamedByDate && formatShortDate(entry.date, today),
    (isNamedByDate || page.pageNumber > 1) && `Page ${page.pageNumber}`,
  ];

  function openPage() {
    Keyboard.dismiss();
    navigation.navigate('Editor', {entryId: entry.id, pageId: page.id});
  }

  return (
    <Card testID="search-result" onPress={openPage}>
      <ThumbnailRow thumbnail={page.thumbnail}>
        <MarkedText snippet={nameSnippet} variant="name" />
        {Boolean(textSnippet.before || textSnippet.match) && (
          <MarkedText snippet={textSnippet} variant="body" />
        )}
        <EntryLocation
          entry={entry}
          detail={details.filter(Boolean).join(' · ')}
        />
      </ThumbnailRow>
    </Card>
  );
});

const useStyles = createStylesHook(colours => ({
  match: {backgroundColor: colours.accentBackground},
  bodyMatch: {fontFamily: FONTS.sansSemiBold},
}));
