/** The reserved top-level domain receives no mail, so nobody can sign in with such an address. */
export const DELETED_ACCOUNT_EMAIL_SUFFIX = '@deleted.invalid';

/** A deleted account keeps its memberships, because visits refer to them. */
export function isDeletedAccount(member: { invitedEmail: string }): boolean {
  return member.invitedEmail.endsWith(DELETED_ACCOUNT_EMAIL_SUFFIX);
}
