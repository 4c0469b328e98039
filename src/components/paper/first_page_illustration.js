import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SHADOWS} from '../../theme/tokens';
import {createSampleStrokes, SAMPLE_PAGE} from './sample_strokes';
import {StaticPage} from './static_page';

const PAPER = {
  pageColour: '#FBF5E4',
  rulingColour: '#DDD2B8',
  inkColour: '#22304A',
  rulingStyle: 'lined',
  lineSpacing: SAMPLE_PAGE.lineSpacing,
};
const WIDTH = 144;
const HEIGHT = 188;

/** A small pile of sheets with the first words of a journal. */
export function FirstPageIllustration() {
  const strokes = useMemo(
    () =>
      createSampleStrokes('firstPage', {
        colour: PAPER.inkColour,
        lineSpacing: PAPER.lineSpacing,
      }),
    [],
  );
  return (
    <View aria-hidden style={styles.pile}>
      <View style={[styles.sheet, styles.backSheet]} />
      <View style={[styles.sheet, styles.frontSheet]}>
        <StaticPage
          pageLayout={SAMPLE_PAGE}
          paper={PAPER}
          strokes={strokes}
          scale={0.88}
          width={WIDTH}
          height={HEIGHT}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pile: {
    width: WIDTH + 40,
    height: HEIGHT + 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sheet: {
    position: 'absolute',
    width: WIDTH,
    height: HEIGHT,
    borderRadius: 8,
    overflow: 'hidden',
    boxShadow: SHADOWS.floating,
  },
  backSheet: {backgroundColor: '#F3ECD8', transform: [{rotate: '-8deg'}]},
  frontSheet: {transform: [{rotate: '4deg'}]},
});
