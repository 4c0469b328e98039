import {useLayoutEffect, useRef, useState} from 'react';
import {PointerType, usePanGesture} from 'react-native-gesture-handler';

import {getPageBounds} from '../../ink/bounds';
import {InkInput} from '../../ink/ink_input';
import {LIVE_TILE_SIZE} from '../../ink/live_stroke';
import {DEFAULT_WIDTHS} from '../../ink/tools';
import {revertPalmSlide} from './use_camera';
import {getVisibleBounds} from './viewport';

const FINGER_PRESSURE = 0.5;
const STYLUS_EVENT_DELAY_MS = 100;
const STYLUS_ERASER = {tool: 'eraser', width: DEFAULT_WIDTHS.eraser};

/**
 * Feeds stylus samples and finger touches, in view points, to one page's ink.
 * Returns the InkInput, the stylus's event handler and the finger's gesture.
 */
export function useInkInput({
  page,
  camera,
  viewport,
  tool,
  isEnabled,
  isFingerDrawing,
  onStroke,
  onErase,
  onStrokeProgress,
}) {
  const [input] = useState(() => new InkInput());
  // `{source: 'stylus' | 'finger', position}`, where position is the camera's.
  const contactRef = useRef(null);

  // Keeps the stroke in progress when the page closes or changes mode under it.
  // A rotation moves the page, so later samples would join it with a stray line.
  useLayoutEffect(
    () => () => input.end(),
    [input, isEnabled, page.ink, viewport.width],
  );

  function beginContact(source, contactTool) {
    const position = revertPalmSlide(camera);
    const zoom = position.scale / viewport.fitScale;
    contactRef.current = {source, position};
    input.begin({
      ink: page.ink,
      // The eraser keeps its size on screen, so zooming in makes it finer.
      tool:
        contactTool.tool === 'eraser'
          ? {...contactTool, width: contactTool.width / zoom}
          : contactTool,
      pageBounds: getPageBounds(page),
      visibleBounds: getVisibleBounds(viewport, position),
      tileSize: LIVE_TILE_SIZE / Math.max(1, position.scale),
      onStroke: stroke => onStroke(stroke, page.id),
      onErase: strokes => onErase(strokes, page.id),
    });
  }

  function addSamples(samples, predictedSamples = []) {
    const {x, y, scale} = contactRef.current.position;
    const convertSample = sample => ({
      x: (sample.x - x) / scale,
      y: (sample.y - y) / scale,
      pressure: sample.pressure,
      t: sample.t,
    });
    input.addPoints(
      samples.map(convertSample),
      predictedSamples.map(convertSample),
    );
    onStrokeProgress();
  }

  function isSource(source) {
    return contactRef.current?.source === source;
  }

  function finishContact(method) {
    contactRef.current = null;
    input[method]();
  }

  function handleStylusSamples({phase, samples, predictedSamples, isEraser}) {
    if (phase === 'begin' && isEnabled) {
      if (isSource('finger')) {
        // The touch that came before the stylus was a palm.
        finishContact('discard');
      }
      beginContact(
        'stylus',
        isEraser && tool.tool !== 'eraser' ? STYLUS_ERASER : tool,
      );
    }
    if (isSource('stylus')) {
      addSamples(samples, predictedSamples);
      if (phase === 'end' || phase === 'cancel') {
        finishContact(phase);
      }
    }
  }

  function addTouch({changedTouches: [{x, y}]}) {
    addSamples([{x, y, pressure: FINGER_PRESSURE, t: performance.now()}]);
  }

  // Touch events, unlike a pan's updates, include a tap and the first movement.
  const fingerGesture = usePanGesture({
    enabled: isEnabled && isFingerDrawing,
    disableReanimated: true,
    cancelsTouchesInView: false,
    minDistance: 0,
    onTouchesDown: event => {
      if (event.numberOfTouches > 1 && isSource('finger')) {
        finishContact('cancel');
      } else if (
        event.numberOfTouches === 1 &&
        event.pointerType !== PointerType.STYLUS &&
        !isSource('stylus')
      ) {
        beginContact('finger', tool);
        addTouch(event);
      }
    },
    onTouchesMove: event => {
      if (isSource('finger')) {
        addTouch(event);
      }
    },
    onTouchesUp: event => {
      if (isSource('finger')) {
        addTouch(event);
        finishContact('end');
      }
    },
    onTouchesCancel: () => {
      const contact = contactRef.current;
      // A stylus cancels a palm's touch just before its own first sample.
      setTimeout(() => {
        if (isSource('finger') && contactRef.current === contact) {
          finishContact('cancel');
        }
      }, STYLUS_EVENT_DELAY_MS);
    },
  });

  return {input, handleStylusSamples, fingerGesture};
}
