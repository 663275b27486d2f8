export const COVER_TABLES = [
  // `color` is null for a cover that has only white, grey and black.
  `CREATE TABLE coverColors (
    artworkPath TEXT PRIMARY KEY NOT NULL,
    color TEXT
  ) WITHOUT ROWID`,
];
