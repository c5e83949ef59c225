import {
  createOrganizationContext,
  type AppContext,
  type OrganizationContext,
} from '../context.ts';

/** Runs `performTask` for each of `orgIds` in turn. A failure is thrown after the others have run. */
export async function forEachOrganization(
  context: AppContext,
  orgIds: string[],
  performTask: (context: OrganizationContext) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const orgId of orgIds) {
    try {
      await performTask(createOrganizationContext(context, orgId));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    // The log takes its error codes from `cause`.
    throw new AggregateError(errors, `${errors.length} of ${orgIds.length} organizations failed`, {
      cause: errors[0],
    });
  }
}
