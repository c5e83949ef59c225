import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Avatar from '../../../shared/components/Avatar';
import Banner from '../../../shared/components/Banner';
import Chip from '../../../shared/components/Chip';
import IconTile from '../../../shared/components/IconTile';
import ListCardRow from '../../../shared/components/ListCardRow';
import ListRow from '../../../shared/components/ListRow';
import Stack from '../../../shared/components/Stack';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { joinParts } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import { countImportedMembers } from '../services/importSummary';
import { listPreviewRows, type PreviewSection } from '../services/listPreviewRows';
import type { ImportResult } from '../services/memberImportApi';
import PreviewNotices from './PreviewNotices';

interface PreviewStepProps {
  fileName: string | undefined;
  preview: ImportResult;
}

const SECTIONS: PreviewSection[] = ['newMembers', 'changedMembers', 'problems'];

export default function PreviewStep({ fileName, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [section, setSection] = useState<PreviewSection>(
    SECTIONS.find((name) => preview[name].length > 0) ?? 'newMembers',
  );
  const rows = listPreviewRows(preview, section);
  const { unchangedCount } = preview;

  const header = (
    <Stack gap="md" style={{ paddingBottom: spacing.md }}>
      <AppText color="textSecondary">
        {joinParts(
          fileName,
          unchangedCount > 0 && t('memberImport.unchanged', { count: unchangedCount }),
        )}
      </AppText>
      <Stack
        isRow
        isWrapping
        gap="sm"
        role="radiogroup"
        aria-label={t('memberImport.previewTitle')}
      >
        {SECTIONS.map((name) => (
          <Chip
            key={name}
            label={t(`memberImport.sections.${name}`, { rowCount: preview[name].length })}
            isSelected={name === section}
            onPress={() => setSection(name)}
          />
        ))}
      </Stack>
      {countImportedMembers(preview) === 0 && (
        <Banner tone="warning" icon="info" message={t('memberImport.nothingToImport')} />
      )}
      <PreviewNotices preview={preview} />
    </Stack>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={({ item, index }) => (
        <ListCardRow index={index} rowCount={rows.length}>
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            leading={
              section === 'problems' ? (
                <IconTile icon="warning" tone="warning" />
              ) : (
                <Avatar name={item.title} size={40} isRound />
              )
            }
          />
        </ListCardRow>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <AppText color="textSecondary" isCentered style={{ padding: spacing.xxl }}>
          {t(`memberImport.emptySections.${section}`)}
        </AppText>
      }
      // No row is focusable, so keyboard users focus the list to scroll it.
      tabIndex={0}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
