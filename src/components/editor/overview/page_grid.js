import {FlashList} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {SPACING} from '../../../theme/tokens';
import {FramedThumbnail, getCellLayout, PageCell} from './page_cell';

const TARGET_CELL_WIDTH = 128;
const MAX_HEIGHT_FRACTION = 0.65;
// Reordering must move the cells, not the scroll position.
const FIXED_CONTENT_POSITION = {disabled: true};

/** Returns the index of the cell under a cell dragged from `index` by `translation`. */
function getDropIndex(index, translation, {layout, columnCount, pageCount}) {
  const column = Math.round(
    (index % columnCount) + translation.x / layout.width,
  );
  const row = Math.round(
    Math.floor(index / columnCount) + translation.y / layout.height,
  );
  const dropIndex =
    Math.max(0, row) * columnCount +
    Math.max(0, Math.min(columnCount - 1, column));
  return Math.min(pageCount - 1, dropIndex);
}

function DraggedPage({page, layout, origin, translation}) {
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: origin.x + translation.get().x},
      {translateY: origin.y + translation.get().y},
      {scale: 1.06},
    ],
  }));
  return (
    <Animated.View
      testID="dragged-page"
      style={[styles.draggedPage, dragStyle]}>
      <FramedThumbnail page={page} layout={layout} />
    </Animated.View>
  );
}

function MeasuredGrid({pages, openPageId, aspectRatio, width, onOpen, onMove}) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const listRef = useRef(null);
  const translation = useSharedValue({x: 0, y: 0});
  const [drag, setDrag] = useState(null);
  const columnCount = Math.max(2, Math.round(width / TARGET_CELL_WIDTH));
  const layout = getCellLayout(Math.floor(width / columnCount), aspectRatio);
  const pageCount = pages.length;
  const grid = {layout, columnCount, pageCount};
  const contentHeight = Math.ceil(pageCount / columnCount) * layout.height;
  const openIndex = pages.findIndex(page => page.id === openPageId);
  const [initialScrollIndex] = useState(
    contentHeight > maxHeight && openIndex >= columnCount
      ? openIndex
      : undefined,
  );

  function createDragHandlers(page, index) {
    const getTranslation = event => ({
      x: event.translationX,
      y: event.translationY,
    });
    return {
      onActivate() {
        const scrollOffset = listRef.current.getAbsoluteLastScrollOffset();
        const origin = {
          x: (index % columnCount) * layout.width,
          y: Math.floor(index / columnCount) * layout.height - scrollOffset,
        };
        translation.set({x: 0, y: 0});
        setDrag({page, origin, dropIndex: index});
      },
      onUpdate(event) {
        const dropIndex = getDropIndex(index, getTranslation(event), grid);
        translation.set(getTranslation(event));
        setDrag(current =>
          current?.dropIndex === dropIndex ? current : {...current, dropIndex},
        );
      },
      onDeactivate(event) {
        const dropIndex = getDropIndex(index, getTranslation(event), grid);
        setDrag(null);
        if (!event.canceled && dropIndex !== index) {
          onMove(page.id, dropIndex);
        }
      },
    };
  }

  return (
    <View style={{height: Math.min(contentHeight, maxHeight)}}>
      <FlashList
        ref={listRef}
        data={pages}
        numColumns={columnCount}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
        keyExtractor={page => page.id}
        renderItem={({item: page, index}) => (
          <PageCell
            page={page}
            index={index}
            pageCount={pageCount}
            layout={layout}
            isHighlighted={index === (drag?.dropIndex ?? openIndex)}
            isDragged={page.id === drag?.page.id}
            dragHandlers={createDragHandlers(page, index)}
            onOpen={onOpen}
            onMove={onMove}
          />
        )}
      />
      {drag && (
        <DraggedPage {...drag} layout={layout} translation={translation} />
      )}
    </View>
  );
}

/** `pages` are `{id, thumbnail}` in order. Calls `onOpen(pageId)` and `onMove(pageId, index)`. */
export function PageGrid(props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.grid}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <MeasuredGrid {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {marginHorizontal: SPACING.md, marginBottom: SPACING.sm},
  draggedPage: {position: 'absolute', left: 0, top: 0, pointerEvents: 'none'},
});
