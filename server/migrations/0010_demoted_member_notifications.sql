-- A demotion to role user deletes the notifications that the member may no longer read. This does
-- the same for earlier demotions. The new changeSeq makes devices remove them too.
UPDATE organizations SET "changeSeq" = "changeSeq" + 1;

UPDATE notifications SET deleted = true, "changeSeq" = organizations."changeSeq"
FROM organizations JOIN memberships ON memberships."orgId" = organizations.id
WHERE memberships.role = 'user' AND memberships."accessChangeSeq" > 0
  AND notifications."orgId" = memberships."orgId" AND notifications."userId" = memberships."userId"
  AND NOT deleted
  AND (content ->> 'template' = 'watchlist_match' OR EXISTS (
    SELECT FROM visits
    WHERE visits."orgId" = notifications."orgId" AND visits.id = notifications."visitId"
      AND "createdBy" <> notifications."userId"
      AND "hostUserId" IS DISTINCT FROM notifications."userId"));
