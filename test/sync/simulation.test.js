import {runSchedule} from './simulation/run_schedule';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);

const seeds = Array.from(
  {length: SCHEDULE_COUNT},
  (unused, index) => FIRST_SEED + index,
);

test.each(seeds)(
  'three devices converge and lose no write in schedule %i',
  async seed => {
    expect(await runSchedule(seed)).toEqual([]);
  },
);
