import {StyleSheet, View} from 'react-native';
import {ScrollScreen} from '../../components/controls/screen';
import {Text} from '../../components/controls/text';
import {BackHeader} from '../../components/header/back_header';
import {SPACING} from '../../theme/tokens';
import {PRIVACY_POLICY} from './privacy_policy';
import {TERMS_OF_USE} from './terms_of_use';

const PAGES = {privacy: PRIVACY_POLICY, terms: TERMS_OF_USE};

/** The route's `page`, a key of PAGES. The text is bundled, so it opens offline. */
export function LegalScreen({route}) {
  const {title, summary, sections} = PAGES[route.params.page];
  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <Text variant="prompt">{summary}</Text>
      {sections.map(({heading, paragraphs}) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="name">
            {heading}
          </Text>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} selectable style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm},
  paragraph: {lineHeight: 23},
});
