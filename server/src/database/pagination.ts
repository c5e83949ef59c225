import { z } from 'zod';
import { idSchema, instantSchema, parseInput } from '../schemas.ts';

export const PAGE_SIZE = 50;

/** A keyset position in a list ordered by an instant and then by id, both descending. */
export interface Cursor {
  instant: Date;
  id: string;
}

export const cursorSchema = z.string().max(100).optional();

const cursorPartsSchema = z.object({ cursor: z.tuple([instantSchema, idSchema]) });

export function decodeCursor(cursor: string): Cursor {
  const [instant, id] = parseInput(cursorPartsSchema, { cursor: cursor.split('_') }).cursor;
  return { instant, id };
}

/** The Prisma filter for rows after `cursor`. Prisma's own `cursor` option scans the skipped rows. */
export function getCursorFilter(field: string, cursor: string | undefined): object {
  if (cursor === undefined) return {};
  const { instant, id } = decodeCursor(cursor);
  return { [field]: { lte: instant }, OR: [{ [field]: { lt: instant } }, { id: { lt: id } }] };
}

/** `rows` must be the result of a query for `pageSize + 1` rows. */
export function createPage<Row extends { id: string }>(
  rows: Row[],
  pageSize: number,
  getInstant: (row: Row) => Date,
) {
  const items = rows.slice(0, pageSize);
  const lastItem = rows.length > pageSize ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem ? `${getInstant(lastItem).toISOString()}_${lastItem.id}` : null,
  };
}
