export const SERVER_TABLES = [
  `CREATE TABLE servers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    baseUrl TEXT NOT NULL,
    username TEXT NOT NULL,
    passwordRef TEXT NOT NULL,
    pinnedFingerprint TEXT,
    realm TEXT,
    status TEXT NOT NULL CHECK (status IN ('ok', 'auth_failed', 'unreachable', 'cert_changed')),
    lastCheckedAt TEXT
  )`,
  `CREATE TABLE scanRoots (
    id TEXT PRIMARY KEY NOT NULL,
    serverId TEXT NOT NULL REFERENCES servers (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    documentId TEXT,
    lastScanAt TEXT,
    UNIQUE (serverId, path)
  )`,
];
