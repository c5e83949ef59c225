import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import SearchField from '../../../shared/components/SearchField';
import Screen from '../../shell/components/Screen';
import VisitorResults from '../components/VisitorResults';

export default function FindVisitorToEraseScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('privacy.search.title')} isNarrow>
      <SearchField placeholder={t('privacy.search.placeholder')} onSearch={setSearch} />
      {search ? (
        <VisitorResults search={search} />
      ) : (
        <EmptyState
          icon="privacy"
          title={t('privacy.search.start.title')}
          message={t('privacy.search.start.message')}
        />
      )}
    </Screen>
  );
}
