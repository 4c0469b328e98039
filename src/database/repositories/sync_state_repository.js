import {upsertRow} from '../upsert_row';

/** Returns `{isEnabled, accountId, cursor, lastSyncAt}`. */
export async function getSyncState(session) {
  const row = await session.getRow(
    'SELECT isEnabled, accountId, cursor, lastSyncAt FROM syncState',
  );
  return {...row, isEnabled: row.isEnabled === 1};
}

export async function updateSyncState(session, changes) {
  const state = {...(await getSyncState(session)), ...changes};
  await upsertRow(
    session,
    'syncState',
    ['id', 'isEnabled', 'accountId', 'cursor', 'lastSyncAt'],
    {...state, id: 1, isEnabled: Number(state.isEnabled)},
  );
}

/** Returns sync's copy of the shared settings, or null before the first sync. */
export async function getSyncedSettings(session) {
  const {settings} = await session.getRow('SELECT settings FROM syncState');
  return JSON.parse(settings);
}

export function updateSyncedSettings(session, settings) {
  return session.execute('UPDATE syncState SET settings = ?', [
    JSON.stringify(settings),
  ]);
}
