-- Counts one person's visits.
CREATE INDEX visits_by_phone ON visits ("orgId", phone);
