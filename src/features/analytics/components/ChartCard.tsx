import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button, { type ButtonProps } from '../../../shared/components/Button';
import Card from '../../../shared/components/Card';
import Stack from '../../../shared/components/Stack';
import { spacing } from '../../../shared/theme/tokens';

interface ChartCardProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Takes an equal share of a row. */
  isFlexible?: boolean;
  children: ReactNode;
}

export default function ChartCard({ title, action, isFlexible, children }: ChartCardProps) {
  return (
    <Card gap="sm" isFlexible={isFlexible} style={styles.card}>
      <Stack isRow gap="sm">
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  title: { flex: 1 },
  action: { marginVertical: -spacing.md, marginEnd: -spacing.sm },
});
