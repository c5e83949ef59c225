CREATE TYPE member_role AS ENUM ('admin', 'security', 'user');
CREATE TYPE subscription_status AS ENUM ('trialing', 'active', 'past_due', 'cancelled', 'expired');
CREATE TYPE payment_status AS ENUM ('succeeded', 'failed', 'refunded');

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  timezone text NOT NULL,
  "requireHostApproval" boolean NOT NULL DEFAULT false,
  "securityCanApprove" boolean NOT NULL DEFAULT false,
  "photoRequired" boolean NOT NULL DEFAULT false,
  "autoCheckoutHour" integer CHECK ("autoCheckoutHour" BETWEEN 0 AND 23),
  "autoCheckoutChangedAt" timestamptz(3),
  "retentionDays" integer CHECK ("retentionDays" > 0),
  "changeSeq" integer NOT NULL DEFAULT 1,
  "hostApprovalEnabledSeq" integer NOT NULL DEFAULT 0,
  "photoRequiredEnabledSeq" integer NOT NULL DEFAULT 0,
  "createdAt" timestamptz(3) NOT NULL
);

CREATE TABLE departments (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id)
);

CREATE TABLE visitor_types (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  "sortOrder" integer NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id)
);

CREATE TABLE purposes (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  category text NOT NULL,
  "sortOrder" integer NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  "changeSeq" integer NOT NULL,
  PRIMARY KEY ("orgId", id)
);

CREATE TABLE memberships (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  "userId" uuid NOT NULL REFERENCES users,
  role member_role NOT NULL,
  "departmentId" uuid,
  active boolean NOT NULL DEFAULT true,
  "invitedEmail" text NOT NULL,
  "invitedName" text,
  accepted boolean NOT NULL DEFAULT false,
  "changeSeq" integer NOT NULL,
  "accessChangeSeq" integer NOT NULL DEFAULT 0,
  PRIMARY KEY ("orgId", id),
  UNIQUE ("orgId", "userId"),
  FOREIGN KEY ("orgId", "departmentId") REFERENCES departments
);
CREATE INDEX ON memberships ("userId");
CREATE INDEX ON memberships ("orgId", "departmentId");
CREATE INDEX ON memberships ("orgId", role);
CREATE INDEX ON memberships ("orgId", "changeSeq");

CREATE TABLE audit_entries (
  id uuid NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  "actorId" text NOT NULL,
  action text NOT NULL,
  "targetId" uuid,
  before jsonb NOT NULL,
  after jsonb NOT NULL,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY ("orgId", id)
);
CREATE INDEX ON audit_entries ("orgId", at, id);

CREATE TABLE subscriptions (
  "orgId" uuid PRIMARY KEY REFERENCES organizations,
  plan text NOT NULL,
  status subscription_status NOT NULL,
  "trialEndsAt" timestamptz(3),
  "currentPeriodEnd" timestamptz(3),
  "pastDueSince" timestamptz(3),
  "endedAt" timestamptz(3)
);

CREATE TABLE payments (
  id text NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  amount integer NOT NULL,
  currency text NOT NULL,
  status payment_status NOT NULL,
  "paidAt" timestamptz(3) NOT NULL,
  PRIMARY KEY ("orgId", id)
);
