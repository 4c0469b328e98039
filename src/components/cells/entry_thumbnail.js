import {observer} from 'mobx-react';
import {View} from 'react-native';
import {useStores} from '../../stores/stores_context';
import {createStylesHook} from '../../theme/theme';
import {SHADOWS} from '../../theme/tokens';
import {PageThumbnail} from '../paper/page_thumbnail';

const HEIGHT_PER_WIDTH = 1.3;
const CORNER_RADIUS = 6;

/** A page's thumbnail as a small sheet of the user's paper. */
export const EntryThumbnail = observer(function EntryThumbnailView({
  thumbnail,
  width = 62,
}) {
  const {paper} = useStores().settings;
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.sheet}>
      <PageThumbnail
        thumbnail={thumbnail}
        paper={paper}
        width={width}
        height={Math.round(width * HEIGHT_PER_WIDTH)}
      />
    </View>
  );
});

const useStyles = createStylesHook(colours => ({
  sheet: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    boxShadow: `0 0 0 1px ${colours.border}, ${SHADOWS.raised}`,
  },
}));
