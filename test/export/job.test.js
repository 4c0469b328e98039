import {createJob} from '../../src/export/job';

afterEach(() => jest.restoreAllMocks());

test('reports progress and lets timers run once a time slice has passed', async () => {
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
  const events = [];
  const job = createJob(progress => events.push(progress));
  setTimeout(() => events.push('timer'), 0);

  await job.checkpoint(0.25);
  getTime.mockReturnValue(50);
  await job.checkpoint(0.5);

  expect(events).toEqual([0.5, 'timer']);
});
