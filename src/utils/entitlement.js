import {z} from 'zod';
import {DAY_MS} from './dates';

/** How long past its expiry a subscription counts while the store is unreachable. */
export const GRACE_PERIOD_MS = 3 * DAY_MS;

export const NO_ENTITLEMENT = {
  active: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: 0,
};

/** A damaged cache parses to NO_ENTITLEMENT. */
export const cachedEntitlementSchema = z
  .object({
    active: z.boolean(),
    productId: z.string().nullable(),
    expiresAt: z.number().nullable(),
    lastCheckedAt: z.number(),
  })
  .catch(NO_ENTITLEMENT);

/** The last time at which a cached entitlement counts. */
export function getGraceEnd({expiresAt, lastCheckedAt}) {
  return (expiresAt ?? lastCheckedAt) + GRACE_PERIOD_MS;
}

/** Returns whether `entitlement` grants access at `time` without the store's answer. */
export function isCachedEntitlementValid(entitlement, time) {
  return entitlement.active && time <= getGraceEnd(entitlement);
}

/** Returns the time until `entitlement` expires or its grace period ends, at most a day. */
export function getNextCheckDelay(entitlement, time) {
  const delays = [entitlement.expiresAt, getGraceEnd(entitlement)]
    .filter(boundary => boundary !== null && boundary >= time)
    .map(boundary => boundary + 1 - time);
  return Math.min(DAY_MS, ...delays);
}
