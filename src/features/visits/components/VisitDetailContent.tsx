import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Banner from '../../../shared/components/Banner';
import Divider from '../../../shared/components/Divider';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import HostFollowUpActions from '../../approvals/components/HostFollowUpActions';
import MessageComposer from '../../messages/components/MessageComposer';
import MessageThread from '../../messages/components/MessageThread';
import QuickReplies from '../../messages/components/QuickReplies';
import { getVisitorName } from '../services/getVisitorName';
import type { VisitRecord } from '../services/visitsApi';
import BadgeTag from './BadgeTag';
import DetailFooter from './DetailFooter';
import StatusTag from './StatusTag';
import SyncMark from './SyncMark';
import Timeline from './Timeline';
import VisitActions from './VisitActions';
import VisitFields from './VisitFields';
import VisitorPhoto from './VisitorPhoto';

interface VisitDetailContentProps {
  record: VisitRecord;
  onCompose?(): void;
}

export default function VisitDetailContent({
  record: { visit, events, messages, isOnDevice },
  onCompose,
}: VisitDetailContentProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  const scrollViewRef = useRef<ScrollView>(null);
  const shownMessageCountRef = useRef(messages.length);
  const isComposingRef = useRef(false);
  const isThreadOpen = isOnDevice && !visit.anonymizedAt;

  function scrollToNewMessage() {
    if (messages.length > shownMessageCountRef.current) scrollViewRef.current?.scrollToEnd();
    shownMessageCountRef.current = messages.length;
  }

  /** Also runs on layout, because the keyboard shrinks the scroll view after the focus event. */
  function scrollToEndWhileComposing() {
    if (isComposingRef.current) scrollViewRef.current?.scrollToEnd();
  }

  function handleComposerFocusChange(isFocused: boolean) {
    isComposingRef.current = isFocused;
    scrollToEndWhileComposing();
    if (isFocused) onCompose?.();
  }

  return (
    <Stack isFlexible>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLayout={scrollToEndWhileComposing}
        onContentSizeChange={scrollToNewMessage}
        contentContainerStyle={styles.content}
      >
        <Stack isRow gap="lg">
          <VisitorPhoto visit={visit} size={120} />
          <Stack isFlexible gap="sm">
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
        {visit.anonymizedAt ? (
          <Banner tone="neutral" icon="privacy" message={t('visits.erased.message')} />
        ) : (
          <VisitActions visit={visit} isOnDevice={isOnDevice} />
        )}
        <HostFollowUpActions key={visit.hostUserId} visit={visit} />
        <VisitFields visit={visit} />
        <Divider />
        <Timeline events={events} />
        <MessageThread messages={messages} />
        {isThreadOpen && <QuickReplies visit={visit} />}
      </ScrollView>
      {isThreadOpen && <Divider />}
      <DetailFooter>
        {isThreadOpen && isReadOnly && (
          <Banner tone="neutral" icon="locked" message={t('messages.readOnly')} />
        )}
        {isThreadOpen && !isReadOnly && (
          <MessageComposer visit={visit} onFocusChange={handleComposerFocusChange} />
        )}
      </DetailFooter>
    </Stack>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
