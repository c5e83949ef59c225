import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Touchable from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';

export default function OrganizationLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useWorkspace().organization;
  return (
    <Touchable
      aria-label={t('shell.switchOrganization', { name })}
      onPress={() => navigation.navigate('OrganizationPicker')}
      style={styles.link}
    >
      <AppText variant="label" color="onHeaderSecondary" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Icon name="switch" color="onHeaderSecondary" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    marginBottom: -spacing.sm,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
