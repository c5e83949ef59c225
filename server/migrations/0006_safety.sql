-- Roll calls and decisions hold visit ids without a foreign key: a visitor whose registration was
-- rejected is still on site, and a refused walk-in has no visit.
CREATE TABLE roll_calls (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  "mergedIds" uuid[] NOT NULL,
  "startedAt" timestamptz(3) NOT NULL,
  "startedBy" uuid NOT NULL,
  "endedAt" timestamptz(3) CHECK ("endedAt" >= "startedAt"),
  "endedBy" uuid,
  "visitIds" uuid[] NOT NULL,
  marks jsonb NOT NULL,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id)
);
CREATE INDEX ON roll_calls ("orgId", "changeSeq");
CREATE INDEX ON roll_calls ("orgId", "startedAt", id);

CREATE TABLE watchlist_entries (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  phone text,
  reason text NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id)
);
CREATE INDEX ON watchlist_entries ("orgId", "changeSeq");

CREATE TYPE watchlist_decision_kind AS ENUM ('admitted', 'refused');

CREATE TABLE watchlist_decisions (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  "visitId" uuid NOT NULL,
  "entryIds" uuid[] NOT NULL,
  decision watchlist_decision_kind NOT NULL,
  "actorId" uuid NOT NULL,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY ("orgId", id)
);
CREATE INDEX ON watchlist_decisions ("orgId", at, id);
