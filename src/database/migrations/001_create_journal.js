// `strokesBlob` is the last column of its tables, so SQLite reads the other
// columns without loading it.
export default [
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    fieldTimes TEXT NOT NULL
  )`,

  `CREATE TABLE prompts (
    id TEXT PRIMARY KEY NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('guided', 'yesterday')),
    date TEXT NOT NULL,
    slot INTEGER NOT NULL,
    text TEXT NOT NULL,
    storySummary TEXT,
    storyAttribution TEXT,
    fetchedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX promptsByDate ON prompts (source, date, slot)',

  // A row means that the server's whole set for the date is in `prompts`. A
  // prompt that arrives alone, with its response, has none.
  `CREATE TABLE promptSets (
    source TEXT NOT NULL,
    date TEXT NOT NULL,
    PRIMARY KEY (source, date)
  ) WITHOUT ROWID`,

  // `folderId` has no foreign key, because sync can deliver an entry before its
  // folder. An entry whose folder does not exist is unfiled.
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('journal', 'guided', 'yesterday')),
    date TEXT NOT NULL,
    folderId TEXT,
    promptId TEXT UNIQUE REFERENCES prompts (id),
    title TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    fieldTimes TEXT NOT NULL
  )`,
  'CREATE INDEX entriesByDate ON entries (deletedAt, date, createdAt, id)',
  'CREATE INDEX entriesByFolder ON entries (folderId, deletedAt, date, createdAt, id)',
  'CREATE INDEX entriesByKind ON entries (kind, deletedAt, date, createdAt, id)',

  // A page's index is its rank by (position, id), so pages added on two devices
  // have one order everywhere and deleting a page rewrites no other.
  `CREATE TABLE pages (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    position REAL NOT NULL,
    positionUpdatedAt INTEGER NOT NULL,
    revision TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    needsRecognition INTEGER NOT NULL,
    width REAL NOT NULL,
    height REAL NOT NULL,
    lineSpacing INTEGER,
    mode TEXT NOT NULL CHECK (mode IN ('ink', 'type')),
    thumbnail BLOB,
    recognisedText TEXT,
    typedText TEXT NOT NULL,
    strokesBlob BLOB
  )`,
  'CREATE INDEX pagesByEntry ON pages (entryId, position, id)',
  'CREATE INDEX pagesToRecognise ON pages (updatedAt) WHERE needsRecognition = 1',

  `CREATE TABLE pageVersions (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    pageId TEXT NOT NULL,
    reason TEXT NOT NULL CHECK (reason IN ('deleted', 'cleared', 'conflict')),
    replacedAt INTEGER NOT NULL,
    position REAL NOT NULL,
    updatedAt INTEGER NOT NULL,
    width REAL NOT NULL,
    height REAL NOT NULL,
    lineSpacing INTEGER,
    mode TEXT NOT NULL CHECK (mode IN ('ink', 'type')),
    thumbnail BLOB,
    recognisedText TEXT,
    typedText TEXT NOT NULL,
    strokesBlob BLOB
  )`,
  'CREATE INDEX pageVersionsByEntry ON pageVersions (entryId, replacedAt)',
  'CREATE INDEX pageVersionsByAge ON pageVersions (replacedAt)',

  // One row per page, and one per entry (`pageId` null) for its title and prompt.
  `CREATE TABLE searchTexts (
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    pageId TEXT UNIQUE REFERENCES pages (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL
  )`,
  'CREATE INDEX searchTextsByEntry ON searchTexts (entryId)',

  `CREATE TABLE tombstones (
    recordType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    entryId TEXT,
    deletedAt INTEGER NOT NULL,
    PRIMARY KEY (recordType, recordId)
  ) WITHOUT ROWID`,

  `CREATE TABLE pendingChanges (
    recordType TEXT NOT NULL,
    recordId TEXT NOT NULL,
    changeId TEXT NOT NULL,
    PRIMARY KEY (recordType, recordId)
  ) WITHOUT ROWID`,
];
