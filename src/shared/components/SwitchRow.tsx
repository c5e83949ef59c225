import { Switch } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import ListRow from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({
  title,
  subtitle,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={title}
      accessibilityHint={subtitle}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ true: colors.primary, false: colors.inputBorder }}
      thumbColor={colors.onHeader}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={toggle} isTextDecorative />;
}
