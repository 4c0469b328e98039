import {writeText} from '../../dev/handwriting/handwriting';
import {getCentreline} from '../../src/ink/centreline';

const OPTIONS = {
  text: 'Café by the river. '.repeat(80),
  width: 390,
  height: 700,
};

test('the same seed writes the same strokes', () => {
  const options = {text: 'river', seed: 5};
  expect(writeText(options)).toEqual(writeText(options));
});

test('long text wraps and stops within the page', () => {
  const {strokes, nextLine} = writeText(OPTIONS);
  const outliers = strokes
    .map(stroke => getCentreline(stroke).bounds)
    .filter(({left, right, bottom}) => left < 0 || right > 390 || bottom > 700);
  expect(nextLine).toBe(20);
  expect(outliers).toEqual([]);
});
