import {InkInput} from '../../src/ink/ink_input';
import {PageInk} from '../../src/ink/page_ink';
import {getStrokePoints} from '../../src/ink/stroke';
import {createLinePoints, createRowStroke, PEN} from './support';

const ERASER = {tool: 'eraser', width: 8};
const COLUMN = createLinePoints({x: 60, y: 0}, {x: 60, y: 70});

function beginContact({tool = PEN, strokes = [], points = COLUMN} = {}) {
  const input = new InkInput();
  const contact = {
    ink: new PageInk(strokes),
    tool,
    pageBounds: {left: 0, top: 0, right: 390, bottom: 700},
    onStroke: jest.fn(),
    onErase: jest.fn(),
  };
  input.begin(contact);
  points.forEach(point => input.addPoints([point]));
  return {...contact, input, contact};
}

test('adds the finished stroke to the ink and reports it', () => {
  const {input, ink, onStroke} = beginContact();
  input.end();
  expect(ink.strokeCount).toBe(1);
  expect(onStroke.mock.calls).toEqual([ink.getStrokes()]);
  expect(input.getPreview()).toBeNull();
});

test('a snapshot holds the stroke so far and does not change', () => {
  const {input} = beginContact();
  const snapshot = input.getStrokeInProgress();
  input.addPoints([{x: 90, y: 90, pressure: 0.5, t: 100}]);
  expect(getStrokePoints(snapshot)).toHaveLength(COLUMN.length);
});

test('skips a non-finite sample and keeps the rest', () => {
  const {input} = beginContact({points: [{...COLUMN[0], x: NaN}, ...COLUMN]});
  expect(getStrokePoints(input.getStrokeInProgress())).toHaveLength(
    COLUMN.length,
  );
});

test('keeps a stroke whose end event never came', () => {
  const {input, ink, contact} = beginContact();
  input.begin(contact);
  expect(ink.strokeCount).toBe(1);
});

test('drops a stroke that never touches the page', () => {
  const {input, ink} = beginContact({
    points: COLUMN.map(point => ({...point, x: -20})),
  });
  input.end();
  expect(ink.strokeCount).toBe(0);
});

test('the bounds of the tail change only when the tail leaves them', () => {
  const input = new InkInput();
  const pageBounds = {left: 0, top: 0, right: 390, bottom: 700};
  input.begin({ink: new PageInk(), tool: PEN, pageBounds});
  const [first, near, far] = [100, 105, 300].map(x => {
    input.addPoints([{x, y: 100, pressure: 0.5, t: x}]);
    return input.getPreview().tailBounds;
  });
  expect(near).toBe(first);
  expect(far.right).toBeGreaterThan(300);
});

test('drops a stroke that the system cancels at once', () => {
  const {input, ink} = beginContact();
  input.cancel();
  expect(ink.strokeCount).toBe(0);
});

test('keeps a long stroke that the system interrupts', () => {
  const {input, ink} = beginContact({
    points: COLUMN.map(point => ({...point, t: point.t * 20})),
  });
  input.cancel();
  expect(ink.strokeCount).toBe(1);
});

test('drops a cancelled contact that rested in one spot', () => {
  const {input, ink} = beginContact({
    points: COLUMN.map(point => ({...point, y: 50, t: point.t * 20})),
  });
  input.cancel();
  expect(ink.strokeCount).toBe(0);
});

test('reports one eraser gesture once, with every stroke that it crossed', () => {
  const strokes = [20, 50, 200].map(y => createRowStroke(y));
  const {input, ink, onErase} = beginContact({tool: ERASER, strokes});
  input.end();
  expect(onErase.mock.calls).toEqual([[strokes.slice(0, 2)]]);
  expect(ink.getStrokes()).toEqual([strokes[2]]);
});

test('does not report an eraser gesture that hit nothing', () => {
  const {input, onErase} = beginContact({tool: ERASER});
  input.end();
  expect(onErase).not.toHaveBeenCalled();
});

test('a discarded eraser gesture puts the strokes back', () => {
  const strokes = [20, 50].map(y => createRowStroke(y));
  const {input, ink} = beginContact({tool: ERASER, strokes});
  input.discard();
  expect(ink.getStrokes()).toEqual(strokes);
});
