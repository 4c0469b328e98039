import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import {PageCanvas} from '../../../src/components/paper/page_canvas';
import {PageInk} from '../../../src/ink/page_ink';
import * as shapes from '../../../src/ink/shapes';
import {getStrokePoints} from '../../../src/ink/stroke';
import {ServicesContext} from '../../../src/utils/services_context';
import {createLinePoints, createRowStroke, CREAM, PEN} from '../../ink/support';

const SERVICES = {views: {StylusView: 'StylusView'}};
const PAPER = {
  pageColour: CREAM,
  rulingColour: '#DDD2B8',
  inkColour: PEN.colour,
  rulingStyle: 'lined',
  lineSpacing: 32,
};
const SAMPLES = createLinePoints({x: 30, y: 20}, {x: 30, y: 60});

function resizeCanvas(layout) {
  fireEvent(screen.getByTestId('page-canvas'), 'layout', {
    nativeEvent: {layout},
  });
}

/** Renders a 390 pt page at half size. `update(props, pageFields)` renders again. */
function renderCanvas(pageFields) {
  const page = {
    id: 'first',
    number: 1,
    width: 390,
    height: 700,
    lineSpacing: null,
    typedText: '',
    ink: new PageInk(),
    ...pageFields,
  };
  const props = {
    paper: PAPER,
    mode: 'ink',
    tool: PEN,
    onStroke: jest.fn(),
    onErase: jest.fn(),
    onSqueeze: jest.fn(),
  };
  const createElement = (changedProps, changedPageFields) => (
    <GestureHandlerRootView>
      <ServicesContext value={SERVICES}>
        <PageCanvas
          {...props}
          {...changedProps}
          page={{...page, ...changedPageFields}}
        />
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(createElement());
  resizeCanvas({width: 195, height: 400});
  return {
    ...props,
    page,
    update: (...changes) => screen.rerender(createElement(...changes)),
  };
}

function fireStylusEvent(name, event) {
  fireEvent(screen.UNSAFE_getByType('StylusView'), name, event);
}

function sendSamples(phase, samples = [], isEraser = false) {
  fireStylusEvent('samples', {phase, samples, predictedSamples: [], isEraser});
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('reports a stroke in page points, with the page id', () => {
  const {onStroke} = renderCanvas();
  sendSamples('begin', SAMPLES);
  sendSamples('end');
  const [[stroke, pageId]] = onStroke.mock.calls;
  expect(pageId).toBe('first');
  expect(getStrokePoints(stroke).at(-1)).toMatchObject({x: 60, y: 120});
});

test('does not redraw committed ink while the stylus moves', () => {
  renderCanvas({ink: new PageInk([createRowStroke(50)])});
  const getInkShapes = jest.spyOn(shapes, 'getInkShapes');
  sendSamples('begin', SAMPLES.slice(0, 1));
  sendSamples('move', SAMPLES.slice(1));
  expect(getInkShapes).not.toHaveBeenCalled();
  sendSamples('end');
  expect(getInkShapes).toHaveBeenCalledTimes(1);
});

test('a finished stroke is drawn apart from the stored ink of its tile', () => {
  renderCanvas({ink: new PageInk([createRowStroke(50)])});
  const storedSvg = screen.UNSAFE_getByType(Svg);
  const storedProps = storedSvg.props;
  sendSamples('begin', SAMPLES);
  sendSamples('end');
  expect(screen.UNSAFE_getAllByType(Svg)).toHaveLength(2);
  expect(storedSvg.props).toBe(storedProps);
});

test('the eraser end of the stylus erases while the pen is selected', () => {
  const stroke = createRowStroke(50);
  const {onErase} = renderCanvas({ink: new PageInk([stroke])});
  sendSamples('begin', SAMPLES, true);
  sendSamples('end');
  expect(onErase.mock.calls).toEqual([[[stroke], 'first']]);
});

test.each([
  ['the mode changes', ({update}) => update({mode: 'type'})],
  [
    'another page opens',
    ({update}) => update({}, {id: 'second', ink: new PageInk()}),
  ],
  ['it unmounts', () => screen.unmount()],
])('keeps the stroke in progress when %s', (_, interrupt) => {
  const canvas = renderCanvas();
  sendSamples('begin', SAMPLES);
  interrupt(canvas);
  expect(canvas.onStroke.mock.calls).toEqual([
    [...canvas.page.ink.getStrokes(), 'first'],
  ]);
});

test('a rotation ends the stroke in progress without a stray line', () => {
  const {page} = renderCanvas();
  sendSamples('begin', SAMPLES);
  resizeCanvas({width: 400, height: 195});
  sendSamples('end', [{x: 340, y: 30, pressure: 0.5, t: 900}]);
  const [stroke] = page.ink.getStrokes();
  expect(getStrokePoints(stroke).at(-1)).toMatchObject({x: 60, y: 120});
});

test('a page with unreadable ink takes no stroke', () => {
  const {onStroke} = renderCanvas({ink: null});
  sendSamples('begin', SAMPLES);
  sendSamples('end');
  expect(onStroke).not.toHaveBeenCalled();
});

test('a squeeze without a position uses the last sample', () => {
  const {onSqueeze} = renderCanvas();
  sendSamples('begin', SAMPLES);
  sendSamples('end');
  fireStylusEvent('squeeze', {x: null, y: null, action: 'showPalette'});
  expect(onSqueeze).toHaveBeenCalledWith({x: 30, y: 60, action: 'showPalette'});
});

test('mounts no text input in Ink mode', () => {
  renderCanvas({typedText: 'river'});
  expect(screen.queryByLabelText('Page text')).toBeNull();
  expect(screen.getByText('river')).toBeTruthy();
});

test('writes nothing to the input when the saved text changes', () => {
  const {update} = renderCanvas({typedText: 'fog'});
  update({mode: 'type'});
  update({mode: 'type'}, {typedText: 'fog on'});
  const {value, defaultValue} = screen.getByLabelText('Page text').props;
  expect({value, defaultValue}).toEqual({
    value: undefined,
    defaultValue: 'fog',
  });
});

test('a new textRevision replaces the text of the input', () => {
  const {update} = renderCanvas({typedText: 'fog'});
  update({mode: 'type'});
  update({mode: 'type'}, {typedText: 'heron', textRevision: 1});
  expect(screen.getByLabelText('Page text').props.defaultValue).toBe('heron');
});
