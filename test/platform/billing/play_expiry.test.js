import {estimateExpiry} from '../../../src/platform/billing/play_expiry';

const getTime = date => new Date(`${date}T12:00`).getTime();

test.each([
  ['month', '2026-03-10', '2026-03-10', '2026-04-10'],
  ['month', '2026-03-10', '2026-04-10', '2026-05-10'],
  ['month', '2024-03-10', '2026-07-09', '2026-07-10'],
  ['month', '2026-01-31', '2026-02-01', '2026-02-28'],
  ['month', '2026-01-31', '2026-03-01', '2026-03-31'],
  ['month', '2026-03-10', '2026-01-01', '2026-04-10'],
  ['year', '2024-02-29', '2025-03-01', '2026-02-28'],
])(
  'a %s plan bought on %s and checked on %s expires on %s',
  (period, purchaseDate, checkDate, expectedDate) => {
    expect(
      estimateExpiry({
        period,
        purchaseTime: getTime(purchaseDate),
        now: getTime(checkDate),
      }),
    ).toBe(getTime(expectedDate));
  },
);
