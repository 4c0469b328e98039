// docs/sync.md explains clocks, state ids and objects.
export default [
  'ALTER TABLE pendingChanges DROP COLUMN changeId',

  `CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isEnabled INTEGER NOT NULL,
    accountId TEXT,
    cursor TEXT,
    lastSyncAt INTEGER,
    settings TEXT
  )`,
  'INSERT INTO syncState (id, isEnabled) VALUES (1, 0)',

  // The history of each record, deleted ones included. `isUploaded` caches
  // whether `syncObjects` holds its `stateId`.
  `CREATE TABLE syncRecords (
    recordType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    entryId TEXT,
    clock TEXT NOT NULL,
    trashClock TEXT,
    revision TEXT,
    stateId TEXT NOT NULL,
    isDeleted INTEGER NOT NULL,
    uploadPhase INTEGER NOT NULL,
    isUploaded INTEGER NOT NULL,
    PRIMARY KEY (recordType, recordId)
  ) WITHOUT ROWID`,
  'CREATE INDEX syncRecordsByEntry ON syncRecords (entryId)',
  `CREATE INDEX deletedPagesByEntry ON syncRecords (entryId)
   WHERE recordType = 'page' AND isDeleted = 1`,
  'CREATE INDEX syncRecordsToUpload ON syncRecords (uploadPhase) WHERE isUploaded = 0',

  // The objects that the cloud is known to hold, all merged into the journal.
  `CREATE TABLE syncObjects (
    key TEXT PRIMARY KEY NOT NULL,
    recordType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    stateId TEXT NOT NULL,
    isSuperseded INTEGER NOT NULL
  ) WITHOUT ROWID`,
  'CREATE INDEX syncObjectsByRecord ON syncObjects (recordType, recordId)',
  'CREATE INDEX syncObjectsToDelete ON syncObjects (key) WHERE isSuperseded = 1',

  // Objects that this release cannot read, kept for a later one.
  `CREATE TABLE unreadableSyncObjects (
    key TEXT PRIMARY KEY NOT NULL,
    errorCode TEXT NOT NULL,
    bytes BLOB
  )`,
];
