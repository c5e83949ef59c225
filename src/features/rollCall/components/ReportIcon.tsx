import { countSafeVisitors, type RollCallState } from '../../../shared/api/generated/rollCallRules';
import IconTile from '../../../shared/components/IconTile';

interface ReportIconProps {
  rollCall: RollCallState;
  size?: number;
}

/** Shows whether every visitor was marked safe. */
export default function ReportIcon({ rollCall, size }: ReportIconProps) {
  return countSafeVisitors(rollCall) === rollCall.visitIds.length ? (
    <IconTile icon="onSite" tone="success" size={size} />
  ) : (
    <IconTile icon="warning" tone="danger" size={size} />
  );
}
