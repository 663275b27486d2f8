export const SOURCE_TABLES = [
  // A removed source keeps its row while it has files, so that a message can name it.
  `CREATE TABLE sources (
    id TEXT PRIMARY KEY NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('imported', 'folder', 'webdav')),
    name TEXT NOT NULL,
    isRemoved INTEGER NOT NULL DEFAULT 0
  )`,
  "INSERT INTO sources (id, type, name) VALUES ('imported', 'imported', '')",
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    bookmark TEXT NOT NULL,
    location TEXT NOT NULL
  )`,
  `CREATE TABLE servers (
    id TEXT PRIMARY KEY NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    username TEXT NOT NULL,
    passwordRef TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('ok', 'auth_failed', 'unreachable', 'cert_changed')),
    lastCheckedAt TEXT
  )`,
  // Position 0 is the preferred address.
  `CREATE TABLE serverEndpoints (
    serverId TEXT NOT NULL REFERENCES servers (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    baseUrl TEXT NOT NULL,
    pinnedFingerprint TEXT,
    realm TEXT,
    authScheme TEXT NOT NULL DEFAULT 'basic' CHECK (authScheme IN ('basic', 'digest')),
    isVerified INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (serverId, position)
  )`,
  // The one root of a folder has the folder's id.
  `CREATE TABLE libraryRoots (
    id TEXT PRIMARY KEY NOT NULL,
    sourceId TEXT NOT NULL REFERENCES sources (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    documentId TEXT,
    lastScanAt TEXT,
    isScanPending INTEGER NOT NULL DEFAULT 0,
    UNIQUE (sourceId, path)
  )`,
];
