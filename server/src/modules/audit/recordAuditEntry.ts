import type { OrganizationWrite } from '../../database/organizationWrite.ts';

export type AuditValues = Record<string, string | number | boolean | null>;

export interface AuditEntryInput {
  actorId: string;
  /** `<subject>.<verb>`, for example `member.update`. */
  action: string;
  targetId: string | null;
  before?: AuditValues;
  after?: AuditValues;
}

/** Entries cannot be changed or erased later, so they must hold no personal details. */
export async function recordAuditEntries(
  { transaction, orgId, now }: OrganizationWrite,
  entries: AuditEntryInput[],
): Promise<void> {
  await transaction.$executeRaw`
    INSERT INTO audit_entries (id, "orgId", "actorId", action, "targetId", before, after, at)
    SELECT gen_random_uuid(), ${orgId}::uuid, "actorId", action, "targetId",
      coalesce(before, '{}'), coalesce(after, '{}'), ${now}
    FROM jsonb_to_recordset(${JSON.stringify(entries)}::jsonb)
      AS entry("actorId" text, action text, "targetId" uuid, before jsonb, after jsonb)`;
}

export function recordAuditEntry(write: OrganizationWrite, entry: AuditEntryInput): Promise<void> {
  return recordAuditEntries(write, [entry]);
}

/** The fields of `changes` that differ from `row`, or null when none does. */
export function findChangedValues<Changes extends Partial<AuditValues>>(
  row: Record<keyof Changes, AuditValues[string]>,
  changes: Changes,
): { before: AuditValues; after: AuditValues } | null {
  const changedFields = (Object.keys(changes) as (keyof Changes)[]).filter(
    (field) => changes[field] !== row[field],
  );
  if (changedFields.length === 0) return null;
  return {
    before: Object.fromEntries(changedFields.map((field) => [field, row[field]])),
    after: Object.fromEntries(changedFields.map((field) => [field, changes[field] ?? null])),
  };
}

/** Records nothing when `changes` equal the values of `row`. */
export async function recordAuditedUpdate<Changes extends Partial<AuditValues>>(
  write: OrganizationWrite,
  entry: Pick<AuditEntryInput, 'actorId' | 'action'>,
  row: { id: string } & Record<keyof Changes, AuditValues[string]>,
  changes: Changes,
): Promise<void> {
  const changedValues = findChangedValues(row, changes);
  if (changedValues)
    await recordAuditEntry(write, { ...entry, ...changedValues, targetId: row.id });
}
