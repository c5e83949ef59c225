CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  "displayName" text,
  phone text,
  "notificationsOn" boolean NOT NULL DEFAULT true,
  locale text NOT NULL DEFAULT 'en',
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  "codeHash" text NOT NULL,
  "attemptCount" integer NOT NULL DEFAULT 0,
  "expiresAt" timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES users,
  "tokenHash" text NOT NULL,
  "previousTokenHash" text,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions ("userId");

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  "requestCount" integer NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL
);

-- Required by @socket.io/postgres-adapter for payloads above the NOTIFY size limit.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
