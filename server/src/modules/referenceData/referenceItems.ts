import type { MemberContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { ApiError, requireFound } from '../../errors.ts';
import {
  recordAuditedUpdate,
  recordAuditEntry,
  type AuditValues,
} from '../audit/recordAuditEntry.ts';
import type { ReferenceItem, ReferenceTable } from './referenceTables.ts';

function requireItem<Item extends ReferenceItem>(items: Item[], itemId: string, subject: string) {
  return requireFound(
    items.find(({ id }) => id === itemId),
    `${subject} ${itemId}`,
  );
}

// Compared here, under the organization lock, because lower() depends on the database's locale.
function assertUniqueName(otherItems: ReferenceItem[], name: string): void {
  const duplicate = otherItems.find((item) => item.name.toLowerCase() === name.toLowerCase());
  if (duplicate) {
    throw new ApiError('DUPLICATE_NAME', `name is already used by item ${duplicate.id}`, {
      fields: { name: 'must be unique, ignoring case' },
    });
  }
}

export function createReferenceItem<Item extends ReferenceItem, NewFields extends { name: string }>(
  context: MemberContext,
  table: ReferenceTable<Item, NewFields>,
  fields: NewFields,
): Promise<Item> {
  return runOrganizationWrite(context, async (write) => {
    const items = await table.listItems(write.transaction);
    assertUniqueName(items, fields.name);
    const item = await table.insertItem(write, fields, items);
    await recordAuditEntry(write, {
      actorId: context.actor.userId,
      action: `${table.subject}.create`,
      targetId: item.id,
      after: fields,
    });
    return item;
  });
}

export function updateReferenceItem<Item extends ReferenceItem & AuditValues, NewFields>(
  context: MemberContext,
  table: ReferenceTable<Item, NewFields>,
  itemId: string,
  changes: NoInfer<Partial<Item>>,
): Promise<Item> {
  return runOrganizationWrite(context, async (write) => {
    const items = await table.listItems(write.transaction);
    const item = requireItem(items, itemId, table.subject);
    if (changes.name !== undefined)
      assertUniqueName(
        items.filter(({ id }) => id !== itemId),
        changes.name,
      );
    await recordAuditedUpdate(
      write,
      { actorId: context.actor.userId, action: `${table.subject}.update` },
      item,
      changes,
    );
    return table.updateItem(write, itemId, changes);
  });
}

/** Gives each item of `ids` its index as sortOrder, in one transaction. */
export async function reorderReferenceItems<NewFields>(
  context: MemberContext,
  table: ReferenceTable<ReferenceItem & { sortOrder: number }, NewFields>,
  ids: string[],
): Promise<void> {
  await runOrganizationWrite(context, async (write) => {
    const items = await table.listItems(write.transaction);
    for (const [sortOrder, itemId] of ids.entries()) {
      const item = requireItem(items, itemId, table.subject);
      if (item.sortOrder === sortOrder) continue;
      await recordAuditedUpdate(
        write,
        { actorId: context.actor.userId, action: `${table.subject}.update` },
        item,
        { sortOrder },
      );
      await table.updateItem(write, itemId, { sortOrder });
    }
  });
}
