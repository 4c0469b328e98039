import {addMonths} from 'date-fns/addMonths';

const MONTH_COUNT_BY_PERIOD = {month: 1, year: 12};

/**
 * Play reports no expiry date on the device. This estimates it as the first
 * renewal after `now`, counted in whole periods from the purchase. The estimate
 * only bounds offline access: whenever Play answers, its answer decides.
 *
 * @param {{purchaseTime: number, period: 'month' | 'year', now: number}} purchase
 * @returns {number} Milliseconds since the epoch.
 */
export function estimateExpiry({purchaseTime, period, now}) {
  let monthCount = 0;
  let expiresAt;
  do {
    monthCount += MONTH_COUNT_BY_PERIOD[period];
    expiresAt = addMonths(purchaseTime, monthCount).getTime();
  } while (expiresAt <= now);
  return expiresAt;
}
