import {memoiseByRun} from '../../src/ink/memoise';

const createObjects = count => Array.from({length: count}, (_, id) => ({id}));
const listIds = objects => objects.map(({id}) => id);

test('appending an object computes only the last run', () => {
  const compute = jest.fn(listIds);
  const mapRuns = memoiseByRun(compute);
  const objects = createObjects(200);
  mapRuns(objects.slice(0, 199));
  compute.mockClear();

  mapRuns(objects);

  expect(compute.mock.calls).toEqual([[objects.slice(192), undefined]]);
});

test('removing an object gives the results of the remaining ones', () => {
  const mapRuns = memoiseByRun(listIds);
  const objects = createObjects(200);
  mapRuns(objects);

  objects.splice(70, 1);

  expect(mapRuns(objects).flat()).toEqual(listIds(objects));
});

test('a changed parameter computes a run again', () => {
  const mapRuns = memoiseByRun((run, parameter) => parameter);
  const objects = createObjects(1);
  mapRuns(objects, 'first');

  expect(mapRuns(objects, 'second')).toEqual(['second']);
});
