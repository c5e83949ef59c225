import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AsyncContent from '../../../shared/components/AsyncContent';
import EmptyState from '../../../shared/components/EmptyState';
import Screen from '../../shell/components/Screen';
import { useGetLocalVisitQuery } from '../../visits/services/visitsApi';
import VisitorPass from '../components/VisitorPass';

export default function VisitorPassScreen({ route }: StaticScreenProps<{ visitId: string }>) {
  const { t } = useTranslation();
  const query = useGetLocalVisitQuery(route.params.visitId);
  return (
    <Screen title={t('passes.title')} isNarrow>
      <AsyncContent query={query}>
        {(data) =>
          data?.visit.status === 'expected' && data.visit.passToken ? (
            <VisitorPass visit={data.visit} passToken={data.visit.passToken} />
          ) : (
            <EmptyState
              icon="pass"
              tone="neutral"
              title={t('passes.invalid.title')}
              message={t('passes.invalid.message')}
            />
          )
        }
      </AsyncContent>
    </Screen>
  );
}
