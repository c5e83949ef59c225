import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';

export default function DataLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListSection title={t('settings.sections.data')}>
      <ListRow
        title={t('privacy.title')}
        subtitle={t('privacy.subtitle')}
        leading={<IconTile icon="privacy" />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('auditLog.title')}
        subtitle={t('auditLog.subtitle')}
        leading={<IconTile icon="auditLog" />}
        onPress={() => navigation.navigate('AuditLog')}
      />
    </ListSection>
  );
}
