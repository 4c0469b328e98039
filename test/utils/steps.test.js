import {mapInSteps, runSteps, runStepsInTasks} from '../../src/utils/steps';

let time;
let convertedCount;

/** Doubles 1 to 10, taking 4 ms for each. */
function createSlowSteps() {
  const numbers = Array.from({length: 10}, (_, index) => index + 1);
  return mapInSteps(numbers, number => {
    time += 4;
    convertedCount += 1;
    return number * 2;
  });
}

beforeEach(() => {
  time = 0;
  convertedCount = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time);
});

afterEach(() => jest.restoreAllMocks());

test('both runners return the result of the steps', async () => {
  const expected = [2, 4, 6, 8, 10, 12, 14, 16, 18, 20];
  expect(runSteps(createSlowSteps())).toEqual(expected);
  expect(await runStepsInTasks(createSlowSteps(), () => true)).toEqual(
    expected,
  );
});

test('a task ends after the step that passes its duration', async () => {
  const countsBeforeTasks = [];
  await runStepsInTasks(createSlowSteps(), () => {
    countsBeforeTasks.push(convertedCount);
    return true;
  });
  expect(countsBeforeTasks).toEqual([0, 2, 4, 6, 8, 10]);
});

test('no step runs once canContinue is false', async () => {
  await expect(
    runStepsInTasks(createSlowSteps(), () => convertedCount === 0),
  ).rejects.toMatchObject({code: 'cancelled'});
  expect(convertedCount).toBe(2);
});
