import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { DEVICE_HISTORY_DAYS } from '../../../shared/api/generated/visitRules';
import Banner from '../../../shared/components/Banner';
import Divider from '../../../shared/components/Divider';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import HostFollowUpActions from '../../approvals/components/HostFollowUpActions';
import MessageComposer, { type DraftProps } from '../../messages/components/MessageComposer';
import MessageThread from '../../messages/components/MessageThread';
import QuickReplies from '../../messages/components/QuickReplies';
import { useThreadScroll } from '../hooks/useThreadScroll';
import type { VisitRecord } from '../services/loadVisitRecord';
import DetailFooter from './DetailFooter';
import Timeline from './Timeline';
import VisitActions from './VisitActions';
import VisitDetailHeader from './VisitDetailHeader';
import VisitFields from './VisitFields';

export interface ThreadProps extends DraftProps {
  /** Opens the detail scrolled to its latest message. */
  isScrolledToThread?: boolean;
}

export default function VisitDetailContent({
  record: { visit, events, messages, isOnDevice },
  isScrolledToThread,
  ...draftProps
}: ThreadProps & { record: VisitRecord }) {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  const { scrollViewProps, setIsComposing } = useThreadScroll(messages.length, isScrolledToThread);

  /** Why no message can be written, or null if one can. */
  function getLockReason(): string | null {
    if (visit.anonymizedAt) return t('visits.erased.message');
    if (!isOnDevice) return t('visits.olderThanDeviceHistory', { dayCount: DEVICE_HISTORY_DAYS });
    return isReadOnly ? t('messages.readOnly') : null;
  }

  const lockReason = getLockReason();
  return (
    <Stack isFlexible>
      <ScrollView
        {...scrollViewProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <VisitDetailHeader visit={visit} />
        <HostFollowUpActions key={visit.hostUserId} visit={visit} />
        {!visit.anonymizedAt && <VisitActions visit={visit} isOnDevice={isOnDevice} />}
        <VisitFields visit={visit} />
        <Divider />
        <Timeline events={events} />
        <MessageThread messages={messages} />
        <QuickReplies visit={visit} latestMessage={messages.at(-1)} />
      </ScrollView>
      <Divider />
      <DetailFooter>
        {lockReason ? (
          <Banner tone="neutral" icon="locked" message={lockReason} />
        ) : (
          <MessageComposer visit={visit} onFocusChange={setIsComposing} {...draftProps} />
        )}
      </DetailFooter>
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
