CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TYPE visit_status AS ENUM
  ('expected', 'pending_approval', 'checked_in', 'declined', 'checked_out', 'cancelled');
CREATE TYPE visit_action AS ENUM ('check_in', 'check_out', 'approve', 'decline', 'cancel');
CREATE TYPE visit_event_kind AS ENUM ('created', 'status_change', 'edited');
CREATE TYPE notification_kind AS ENUM ('arrival', 'approval_needed', 'status', 'message');

CREATE TABLE visits (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  company text,
  "typeId" uuid NOT NULL,
  "purposeId" uuid NOT NULL,
  "departmentId" uuid NOT NULL,
  "hostUserId" uuid,
  note text,
  "visitorEmail" text,
  "passToken" uuid,
  "anonymizedAt" timestamptz(3),
  "photoKey" text,
  "hasPhoto" boolean NOT NULL,
  "badgeNo" integer,
  "badgeDate" text,
  "provisionalBadge" text,
  "otherProvisionalBadges" text[] NOT NULL,
  status visit_status NOT NULL,
  "statusChangedBy" text NOT NULL,
  "expectedAt" timestamptz(3),
  "waitingSince" timestamptz(3),
  "checkedInAt" timestamptz(3),
  "checkedInBy" uuid,
  "checkedOutAt" timestamptz(3) CHECK ("checkedOutAt" >= "checkedInAt"),
  "autoCheckedOut" boolean NOT NULL,
  "visitAt" timestamptz(3) NOT NULL,
  "createdBy" uuid NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "updatedAt" timestamptz(3) NOT NULL,
  "changeSeq" integer NOT NULL,
  "searchKey" text NOT NULL,
  "fieldStamps" jsonb NOT NULL,
  "formerHostUserIds" uuid[] NOT NULL,
  PRIMARY KEY ("orgId", id),
  UNIQUE ("orgId", "badgeDate", "badgeNo"),
  FOREIGN KEY ("orgId", "typeId") REFERENCES visitor_types,
  FOREIGN KEY ("orgId", "purposeId") REFERENCES purposes,
  FOREIGN KEY ("orgId", "departmentId") REFERENCES departments,
  FOREIGN KEY ("orgId", "hostUserId") REFERENCES memberships ("orgId", "userId"),
  FOREIGN KEY ("orgId", "createdBy") REFERENCES memberships ("orgId", "userId")
);
CREATE INDEX ON visits ("orgId", "changeSeq");
CREATE INDEX ON visits ("orgId", "visitAt", id);
CREATE INDEX ON visits ("orgId", status, "visitAt", id);
CREATE INDEX ON visits ("orgId", "departmentId", "visitAt", id);
CREATE INDEX ON visits ("orgId", "hostUserId", "visitAt", id);
CREATE INDEX ON visits ("orgId", "createdBy", "visitAt", id);
CREATE INDEX ON visits ("orgId", "photoKey") WHERE "photoKey" IS NOT NULL;
CREATE INDEX ON visits ("orgId", "passToken") WHERE "passToken" IS NOT NULL;
CREATE INDEX ON visits USING gin ("orgId", "searchKey" gin_trgm_ops);

CREATE TABLE visit_events (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL,
  "visitId" uuid NOT NULL,
  kind visit_event_kind NOT NULL,
  action visit_action,
  "fromStatus" visit_status,
  "toStatus" visit_status,
  "actorId" text NOT NULL,
  reason text,
  "changedFields" text[] NOT NULL,
  "ignoredSettings" text[] NOT NULL,
  at timestamptz(3) NOT NULL,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id),
  FOREIGN KEY ("orgId", "visitId") REFERENCES visits
);
CREATE INDEX ON visit_events ("orgId", "visitId");

CREATE TABLE messages (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL,
  "visitId" uuid NOT NULL,
  "authorId" uuid NOT NULL,
  body text NOT NULL,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY ("orgId", id),
  FOREIGN KEY ("orgId", "visitId") REFERENCES visits
);
CREATE INDEX ON messages ("orgId", "visitId");

CREATE TABLE notifications (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL,
  "userId" uuid NOT NULL,
  kind notification_kind NOT NULL,
  "visitId" uuid,
  content jsonb NOT NULL,
  read boolean NOT NULL,
  deleted boolean NOT NULL,
  "createdAt" timestamptz(3) NOT NULL,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id),
  FOREIGN KEY ("orgId", "userId") REFERENCES memberships ("orgId", "userId"),
  FOREIGN KEY ("orgId", "visitId") REFERENCES visits
);
CREATE INDEX ON notifications ("orgId", "userId", "createdAt", id);
CREATE INDEX ON notifications ("orgId", "userId", "changeSeq");
CREATE INDEX ON notifications ("orgId", "visitId") WHERE "visitId" IS NOT NULL;

CREATE TABLE devices (
  "orgId" uuid NOT NULL,
  "userId" uuid NOT NULL,
  "deviceId" uuid NOT NULL,
  "deviceNumber" integer NOT NULL,
  PRIMARY KEY ("orgId", "userId", "deviceId"),
  UNIQUE ("orgId", "deviceNumber"),
  FOREIGN KEY ("orgId", "userId") REFERENCES memberships ("orgId", "userId")
);

CREATE TABLE mutation_results (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  result jsonb NOT NULL,
  PRIMARY KEY ("orgId", id)
);
