import type { ComponentProps } from 'react';
import { createStyles } from '../theme/ThemeContext';
import { radii, shadows, spacing } from '../theme/tokens';
import Stack from './Stack';

interface CardProps extends ComponentProps<typeof Stack> {
  /** For rows that run from edge to edge. */
  isFlush?: boolean;
}

export default function Card({ isFlush, style, ...stackProps }: CardProps) {
  const styles = useStyles();
  return (
    <Stack {...stackProps} style={[styles.card, isFlush ? styles.flush : styles.padded, style]} />
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  flush: { overflow: 'hidden' },
  padded: { padding: spacing.lg },
}));
