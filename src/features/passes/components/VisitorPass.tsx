import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { useServices } from '../../../shared/platform/services';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { formatInstant } from '../../../shared/utils/time';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useWorkspace } from '../../../store/workspace';
import { renderPassPage, type PassContent } from '../services/renderPassPage';
import PassCard from './PassCard';
import PassEmailDialog from './PassEmailDialog';

interface VisitorPassProps {
  visit: LocalVisit;
  passToken: string;
}

function measureInWindow(view: View): Promise<LayoutRectangle> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

/** The pass of an expected visit, with the two ways to give it to the visitor. */
export default function VisitorPass({ visit, passToken }: VisitorPassProps) {
  const { t } = useTranslation();
  const { printing } = useServices();
  const { organization, namesById, isReadOnly } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);
  const paddingBottom = useBottomInset();
  const shareButtonRef = useRef<View>(null);
  const [isEmailDialogOpen, setIsEmailDialogOpen] = useState(false);

  const pass: PassContent = {
    code: { kind: 'pass', orgId: visit.orgId, token: passToken },
    organizationName: organization.name,
    visitorName: visit.name,
    expectedTime:
      visit.expectedAt &&
      t('passes.expectedTime', {
        day: formatInstant(visit.expectedAt, organization.timezone, 'shortDate'),
        time: formatInstant(visit.expectedAt, organization.timezone, 'time'),
      }),
    details: [
      { label: t('visits.fields.hostUserId'), value: namesById[visit.hostUserId ?? ''] },
      { label: t('visits.fields.departmentId'), value: namesById[visit.departmentId] },
      { label: t('visits.fields.purposeId'), value: namesById[visit.purposeId] },
      { label: t('visits.fields.company'), value: visit.company },
    ],
  };
  const share = useAsyncAction(async () => {
    const anchor = shareButtonRef.current
      ? await measureInWindow(shareButtonRef.current)
      : undefined;
    await printing.sharePdf(await renderPassPage(pass), { fileName: 'visitor-pass.pdf', anchor });
  });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <PassCard pass={pass} />
      <FailureBanner failure={share.failure} />
      <Stack gap="sm">
        <View ref={shareButtonRef} collapsable={false}>
          <Button
            icon="share"
            label={t('passes.share')}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        </View>
        <Button
          variant="secondary"
          icon="email"
          label={t('passes.email.title')}
          isDisabled={isOffline || isReadOnly}
          onPress={() => setIsEmailDialogOpen(true)}
        />
        {isOffline && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('passes.email.offline')}
          </AppText>
        )}
      </Stack>
      {isEmailDialogOpen && (
        <PassEmailDialog visit={visit} onClose={() => setIsEmailDialogOpen(false)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: sizes.dialogWidth, alignSelf: 'center', gap: spacing.lg },
});
