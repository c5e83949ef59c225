-- Sign-out deletes the session, and with it the token.
CREATE TABLE push_devices (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_devices ("sessionId");

-- Every /changes response counts these rows.
CREATE INDEX ON notifications ("orgId", "userId") WHERE NOT read AND NOT deleted;
