import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Avatar from '../../../shared/components/Avatar';
import Banner from '../../../shared/components/Banner';
import Card from '../../../shared/components/Card';
import ListCardRow from '../../../shared/components/ListCardRow';
import ListRow from '../../../shared/components/ListRow';
import Stack from '../../../shared/components/Stack';
import { useBottomInset } from '../../../shared/hooks/useBottomInset';
import { spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import CandidateRow from './CandidateRow';

interface CandidateListProps {
  person: Schemas['ErasureCandidates'];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

export default function CandidateList({ person, selectedIds, onChange }: CandidateListProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { name, phone, candidates, openVisitCount, hasMore } = person;

  function toggleVisit(visitId: string) {
    onChange(
      selectedIds.includes(visitId)
        ? selectedIds.filter((id) => id !== visitId)
        : [...selectedIds, visitId],
    );
  }

  const header = (
    <Stack gap="md" style={{ paddingBottom: spacing.md }}>
      <Card isFlush>
        <ListRow leading={<Avatar name={name} />} title={name} subtitle={formatPhoneLabel(phone)} />
      </Card>
      {openVisitCount > 0 && (
        <Banner
          tone="warning"
          icon="warning"
          message={t('privacy.erasure.openVisits', { count: openVisitCount })}
        />
      )}
      {hasMore && <Banner tone="warning" icon="info" message={t('privacy.erasure.hasMore')} />}
      <AppText color="textSecondary">{t('privacy.erasure.choose')}</AppText>
    </Stack>
  );

  return (
    <FlashList
      data={candidates}
      extraData={selectedIds}
      keyExtractor={({ visit }) => visit.id}
      renderItem={({ item, index }) => (
        <ListCardRow index={index} rowCount={candidates.length}>
          <CandidateRow
            candidate={item}
            isSelected={selectedIds.includes(item.visit.id)}
            onToggle={() => toggleVisit(item.visit.id)}
          />
        </ListCardRow>
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
