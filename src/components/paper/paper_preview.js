import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getBaseline} from '../../ink/page_layout';
import {createSampleStrokes, SAMPLE_PAGE} from './sample_strokes';
import {StaticPage} from './static_page';

const HEIGHT = 116;
// What the typed line needs at the widest spacing.
const MIN_PAGE_WIDTH = 360;
const FIRST_BASELINE = 44;

/** A strip of `paper` with a handwritten and a typed line. */
export function PaperPreview({paper}) {
  const {inkColour, lineSpacing} = paper;
  const [width, setWidth] = useState(0);
  const strokes = useMemo(
    () => createSampleStrokes('paperPreview', {colour: inkColour, lineSpacing}),
    [inkColour, lineSpacing],
  );
  const pageLayout = {...SAMPLE_PAGE, lineSpacing};
  return (
    <View
      testID="paper-preview"
      accessible
      role="img"
      aria-label="Preview of your paper"
      style={[styles.strip, {backgroundColor: paper.pageColour}]}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <StaticPage
          pageLayout={pageLayout}
          paper={paper}
          strokes={strokes}
          typedText={'\njumps over the lazy dog.'}
          scale={Math.min(1, width / MIN_PAGE_WIDTH)}
          top={getBaseline(pageLayout, 1) - FIRST_BASELINE}
          width={width}
          height={HEIGHT}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {height: HEIGHT, overflow: 'hidden'},
});
