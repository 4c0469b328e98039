import {DAY_MS} from './dates';

/** How long trashed entries and earlier versions are kept. */
export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;

/** Returns the days, rounded up, until something removed at `removedAt` is purged. */
export function getDaysLeft(removedAt, currentTime) {
  const daysLeft = Math.ceil((removedAt + RETENTION_MS - currentTime) / DAY_MS);
  return Math.min(RETENTION_DAYS, Math.max(0, daysLeft));
}
