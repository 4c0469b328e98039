import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useStores} from '../../../stores/stores_context';
import {createStylesHook} from '../../../theme/theme';
import {SPACING, TOUCH_TARGET} from '../../../theme/tokens';
import {IconButtonFace} from '../../controls/icon_button';
import {Menu} from '../../controls/menu';
import {Text} from '../../controls/text';
import {Touchable} from '../../controls/touchable';
import {PageThumbnail} from '../../paper/page_thumbnail';

const LONG_PRESS_DURATION_MS = 300;
const CELL_PADDING = 6;
const FRAME_WIDTH = 2;

/** Returns the sizes of a cell `width` wide and of its thumbnail. */
export function getCellLayout(width, aspectRatio) {
  const thumbnailWidth = width - 2 * (CELL_PADDING + FRAME_WIDTH);
  const thumbnailHeight = Math.round(thumbnailWidth / aspectRatio);
  const height =
    thumbnailHeight + 2 * FRAME_WIDTH + CELL_PADDING + TOUCH_TARGET;
  return {width, height, thumbnailWidth, thumbnailHeight};
}

export const FramedThumbnail = observer(function FramedThumbnailView({
  page,
  layout,
  isHighlighted,
}) {
  const {paper} = useStores().settings;
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.frame, isHighlighted && styles.highlightedFrame]}>
      <PageThumbnail
        thumbnail={page.thumbnail}
        paper={paper}
        width={layout.thumbnailWidth}
        height={layout.thumbnailHeight}
      />
    </View>
  );
});

/** A page in the overview. `dragHandlers` are the callbacks of its hold-and-drag gesture. */
export function PageCell({
  page,
  index,
  pageCount,
  layout,
  isHighlighted,
  isDragged,
  dragHandlers,
  onOpen,
  onMove,
}) {
  const styles = useStyles();
  const drag = usePanGesture({
    disableReanimated: true,
    enabled: pageCount > 1,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: dragHandlers.onActivate,
    onUpdate: dragHandlers.onUpdate,
    onDeactivate: dragHandlers.onDeactivate,
  });
  const lastIndex = pageCount - 1;
  const moveItems = [
    ['Move to start', 0],
    ['Move earlier', Math.max(0, index - 1)],
    ['Move later', Math.min(lastIndex, index + 1)],
    ['Move to end', lastIndex],
  ].map(([title, targetIndex]) => ({
    title,
    isDisabled: targetIndex === index,
    onPress: () => onMove(page.id, targetIndex),
  }));

  return (
    <View style={{width: layout.width, height: layout.height}}>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} style={isDragged && styles.dragged}>
          <Touchable
            aria-label={`Page ${index + 1}`}
            onPress={() => onOpen(page.id)}>
            <FramedThumbnail
              page={page}
              layout={layout}
              isHighlighted={isHighlighted}
            />
          </Touchable>
        </View>
      </GestureDetector>
      <View style={styles.footer}>
        <Text
          aria-hidden
          variant="label"
          tone={isHighlighted ? 'accent' : 'textSecondary'}>
          {index + 1}
        </Text>
        {pageCount > 1 && (
          <Menu label={`Move page ${index + 1}`} items={moveItems}>
            <IconButtonFace icon={Ellipsis} />
          </Menu>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colours => ({
  frame: {
    marginTop: CELL_PADDING,
    marginHorizontal: CELL_PADDING,
    borderWidth: FRAME_WIDTH,
    borderColor: colours.border,
    borderRadius: SPACING.sm,
    overflow: 'hidden',
  },
  highlightedFrame: {borderColor: colours.accent},
  dragged: {opacity: 0.3},
  footer: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
  },
}));
