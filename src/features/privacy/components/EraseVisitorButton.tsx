import type { LocalVisit } from '../../../store/database/visitQueries';

export default function EraseVisitorButton(_props: { visit: LocalVisit }) {
  return null;
}
