import {
  useDeferredValue,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';

import {useTheme} from '../../theme/theme';
import {useServices} from '../../utils/services_context';
import {PageView} from './page_view';
import {usePager} from './use_pager';
import {useStableCallback} from './use_stable_callback';
import {useViewSize} from './use_view_size';
import {getGutter} from './viewport';

/**
 * @typedef {object} CanvasPage
 * @property {string} id
 * @property {number} number From 1. Neighbours have the adjacent numbers.
 * @property {number} width
 * @property {number} height Without any extension by typed text.
 * @property {?number} lineSpacing null follows `paper.lineSpacing`.
 * @property {string} typedText Read when the input mounts, and in Ink mode.
 * @property {number} [textRevision] Change it when anything but typing, such as
 *   undo, has replaced `typedText`: the input then mounts again.
 * @property {'ink' | 'type'} [mode] Which layer a neighbour dims.
 * @property {?PageInk} ink null when the page's ink is unreadable; it then takes
 *   no strokes. The canvas redraws by itself after any change to it.
 */

/**
 * The writing surface. It fills its parent. It adds strokes to `page.ink` and
 * erases them from it, and then reports the change for saving and undo.
 *
 * @param {object} props
 * @param {CanvasPage} props.page
 * @param {?CanvasPage} props.previousPage
 * @param {?CanvasPage} props.nextPage
 * @param {object} props.paper
 * @param {'ink' | 'type'} props.mode
 * @param {{tool: string, colour: string, width: number}} props.tool
 * @param {boolean} props.drawWithFinger Ignored once a stylus has touched.
 * @param {{top: number, bottom: number}} props.insets The heights covered by the
 *   toolbar and the keyboard. The page rests below `top`; the caret stays
 *   between the two.
 * @param {(stroke, pageId) => void} props.onStroke
 * @param {(strokes, pageId) => void} props.onErase Once for each eraser gesture.
 * @param {() => void} props.onStrokeProgress On every batch of samples, so it
 *   must not render. For scheduling a save that uses getStrokeInProgress.
 * @param {(text, pageId) => void} props.onTextChange
 * @param {(direction: 1 | -1) => ?Promise} props.onTurnPage The page slides back
 *   unless `page` has changed by the time the result settles.
 * @param {() => void} props.onFingerDrag One finger began a drag in Ink mode.
 * @param {(isDown: boolean) => void} props.onStylusContact
 * @param {({x, y, action}) => void} props.onSqueeze x and y are in the canvas's
 *   points: the stylus, else its last sample, else the centre.
 * @param {({x, y, action}) => void} props.onDoubleTap Of the stylus; likewise.
 * @param {object} props.ref Receives `getStrokeInProgress()` (a stroke that is
 *   not yet in `page.ink`, or null), `stepScroll()` and `toggleZoom()`.
 */
export function PageCanvas({
  ref,
  page,
  previousPage,
  nextPage,
  paper,
  mode,
  tool,
  drawWithFinger,
  insets: {top = 0, bottom = 0} = {},
  onStroke,
  onErase,
  onStrokeProgress,
  onTextChange,
  onTurnPage,
  onFingerDrag,
  onStylusContact,
  onSqueeze,
  onDoubleTap,
}) {
  const {StylusView} = useServices().views;
  const {colours} = useTheme();
  const {viewSize, viewRef, handleLayout} = useViewSize();
  // The open page appears first, and its neighbours in a later render.
  const hasNeighbours = useDeferredValue(viewSize !== null);
  const [hasSeenStylus, setHasSeenStylus] = useState(false);
  const insets = useMemo(() => ({top, bottom}), [top, bottom]);
  const openPageRef = useRef(null);
  const lastSampleRef = useRef(null);

  const isDown = useSharedValue(false);
  const contactCount = useSharedValue(0);
  const stylus = useMemo(
    () => ({isDown, contactCount}),
    [isDown, contactCount],
  );

  const pager = usePager({
    page,
    hasPrevious: Boolean(previousPage),
    hasNext: Boolean(nextPage),
    width: viewSize?.width,
    onTurnPage: useStableCallback(onTurnPage),
  });
  const handlers = {
    onStroke: useStableCallback(onStroke),
    onErase: useStableCallback(onErase),
    onStrokeProgress: useStableCallback(onStrokeProgress),
    onTextChange: useStableCallback(onTextChange),
    onFingerDrag: useStableCallback(onFingerDrag),
  };

  useImperativeHandle(
    ref,
    () => ({
      getStrokeInProgress: () =>
        openPageRef.current?.getStrokeInProgress() ?? null,
      stepScroll: () => openPageRef.current?.stepScroll(),
      toggleZoom: () => openPageRef.current?.toggleZoom(),
    }),
    [],
  );

  function handleSamples(event) {
    const {phase, samples} = event;
    lastSampleRef.current =
      samples[samples.length - 1] ?? lastSampleRef.current;
    if (phase === 'begin') {
      isDown.set(true);
      contactCount.set(count => count + 1);
      pager.position.set(page.number);
      setHasSeenStylus(true);
      onStylusContact?.(true);
    }
    openPageRef.current?.handleStylusSamples(event);
    if (phase === 'end' || phase === 'cancel') {
      isDown.set(false);
      onStylusContact?.(false);
    }
  }

  function locateStylusEvent({x, y, action}) {
    return {
      x: x ?? lastSampleRef.current?.x ?? viewSize.width / 2,
      y: y ?? lastSampleRef.current?.y ?? viewSize.height / 2,
      action,
    };
  }

  const stripPages = hasNeighbours ? [previousPage, page, nextPage] : [page];
  // A page without gutters continues to the bottom of the screen.
  const backgroundColor =
    viewSize && getGutter(viewSize) === 0
      ? paper.pageColour
      : colours.surfaceInset;

  return (
    <View
      ref={viewRef}
      testID="page-canvas"
      style={[styles.canvas, {backgroundColor}]}
      onLayout={handleLayout}>
      <StylusView
        style={styles.canvas}
        enabled={mode === 'ink'}
        onSamples={handleSamples}
        onSqueeze={event => onSqueeze?.(locateStylusEvent(event))}
        onDoubleTap={event => onDoubleTap?.(locateStylusEvent(event))}>
        {viewSize &&
          stripPages.filter(Boolean).map(stripPage => {
            const isOpen = stripPage === page;
            return (
              <PageView
                key={stripPage.id}
                ref={isOpen ? openPageRef : null}
                page={stripPage}
                isOpen={isOpen}
                mode={isOpen ? mode : stripPage.mode ?? mode}
                paper={paper}
                tool={tool}
                isFingerDrawing={Boolean(drawWithFinger) && !hasSeenStylus}
                viewSize={viewSize}
                insets={insets}
                pager={pager}
                stylus={stylus}
                handlers={handlers}
              />
            );
          })}
      </StylusView>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
});
