import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Icon from '../../../shared/components/Icon';
import Touchable from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, sizes, spacing } from '../../../shared/theme/tokens';

interface FilterButtonProps {
  name: string;
  /** The chosen value. Without one, the button shows `name`. */
  value?: string;
  onPress(): void;
}

const MAX_LABEL_WIDTH = 240;

export default function FilterButton({ name, value, onPress }: FilterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={value ? t('history.filterValue', { name, value }) : name}
      onPress={onPress}
      style={[styles.button, value !== undefined && styles.active]}
    >
      <AppText
        variant="bodyMedium"
        color={value ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {value ?? name}
      </AppText>
      <Icon name="expand" color={value ? 'onPrimary' : 'textSecondary'} size={14} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { maxWidth: MAX_LABEL_WIDTH },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
