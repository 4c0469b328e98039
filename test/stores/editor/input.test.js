import {advanceTime, setUpEditor} from './support';

const context = setUpEditor();
let input;
let toolbox;

beforeEach(() => {
  ({input, toolbox} = context.root.editor);
});

function makeStylusStroke() {
  input.setStylusDown(true);
  input.setStylusDown(false);
}

describe('the toolbox', () => {
  test('remembers the colour of each tool', () => {
    toolbox.selectColour('#7A3B22');
    toolbox.selectTool('pencil');
    toolbox.selectColour('#2F5D46');
    toolbox.selectTool('pen');
    expect(toolbox.style.colour).toBe('#7A3B22');
  });

  test('leaves the eraser when a colour is chosen', () => {
    toolbox.selectTool('pencil');
    toolbox.selectTool('eraser');
    toolbox.selectColour('#2F5D46');
    expect(toolbox.style).toMatchObject({tool: 'pencil', colour: '#2F5D46'});
  });

  test.each([
    ['switchEraser', ['eraser', 'highlighter']],
    ['switchPrevious', ['pen', 'highlighter']],
    ['ignore', ['highlighter', 'highlighter']],
  ])('follows the system preference %s', (action, expectedTools) => {
    toolbox.selectTool('highlighter');
    const tools = expectedTools.map(() => {
      toolbox.applyStylusAction(action);
      return toolbox.tool;
    });
    expect(tools).toEqual(expectedTools);
  });
});

describe('the finger hint', () => {
  test('appears at the first finger drag', () => {
    expect(input.isFingerHintVisible).toBe(false);
    input.reportFingerDrag();
    expect(input.isFingerHintVisible).toBe(true);
  });

  test.each([
    ['a stylus has been seen', makeStylusStroke],
    ['it has been dismissed', () => input.setFingerDrawing(false)],
    ['it has been accepted', () => input.setFingerDrawing(true)],
  ])('does not return once %s', (_, endHint) => {
    endHint();
    input.reset();
    input.reportFingerDrag();
    expect(input.isFingerHintVisible).toBe(false);
  });
});

describe('a press on a control', () => {
  test('is a palm while the stylus is down', () => {
    input.setStylusDown(true);
    expect(input.isPalmPress()).toBe(true);
  });

  test('is a palm if its touch outlasted a stroke', async () => {
    input.beginControlTouch();
    makeStylusStroke();
    await advanceTime(5000);
    input.endControlTouch();
    expect(input.isPalmPress()).toBe(true);
  });

  test('is deliberate if its touch began after the stroke', () => {
    makeStylusStroke();
    input.beginControlTouch();
    input.endControlTouch();
    expect(input.isPalmPress()).toBe(false);
  });

  test('is deliberate without a touch, as from a screen reader', async () => {
    input.beginControlTouch();
    makeStylusStroke();
    input.endControlTouch();
    await advanceTime(1000);
    expect(input.isPalmPress()).toBe(false);
  });
});
