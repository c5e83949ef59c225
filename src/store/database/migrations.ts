/** Applied in order; `PRAGMA user_version` counts the applied ones. Never edit a released entry. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE sync_states (
    orgId TEXT PRIMARY KEY,
    changeSeq INTEGER NOT NULL DEFAULT 0,
    historyCursor TEXT,
    lastSyncAt TEXT,
    unreadCount INTEGER NOT NULL DEFAULT 0,
    deviceNumber INTEGER,
    badgeCounter INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE records (
    orgId TEXT NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (orgId, kind, id)
  );

  CREATE TABLE visits (
    orgId TEXT NOT NULL,
    id TEXT NOT NULL,
    status TEXT NOT NULL,
    visitAt TEXT NOT NULL,
    checkedOutAt TEXT,
    departmentId TEXT NOT NULL,
    photoKey TEXT,
    searchKey TEXT NOT NULL,
    projected TEXT NOT NULL,
    confirmed TEXT,
    PRIMARY KEY (orgId, id)
  );
  CREATE INDEX visits_by_time ON visits (orgId, visitAt, searchKey);
  CREATE INDEX visits_by_status ON visits (orgId, status, visitAt);
  CREATE INDEX visits_by_check_out ON visits (orgId, checkedOutAt);

  CREATE TABLE mutations (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    orgId TEXT NOT NULL,
    visitId TEXT,
    type TEXT NOT NULL,
    timestamp TEXT NOT NULL,
    entry TEXT NOT NULL,
    rejection TEXT
  );
  CREATE INDEX mutations_by_visit ON mutations (orgId, visitId);
  CREATE INDEX mutations_by_time ON mutations (timestamp);

  CREATE TABLE photos (
    orgId TEXT NOT NULL,
    visitId TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE,
    visitorName TEXT NOT NULL,
    capturedAt TEXT NOT NULL,
    failureCode TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    base64 TEXT NOT NULL,
    PRIMARY KEY (orgId, visitId)
  );

  CREATE TABLE thumbnails (
    orgId TEXT NOT NULL,
    photoKey TEXT NOT NULL,
    base64 TEXT NOT NULL,
    PRIMARY KEY (orgId, photoKey)
  );
  `,
];
