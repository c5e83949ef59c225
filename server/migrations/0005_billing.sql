CREATE TABLE subscription_changes (
  id text NOT NULL,
  "orgId" uuid NOT NULL REFERENCES organizations,
  "occurredAt" timestamptz(3) NOT NULL,
  plan text NOT NULL,
  status subscription_status NOT NULL,
  "trialEndsAt" timestamptz(3),
  "currentPeriodEnd" timestamptz(3),
  PRIMARY KEY ("orgId", id)
);

ALTER TABLE payments ADD COLUMN "changedAt" timestamptz(3);
CREATE INDEX ON payments ("orgId", "paidAt", id);
