import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useGetActiveRollCallQuery } from '../services/rollCallApi';
import { getRoster } from '../services/roster';

/** Renders nothing for role user, whose device holds no roll call. */
export default function RollCallBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useGetActiveRollCallQuery().data;
  if (!active) return null;
  const count = getRoster(active).notFound.length;
  return (
    <Banner
      tone="danger"
      icon="rollCall"
      title={t('rollCall.banner.title')}
      message={count === 0 ? t('rollCall.allSafe') : t('rollCall.notFoundYet', { count })}
      action={{ label: t('rollCall.banner.open'), onPress: () => navigation.navigate('RollCall') }}
    />
  );
}
