import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';
import { sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Button, { type ButtonProps } from './Button';
import IconTile from './IconTile';
import Stack from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export default function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <Stack gap="sm" style={styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  text: { maxWidth: sizes.dialogWidth },
});
