import {memo, useCallback, useImperativeHandle, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import {
  getBaseline,
  getLineSpacing,
  getPageHeight,
  getPageNumberOffset,
} from '../../ink/page_layout';
import {SHADOWS} from '../../theme/tokens';
import {isShallowEqual} from './is_shallow_equal';
import {PageInkLayers} from './page_ink_layers';
import {PageNumber} from './page_number';
import {Ruling} from './ruling';
import {TypedTextLayer} from './typed_text_layer';
import {revealRows, stepScroll, toggleZoom, useCamera} from './use_camera';
import {useInkInput} from './use_ink_input';
import {useNavigationGestures} from './use_navigation_gestures';
import {createViewport, getLastUncoveredRow} from './viewport';

const RECORD_PROPS = ['page', 'paper', 'tool', 'handlers'];
const PAGE_GAP = 12;

// A render sends every gesture's configuration to the native side again.
function arePropsEqual(previous, next) {
  // The input is uncontrolled, so a keystroke changes nothing else on the page.
  const isTyping = next.isOpen && next.mode === 'type';
  const page = isTyping
    ? {...next.page, typedText: previous.page.typedText}
    : next.page;
  return Object.entries({...next, page}).every(([name, value]) =>
    RECORD_PROPS.includes(name)
      ? isShallowEqual(previous[name], value)
      : previous[name] === value,
  );
}

/**
 * One page of PageCanvas's strip, filling the view, with its own scroll and
 * zoom. Only the open page takes input.
 */
export const PageView = memo(function PageView({
  ref,
  page,
  isOpen,
  mode,
  paper,
  tool,
  isFingerDrawing,
  viewSize,
  insets,
  pager,
  stylus,
  handlers,
}) {
  const {width, ink} = page;
  const lineSpacing = getLineSpacing(page, paper);
  const [textLineCount, setTextLineCount] = useState(0);
  const height = getPageHeight(
    {width, height: page.height, lineSpacing},
    {textLineCount, lowestStrokeTop: ink?.lowestStrokeTop},
  );
  const pageLayout = useMemo(
    () => ({width, height, lineSpacing}),
    [width, height, lineSpacing],
  );
  const viewport = useMemo(
    () =>
      createViewport({viewSize, insets, pageWidth: width, pageHeight: height}),
    [viewSize, insets, width, height],
  );
  const {camera, pageStyle, region} = useCamera(viewport);
  const isInkMode = mode === 'ink';

  const {input, handleStylusSamples, fingerGesture} = useInkInput({
    ...handlers,
    page: {...pageLayout, id: page.id, ink},
    camera,
    viewport,
    tool,
    isEnabled: isOpen && isInkMode && Boolean(ink),
    isFingerDrawing,
  });
  const navigationGestures = useNavigationGestures({
    camera,
    viewport,
    pager,
    stylus,
    isEnabled: isOpen,
    isInkMode,
    isFingerDrawing: isInkMode && isFingerDrawing,
    onFingerDrag: handlers.onFingerDrag,
  });
  const gesture = useSimultaneousGestures(fingerGesture, ...navigationGestures);

  useImperativeHandle(ref, () => ({
    handleStylusSamples,
    getStrokeInProgress: () => input.getStrokeInProgress(),
    stepScroll: () => scheduleOnUI(stepScroll, camera, viewport),
    toggleZoom: () =>
      scheduleOnUI(toggleZoom, camera, viewport, {x: 0, y: viewport.topInset}),
  }));

  const revealLine = useCallback(
    lineNumber =>
      scheduleOnUI(
        revealRows,
        camera,
        viewport,
        getBaseline(pageLayout, lineNumber - 1.5),
        getBaseline(pageLayout, lineNumber + 1.5),
      ),
    [camera, viewport, pageLayout],
  );

  const {position} = pager;
  const {number} = page;
  const stride = viewSize.width + PAGE_GAP;
  const slotStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (number - position.get()) * stride}],
  }));

  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.slot, slotStyle]}>
      <GestureDetector gesture={gesture} enableContextMenu>
        <View collapsable={false} style={styles.touchArea}>
          <Animated.View
            testID={isOpen ? 'editor-page' : 'neighbour-page'}
            style={[
              styles.page,
              viewport.gutter > 0 && styles.roundedPage,
              {width, height, backgroundColor: paper.pageColour},
              pageStyle,
            ]}>
            <Ruling
              pageLayout={pageLayout}
              paper={paper}
              top={region.top}
              bottom={region.bottom}
            />
            {ink && (
              <PageInkLayers
                ink={ink}
                input={input}
                pageLayout={pageLayout}
                region={region}
                pageColour={paper.pageColour}
                isOpen={isOpen}
                isDimmed={!isInkMode}
              />
            )}
            <PageNumber
              number={number}
              offset={getPageNumberOffset(
                pageLayout,
                getLastUncoveredRow(viewport),
              )}
              pageColour={paper.pageColour}
              testID={isOpen ? 'page-number' : undefined}
            />
            <TypedTextLayer
              typedText={page.typedText}
              textRevision={page.textRevision}
              pageLayout={pageLayout}
              paper={paper}
              isOpen={isOpen}
              isInkMode={isInkMode}
              onChangeText={text => handlers.onTextChange(text, page.id)}
              onLineCount={setTextLineCount}
              onCaretMove={revealLine}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
},
arePropsEqual);

const styles = StyleSheet.create({
  slot: {position: 'absolute', inset: 0, overflow: 'hidden'},
  touchArea: {flex: 1},
  page: {
    position: 'absolute',
    left: 0,
    top: 0,
    overflow: 'hidden',
    transformOrigin: 'left top',
    boxShadow: SHADOWS.raised,
  },
  roundedPage: {borderRadius: 4},
});
