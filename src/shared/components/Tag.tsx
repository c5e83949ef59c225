import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { useTheme } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  return (
    <Stack
      isRow
      gap="xs"
      style={[
        styles.tag,
        {
          backgroundColor: colors[`${tone}Container`],
          borderRadius: icon ? radii.control : radii.tag,
        },
      ]}
    >
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText
        variant="pill"
        color={tone === 'neutral' && !icon ? 'text' : tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
});
