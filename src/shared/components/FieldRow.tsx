import { Children, type ReactNode } from 'react';
import { useLayout } from '../hooks/useLayout';
import Stack from './Stack';

/** Fields side by side on a tablet, and one under the other on a phone. */
export default function FieldRow({ children }: { children: ReactNode }) {
  const { isCompact } = useLayout();
  return (
    <Stack isRow={!isCompact} gap="lg" style={{ alignItems: 'stretch' }}>
      {Children.map(children, (child) => child && <Stack isFlexible={!isCompact}>{child}</Stack>)}
    </Stack>
  );
}
