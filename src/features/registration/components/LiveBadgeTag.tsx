import BadgeTag from '../../visits/components/BadgeTag';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';

/** Shows the badge as soon as the server or the device has issued one. */
export default function LiveBadgeTag({ visitId }: { visitId: string }) {
  const { currentData } = useGetLocalVisitQuery(visitId);
  return currentData ? <BadgeTag visit={currentData.visit} /> : null;
}
