// Stores the search texts in date order, so that a search can stop at the end
// of its batch. The high bits of `sortKey` are the Julian day of the entry's
// date; the low 32 bits only make it unique.
export default [
  `CREATE TABLE orderedSearchTexts (
    sortKey INTEGER PRIMARY KEY,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    pageId TEXT UNIQUE REFERENCES pages (id) ON DELETE CASCADE,
    foldedText TEXT NOT NULL
  )`,
  `INSERT INTO orderedSearchTexts
   SELECT (CAST(julianday(date) AS INTEGER) << 32) + searchTexts.rowid,
     entryId, pageId, foldedText
   FROM searchTexts JOIN entries ON entries.id = entryId ORDER BY 1`,
  'DROP TABLE searchTexts',
  'ALTER TABLE orderedSearchTexts RENAME TO searchTexts',
  'CREATE INDEX searchTextsByEntry ON searchTexts (entryId)',
];
