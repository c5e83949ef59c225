import type { LocalVisit } from '../../../store/database/visitQueries';

export default function WaitingRowActions(_props: { visit: LocalVisit }) {
  return null;
}
