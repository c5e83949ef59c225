import type { MemberContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import type { Organization } from '../../generated/prisma/client.ts';
import { recordAuditedUpdate } from '../audit/recordAuditEntry.ts';
import type { SettingsChanges } from './schemas.ts';

export function updateSettings(
  context: MemberContext,
  changes: SettingsChanges,
): Promise<Organization> {
  return runOrganizationWrite(context, async (write) => {
    const { organization: previous, changeSeq, now } = write;
    const next = { ...previous, ...changes };
    const isCutoffChanged =
      next.autoCheckoutHour !== previous.autoCheckoutHour || next.timezone !== previous.timezone;

    await recordAuditedUpdate(
      write,
      { actorId: context.actor.userId, action: 'settings.update' },
      previous,
      changes,
    );
    return write.transaction.organization.update({
      where: { id: write.orgId },
      data: {
        ...changes,
        ...(next.requireHostApproval &&
          !previous.requireHostApproval && { hostApprovalEnabledSeq: changeSeq }),
        ...(next.photoRequired &&
          !previous.photoRequired && { photoRequiredEnabledSeq: changeSeq }),
        ...(isCutoffChanged && { autoCheckoutChangedAt: now }),
      },
    });
  });
}
