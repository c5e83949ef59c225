-- Run once on a restored database, before any server starts. See docs/deployment.md.
BEGIN;

-- A device's change feed cursor can be ahead of the backup, and new writes would reuse the numbers
-- below it. /changes resets every cursor below accessChangeSeq, so move that past all of them.
UPDATE organizations SET "changeSeq" = "changeSeq" + 10000000;
UPDATE memberships SET "accessChangeSeq" = organizations."changeSeq"
FROM organizations WHERE organizations.id = memberships."orgId";

-- The backup holds sessions that were revoked after it, and codes that were used after it.
DELETE FROM sessions;
DELETE FROM sign_in_codes;

COMMIT;
