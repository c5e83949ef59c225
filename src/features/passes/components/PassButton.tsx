import type { LocalVisit } from '../../../store/database/visitQueries';

export default function PassButton(_props: { visit: LocalVisit }) {
  return null;
}
