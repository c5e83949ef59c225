import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeletedAccount } from '../../../shared/api/generated/memberRules';
import { getFoldedWords } from '../../../shared/api/generated/searchRules';
import type { Member } from '../../../shared/api/types';
import { groupBy } from '../../../shared/utils/collections';
import { useWorkspace } from '../../../store/workspace';

export type MemberListRow = { id: string; groupSize: number } & (
  { type: 'heading'; name: string } | { type: 'member'; member: Member; indexInGroup: number }
);

function createGroupRows(
  heading: { id: string; name: string },
  members: Member[],
): MemberListRow[] {
  const groupSize = members.length;
  return [
    { type: 'heading', id: heading.id, name: heading.name, groupSize },
    ...members.map(
      (member, indexInGroup) =>
        ({ type: 'member', id: member.id, member, indexInGroup, groupSize }) as const,
    ),
  ];
}

/** The members that match `search`, each department under a heading, and inactive members last. */
export function useMemberRows(search: string): MemberListRow[] {
  const { t } = useTranslation();
  const { members, departments, namesById } = useWorkspace();
  // Folded once per member list, because folding 5,000 names for each query is too slow on Hermes.
  const entries = useMemo(
    () =>
      members
        .filter((member) => !isDeletedAccount(member))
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
    return headings.flatMap((heading) => {
      const group = groups.get(heading.id);
      return group ? createGroupRows(heading, group) : [];
    });
  }, [entries, departments, search, t]);
}
