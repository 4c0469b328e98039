import {fireEvent, render, screen} from '@testing-library/react-native';
import {StylusView} from '../../src/platform/stylus_view';

function emitNativeEvent(name, nativeEvent) {
  fireEvent(screen.getByTestId('stylus'), name, {nativeEvent});
}

test('unpacks samples and predicted samples', () => {
  const onSamples = jest.fn();
  render(<StylusView testID="stylus" onSamples={onSamples} />);

  emitNativeEvent('stylusSamples', {
    phase: 'move',
    samples: [1, 2, 0.25, 100, 3, 4, 0.5, 104],
    predictedSamples: [5, 6, 0.75, 108],
  });

  expect(onSamples).toHaveBeenCalledWith({
    phase: 'move',
    samples: [
      {x: 1, y: 2, pressure: 0.25, t: 100},
      {x: 3, y: 4, pressure: 0.5, t: 104},
    ],
    predictedSamples: [{x: 5, y: 6, pressure: 0.75, t: 108}],
    isEraser: false,
  });
});

test("reports Android's eraser end, which has no predictions", () => {
  const onSamples = jest.fn();
  render(<StylusView testID="stylus" onSamples={onSamples} />);

  emitNativeEvent('stylusSamples', {phase: 'end', samples: [], isEraser: true});

  expect(onSamples).toHaveBeenCalledWith({
    phase: 'end',
    samples: [],
    predictedSamples: [],
    isEraser: true,
  });
});

test('reports a squeeze at the position of the stylus', () => {
  const onSqueeze = jest.fn();
  render(<StylusView testID="stylus" onSqueeze={onSqueeze} />);

  emitNativeEvent('stylusSqueeze', {x: 0, y: 40, action: 'showPalette'});

  expect(onSqueeze).toHaveBeenCalledWith({x: 0, y: 40, action: 'showPalette'});
});

test('reports a null position for a double tap without hover', () => {
  const onDoubleTap = jest.fn();
  render(<StylusView testID="stylus" onDoubleTap={onDoubleTap} />);

  emitNativeEvent('stylusDoubleTap', {action: 'switchEraser'});

  expect(onDoubleTap).toHaveBeenCalledWith({
    x: null,
    y: null,
    action: 'switchEraser',
  });
});

test('stops the native capture when it is not enabled', () => {
  render(<StylusView testID="stylus" enabled={false} />);

  expect(screen.getByTestId('stylus')).toHaveProp('captureEnabled', false);
});
