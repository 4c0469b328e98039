import {loadPlatform} from './support/load_platform';

function loadRecognizer(os = 'android') {
  const nativeRecognizer = {prepare: jest.fn(), recogniseLines: jest.fn()};
  loadPlatform(os, {DayleafRecognizer: nativeRecognizer});
  return {nativeRecognizer, ...require('../../src/platform/recognizer')};
}

test.each([
  {os: 'android', expected: true},
  {os: 'ios', expected: false},
])('has requiresConsent $expected on $os', ({os, expected}) => {
  expect(loadRecognizer(os).recognizer.requiresConsent).toBe(expected);
});

test('packs each stroke as x, y and t', () => {
  const {nativeRecognizer, recognizer} = loadRecognizer();
  const stroke = [
    {x: 1, y: 2, t: 0},
    {x: 3, y: 4, t: 8},
  ];

  recognizer.recogniseLines([{width: 30, height: 20, strokes: [stroke]}]);

  expect(nativeRecognizer.recogniseLines).toHaveBeenCalledWith([
    {width: 30, height: 20, strokes: [[1, 2, 0, 3, 4, 8]]},
  ]);
});

test('gives a single dot a writing area', () => {
  const {nativeRecognizer, recognizer} = loadRecognizer();

  recognizer.recogniseLines([
    {width: 0, height: 0, strokes: [[{x: 0, y: 0, t: 0}]]},
  ]);

  expect(nativeRecognizer.recogniseLines).toHaveBeenCalledWith([
    expect.objectContaining({width: 1, height: 1}),
  ]);
});
