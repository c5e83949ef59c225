import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFoldedWords } from '../../../shared/api/generated/searchRules';
import type { Member } from '../../../shared/api/types';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';

export type MemberListRow = Member | { id: string; heading: string; memberCount: number };

/** A deleted account keeps its membership, for its visits, under a placeholder address. */
const DELETED_ACCOUNT_DOMAIN = '@deleted.invalid';

/** The members that match `search`, each department under a heading, and inactive members last. */
export function useMemberRows(search: string): MemberListRow[] {
  const { t } = useTranslation();
  const { members, departments, namesById } = useWorkspace();
  // Folded once per member list, because folding 5,000 names for each query is too slow on Hermes.
  const entries = useMemo(
    () =>
      members
        .filter(({ invitedEmail }) => !invitedEmail.endsWith(DELETED_ACCOUNT_DOMAIN))
        .map((member) => ({
          member,
          searchKey: getFoldedWords(
            `${member.displayName} ${member.invitedEmail} ${namesById[member.departmentId ?? ''] ?? ''}`,
          ).join(' '),
        })),
    [members, namesById],
  );

  return useMemo(() => {
    const words = getFoldedWords(search);
    const matches = entries
      .filter(({ searchKey }) => words.every((word) => searchKey.includes(word)))
      .map(({ member }) => member);
    const groups = groupBy(matches, ({ active, departmentId }) =>
      active ? (departmentId ?? 'none') : 'inactive',
    );
    const headings = [
      ...departments,
      { id: 'none', name: t('members.noDepartment') },
      { id: 'inactive', name: t('members.inactive') },
    ];
    return headings.flatMap(({ id, name }) => {
      const group = groups.get(id);
      return group ? [{ id, heading: name, memberCount: group.length }, ...group] : [];
    });
  }, [entries, departments, search, t]);
}
