import type { ScopedTransaction } from '../../database/client.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { Department, Purpose, VisitorType } from '../../generated/prisma/client.ts';

export interface ReferenceItem {
  id: string;
  name: string;
}

/** What differs between departments, visitor types and purposes. */
export interface ReferenceTable<Item extends ReferenceItem, NewFields> {
  subject: string;
  /** In display order. */
  listItems(database: ScopedTransaction): Promise<Item[]>;
  insertItem(write: OrganizationWrite, fields: NewFields, existingItems: Item[]): Promise<Item>;
  updateItem(write: OrganizationWrite, id: string, changes: Partial<Item>): Promise<Item>;
}

function getNextSortOrder(items: { sortOrder: number }[]): number {
  return Math.max(-1, ...items.map((item) => item.sortOrder)) + 1;
}

export const departmentTable: ReferenceTable<Department, { name: string }> = {
  subject: 'department',
  listItems: (database) => database.department.findMany({ orderBy: { name: 'asc' } }),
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
  listItems: (database) => database.visitorType.findMany({ orderBy: { sortOrder: 'asc' } }),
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
  listItems: (database) => database.purpose.findMany({ orderBy: { sortOrder: 'asc' } }),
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
