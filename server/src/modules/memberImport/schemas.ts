import { z } from 'zod';
import { roleSchema } from '../../schemas.ts';

const rowProblemSchema = z
  .object({
    rowNumber: z.int(),
    cause: z.enum([
      'extra_cells',
      'email_missing',
      'email_invalid',
      'email_repeated',
      'text_garbled',
      'name_invalid',
      'role_unknown',
      'department_invalid',
      'department_archived',
      'member_deactivated',
      'last_admin',
    ]),
    value: z.string().describe('The text in the file that has the problem'),
  })
  .meta({ id: 'ImportRowProblem' });

const memberValuesSchema = z
  .object({ name: z.string().nullable(), role: roleSchema, departmentName: z.string().nullable() })
  .meta({ id: 'ImportedMemberValues' });

const newMemberSchema = z.object({ email: z.string(), after: memberValuesSchema });

export const importResultSchema = z
  .object({
    newMembers: z.array(newMemberSchema),
    changedMembers: z.array(newMemberSchema.extend({ before: memberValuesSchema })),
    unchangedCount: z.int(),
    newDepartmentNames: z.array(z.string()),
    problems: z.array(rowProblemSchema),
    uncertainNames: z.array(z.string()).describe('They depend on a guessed legacy encoding'),
    ignoredColumns: z.array(z.string()),
  })
  .meta({ id: 'ImportResult' });

export const importOptionsSchema = z.object({
  sendInvitations: z.stringbool().default(false),
  skipProblemRows: z
    .stringbool()
    .default(false)
    .describe('Without it, a file with any problem row is refused'),
});

export type RowProblem = z.output<typeof rowProblemSchema>;
export type MemberValues = z.output<typeof memberValuesSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
