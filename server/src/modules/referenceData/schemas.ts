import { z } from 'zod';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { createTextSchema, idSchema } from '../../schemas.ts';

const nameSchema = createTextSchema(TEXT_RULES.referenceName);
const itemSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  archived: z.boolean(),
});

export const departmentSchema = itemSchema.meta({ id: 'Department' });
export const visitorTypeSchema = itemSchema
  .extend({ sortOrder: z.int() })
  .meta({ id: 'VisitorType' });
export const purposeSchema = itemSchema
  .extend({ sortOrder: z.int(), category: z.string() })
  .meta({ id: 'Purpose' });

export const newItemSchema = z.object({ name: nameSchema });
export const newPurposeSchema = newItemSchema.extend({ category: nameSchema });

const sortOrderSchema = z.int().min(0).max(1_000_000);
export const departmentChangesSchema = newItemSchema.extend({ archived: z.boolean() }).partial();
export const visitorTypeChangesSchema = departmentChangesSchema
  .extend({ sortOrder: sortOrderSchema })
  .partial();
export const purposeChangesSchema = visitorTypeChangesSchema
  .extend({ category: nameSchema })
  .partial();

export const orderSchema = z.object({ ids: z.array(idSchema).max(1000) });
