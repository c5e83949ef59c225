import { Children, type ReactNode } from 'react';
import { spacing } from '../theme/tokens';
import AppText from './AppText';
import Card from './Card';
import Divider from './Divider';
import Stack from './Stack';

interface ListSectionProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers, under an optional title. Renders nothing without rows. */
export default function ListSection({ title, children }: ListSectionProps) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm">
      {title && (
        <AppText
          variant="label"
          color="textSecondary"
          role="heading"
          style={{ paddingHorizontal: spacing.xs }}
        >
          {title}
        </AppText>
      )}
      <Card isFlush>
        {rows.flatMap((row, index) =>
          index === 0 ? [row] : [<Divider key={`divider-${index}`} />, row],
        )}
      </Card>
    </Stack>
  );
}
