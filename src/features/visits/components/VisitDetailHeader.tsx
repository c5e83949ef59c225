import { useWindowDimensions } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { getVisitorName } from '../services/getVisitorName';
import BadgeTag from './BadgeTag';
import StatusTag from './StatusTag';
import SyncMark from './SyncMark';
import VisitorPhoto from './VisitorPhoto';

export const DETAIL_PHOTO_SIZE = 120;
/** Leaves room for the longest status tag on a phone. */
const COMPACT_PHOTO_SIZE = 108;
/** Beyond either limit, the column beside the photo is too narrow for the text. */
const MAX_ROW_NAME_LENGTH = 40;
const MAX_ROW_FONT_SCALE = 1.4;

export default function VisitDetailHeader({ visit }: { visit: LocalVisit }) {
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isRow = visit.name.length <= MAX_ROW_NAME_LENGTH && fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <Stack isRow={isRow} gap="md">
      <VisitorPhoto visit={visit} size={isCompact ? COMPACT_PHOTO_SIZE : DETAIL_PHOTO_SIZE} />
      <Stack isFlexible={isRow} gap="sm">
        <Stack>
          <AppText variant="heading" role="heading">
            {getVisitorName(visit)}
          </AppText>
          {visit.company && <AppText color="textSecondary">{visit.company}</AppText>}
        </Stack>
        <Stack isRow isWrapping gap="xs">
          <StatusTag visit={visit} hasDuration />
          <BadgeTag visit={visit} />
        </Stack>
        <SyncMark visit={visit} />
      </Stack>
    </Stack>
  );
}
