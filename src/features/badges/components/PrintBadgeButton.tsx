import type { LocalVisit } from '../../../store/database/visitQueries';

export default function PrintBadgeButton(_props: { visit: LocalVisit }) {
  return null;
}
