-- The name of a deleted account follows from its email suffix, so that the app can translate it.
UPDATE memberships SET "invitedName" = NULL WHERE "invitedEmail" LIKE '%@deleted.invalid';
