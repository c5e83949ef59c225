import { z } from 'zod';
import { idSchema } from '../../schemas.ts';
import { visitSchema } from '../visits/schemas.ts';

export const MAX_ERASURE_VISIT_COUNT = 1000;

export const erasureCandidatesSchema = z
  .object({
    name: z.string(),
    phone: z.string(),
    candidates: z.array(
      z.object({ visit: visitSchema, isSameName: z.boolean(), isSamePhone: z.boolean() }),
    ),
    openVisitCount: z.int().describe('Open visits with this name and phone; they cannot be erased'),
    hasMore: z.boolean().describe('Older visits match too'),
  })
  .meta({ id: 'ErasureCandidates' });

export const erasureSchema = z.object({
  visitIds: z.array(idSchema).min(1).max(MAX_ERASURE_VISIT_COUNT),
});

export const visitCountSchema = z.object({ visitCount: z.int() }).meta({ id: 'VisitCount' });

export const deletionPreviewSchema = z
  .object({
    blockingOrganizations: z
      .array(z.object({ id: z.string(), name: z.string() }))
      .describe('Each needs another admin before the account can be deleted'),
  })
  .meta({ id: 'AccountDeletionPreview' });

export type ErasureCandidates = z.output<typeof erasureCandidatesSchema>;
