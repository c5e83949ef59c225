import type { MemberContext } from '../../context.ts';
import { runOrganizationWrite, type OrganizationWrite } from '../../database/organizationWrite.ts';
import { ApiError, requireFound } from '../../errors.ts';
import type { Department, Purpose, VisitorType } from '../../generated/prisma/client.ts';
import {
  recordAuditedUpdate,
  recordAuditEntry,
  type AuditValues,
} from '../audit/recordAuditEntry.ts';

interface ReferenceItem {
  id: string;
  name: string;
}

/** What differs between departments, visitor types and purposes. */
interface ReferenceTable<Item extends ReferenceItem, NewFields> {
  subject: string;
  listItems(write: OrganizationWrite): Promise<Item[]>;
  insertItem(write: OrganizationWrite, fields: NewFields, existingItems: Item[]): Promise<Item>;
  updateItem(write: OrganizationWrite, id: string, changes: Partial<Item>): Promise<Item>;
}

function getNextSortOrder(items: { sortOrder: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.sortOrder)) + 1;
}

export const departmentTable: ReferenceTable<Department, { name: string }> = {
  subject: 'department',
  listItems: ({ transaction }) => transaction.department.findMany(),
  insertItem: ({ transaction, orgId, changeSeq }, fields) =>
    transaction.department.create({ data: { ...fields, orgId, changeSeq } }),
  updateItem: ({ transaction, orgId, changeSeq }, id, changes) =>
    transaction.department.update({
      where: { orgId_id: { orgId, id } },
      data: { ...changes, changeSeq },
    }),
};

export const visitorTypeTable: ReferenceTable<VisitorType, { name: string }> = {
  subject: 'type',
  listItems: ({ transaction }) => transaction.visitorType.findMany(),
  insertItem: ({ transaction, orgId, changeSeq }, fields, items) =>
    transaction.visitorType.create({
      data: { ...fields, orgId, changeSeq, sortOrder: getNextSortOrder(items) },
    }),
  updateItem: ({ transaction, orgId, changeSeq }, id, changes) =>
    transaction.visitorType.update({
      where: { orgId_id: { orgId, id } },
      data: { ...changes, changeSeq },
    }),
};

export const purposeTable: ReferenceTable<Purpose, { name: string; category: string }> = {
  subject: 'purpose',
  listItems: ({ transaction }) => transaction.purpose.findMany(),
  insertItem: ({ transaction, orgId, changeSeq }, fields, items) =>
    transaction.purpose.create({
      data: { ...fields, orgId, changeSeq, sortOrder: getNextSortOrder(items) },
    }),
  updateItem: ({ transaction, orgId, changeSeq }, id, changes) =>
    transaction.purpose.update({
      where: { orgId_id: { orgId, id } },
      data: { ...changes, changeSeq },
    }),
};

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
    const items = await table.listItems(write);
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
    const items = await table.listItems(write);
    const item = requireFound(
      items.find(({ id }) => id === itemId),
      `${table.subject} ${itemId}`,
    );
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
    const items = await table.listItems(write);
    for (const [sortOrder, itemId] of ids.entries()) {
      const item = requireFound(
        items.find(({ id }) => id === itemId),
        `${table.subject} ${itemId}`,
      );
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
