import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailure } from '../api/failures';
import EmptyState from './EmptyState';
import ListSkeleton from './ListSkeleton';

interface AsyncContentProps<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows data whenever there is any, else the error with a retry, else a skeleton. */
export default function AsyncContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: AsyncContentProps<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return skeleton;

  const { code } = getFailure(query.error);
  const isOffline = code === 'NETWORK_UNAVAILABLE';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'error'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t('common.loadFailed')}
      message={t(`errors.${code}`)}
      action={{
        label: t('common.tryAgain'),
        icon: 'retry',
        variant: 'secondary',
        onPress: query.refetch,
      }}
    />
  );
}
