import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../shared/components/Banner';
import { useGetActiveRollCallQuery } from '../services/rollCallApi';
import { formatRosterStatus, getRoster } from '../services/roster';

/** Renders nothing for role user, whose device holds no roll call. */
export default function RollCallBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const active = useGetActiveRollCallQuery().data;
  if (!active) return null;
  return (
    <Banner
      tone="danger"
      icon="rollCall"
      title={t('rollCall.banner.title')}
      message={formatRosterStatus(getRoster(active))}
      action={{ label: t('rollCall.banner.open'), onPress: () => navigation.navigate('RollCall') }}
    />
  );
}
