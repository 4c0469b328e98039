import uuid from 'react-native-uuid';
// react-native-uuid 2.0.4 computes v5 from a hexadecimal digest, against RFC 9562.
import {v5 as createNameBasedId} from 'uuid';
import {calendarDateSchema} from './validation';

// Part of the stored format: changing it would give a prompt a second response.
const RESPONSE_NAMESPACE = '6f1c0a52-93d7-4b0e-8a34-5de1f7c2b9a8';

export function createId() {
  return uuid.v4();
}

export function getPromptId({date, source, slot}) {
  return `${date}:${source}:${slot}`;
}

/** Reverses `getPromptId`. Returns null if `promptId` has another form. */
export function parsePromptId(promptId) {
  const [, date, source, slot] =
    /^(.{10}):(guided|yesterday):([1-9]\d{0,8})$/.exec(promptId) ?? [];
  return calendarDateSchema.safeParse(date).success
    ? {date, source, slot: Number(slot)}
    : null;
}

/** Returns a valid id for `invalidId`, the same one each time. */
export function replaceId(invalidId) {
  return createNameBasedId(`invalid:${invalidId}`, RESPONSE_NAMESPACE);
}

/** Returns the entry id that every device gives the response to `promptId`. */
export function getResponseEntryId(promptId) {
  return createNameBasedId(promptId, RESPONSE_NAMESPACE);
}
