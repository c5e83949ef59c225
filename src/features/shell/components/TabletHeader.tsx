import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';
import type { HeaderProps } from './PhoneHeader';

export default function TabletHeader({ title, subtitle, actions, onBack }: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Stack isRow isWrapping gap="md" style={{ paddingTop: insets.top + spacing.xxl }}>
      {onBack && (
        <Button
          variant="neutral"
          size="small"
          icon="back"
          isIconOnly
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Stack style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
      </Stack>
      <Stack isRow isWrapping gap="md" style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Actions that do not fit beside the title wrap under it.
  titles: { flex: 1, minWidth: '25%' },
  actions: { maxWidth: '100%' },
});
