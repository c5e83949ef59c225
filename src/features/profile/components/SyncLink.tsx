import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';

/** Opens the Sync screen for a host, whose menu does not list it. */
export default function SyncLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection>
      <ListRow
        title={t('sync.title')}
        subtitle={t('profile.syncDescription')}
        leading={<IconTile icon="sync" />}
        onPress={() => navigation.navigate('Sync')}
      />
    </ListSection>
  );
}
