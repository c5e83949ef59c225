import type { OrganizationWrite } from '../../database/organizationWrite.ts';

export type AuditValues = Record<string, string | number | boolean | null>;

interface AuditEntryInput {
  actorId: string;
  /** `<subject>.<verb>`, for example `member.update`. */
  action: string;
  targetId: string | null;
  before?: AuditValues;
  after?: AuditValues;
}

export async function recordAuditEntry(
  write: OrganizationWrite,
  entry: AuditEntryInput,
): Promise<void> {
  await write.transaction.auditEntry.create({
    data: { before: {}, after: {}, ...entry, orgId: write.orgId, at: write.now },
  });
}

/** Records the fields of `changes` that differ from `row`, and nothing when none does. */
export async function recordAuditedUpdate<Changes extends Partial<AuditValues>>(
  write: OrganizationWrite,
  entry: Pick<AuditEntryInput, 'actorId' | 'action'>,
  row: { id: string } & Record<keyof Changes, AuditValues[string]>,
  changes: Changes,
): Promise<void> {
  const changedFields = (Object.keys(changes) as (keyof Changes)[]).filter(
    (field) => !Object.is(changes[field], row[field]),
  );
  if (changedFields.length === 0) return;
  await recordAuditEntry(write, {
    ...entry,
    targetId: row.id,
    before: Object.fromEntries(changedFields.map((field) => [field, row[field]])),
    after: Object.fromEntries(changedFields.map((field) => [field, changes[field] ?? null])),
  });
}
