import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import FormScrollView from '../../../shared/components/FormScrollView';
import Icon from '../../../shared/components/Icon';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import SwitchRow from '../../../shared/components/SwitchRow';
import { useWorkspace } from '../../../store/workspace';
import { useSetting } from '../../settings/hooks/useSetting';
import Screen from '../../shell/components/Screen';
import RetentionDialog from '../components/RetentionDialog';
import { formatRetentionPeriod } from '../services/formatRetentionPeriod';

const EFFECTS = [
  { name: 'removed', icon: 'delete', color: 'danger' },
  { name: 'kept', icon: 'analytics', color: 'success' },
  { name: 'devices', icon: 'sync', color: 'primary' },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isReadOnly } = useWorkspace();
  const [retentionDays, saveRetentionDays] = useSetting('retentionDays');
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);

  function toggleRetention(isOn: boolean) {
    if (isOn) setIsChoosingPeriod(true);
    else void saveRetentionDays(null);
  }

  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')} isNarrow>
      <FormScrollView>
        <ListSection title={t('privacy.retention.section')}>
          <SwitchRow
            title={t('privacy.retention.title')}
            subtitle={t(retentionDays ? 'privacy.retention.on' : 'privacy.retention.off')}
            value={retentionDays !== null}
            isDisabled={isReadOnly}
            onChange={toggleRetention}
          />
          {retentionDays !== null && (
            <ListRow
              title={t('privacy.retention.period')}
              subtitle={formatRetentionPeriod(retentionDays)}
              onPress={isReadOnly ? undefined : () => setIsChoosingPeriod(true)}
            />
          )}
        </ListSection>
        <ListSection title={t('privacy.erasure.section')}>
          <ListRow
            leading={<IconTile icon="search" />}
            title={t('privacy.search.title')}
            subtitle={t('privacy.search.hint')}
            onPress={() => navigation.navigate('FindVisitorToErase')}
          />
        </ListSection>
        <Card gap="md">
          <AppText variant="rowTitle" role="heading">
            {t('privacy.effects.title')}
          </AppText>
          {EFFECTS.map(({ name, icon, color }) => (
            <Stack key={name} isRow gap="md" style={styles.effect}>
              <Icon name={icon} color={color} />
              <Stack isFlexible>
                <AppText color="textSecondary">{t(`privacy.effects.${name}`)}</AppText>
              </Stack>
            </Stack>
          ))}
        </Card>
      </FormScrollView>
      {isChoosingPeriod && <RetentionDialog onClose={() => setIsChoosingPeriod(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ effect: { alignItems: 'flex-start' } });
