// Folders and entries record when each editable field last changed, in
// `fieldTimes`, so that changes to different fields on two devices both survive.
import {parseStoredJson} from '../utils/stored_json';

/** Returns a time after `previousTime`, even if the clock has moved back. */
export function getNextTime(session, previousTime = 0) {
  return Math.max(session.time, previousTime + 1);
}

/** Returns `record` with `changes` applied and the changed fields timestamped. */
export function applyFieldChanges(session, record, changes) {
  const fieldTimes = {...record.fieldTimes};
  for (const [field, value] of Object.entries(changes)) {
    if (record[field] !== value) {
      fieldTimes[field] = getNextTime(session, fieldTimes[field]);
    }
  }
  return {...record, ...changes, fieldTimes};
}

/** Damaged times count as none, so that the record still opens. */
export function parseFieldTimes(row) {
  return row && {...row, fieldTimes: parseStoredJson(row.fieldTimes) ?? {}};
}

export function serialiseFieldTimes(record) {
  return {...record, fieldTimes: JSON.stringify(record.fieldTimes)};
}
