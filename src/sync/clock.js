// A clock is a version vector: for each actor, the number of its edits of one
// record. An actor is one launch of the app rather than one device, so a database
// that the operating system clones or rolls back never reuses a count.

export function advanceClock(clock, actorId) {
  return {...clock, [actorId]: (clock[actorId] ?? 0) + 1};
}

/** Returns whether `clock` has seen every edit that `otherClock` has. */
export function includesClock(clock, otherClock) {
  return Object.entries(otherClock).every(
    ([actorId, count]) => count <= (clock[actorId] ?? 0),
  );
}

/** Returns whether `clock` has seen every edit that `otherClock` has, and more. */
export function dominatesClock(clock, otherClock) {
  return includesClock(clock, otherClock) && !includesClock(otherClock, clock);
}

export function joinClocks(first, second) {
  const joined = {...first};
  for (const [actorId, count] of Object.entries(second)) {
    joined[actorId] = Math.max(count, joined[actorId] ?? 0);
  }
  return joined;
}

/** Returns one clock that counts the edits of each of `records` separately. */
export function combineRecordClocks(records) {
  return Object.fromEntries(
    records.flatMap(({id, clock}) =>
      Object.entries(clock).map(([actorId, count]) => [
        `${id}/${actorId}`,
        count,
      ]),
    ),
  );
}

/** Equal clocks give equal strings. */
export function serialiseClock(clock) {
  return Object.keys(clock)
    .sort()
    .map(actorId => `${actorId}=${clock[actorId]}`)
    .join();
}
