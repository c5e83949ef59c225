import type { ComponentProps } from 'react';
import CounterCard from '../../../shared/components/CounterCard';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';

interface CounterGridProps {
  counters: ComponentProps<typeof CounterCard>[];
}

/** Four counters: one row beside the sidebar, two rows on narrower screens. */
export default function CounterGrid({ counters }: CounterGridProps) {
  const { isExpanded } = useLayout();
  const rows = isExpanded ? [counters] : [counters.slice(0, 2), counters.slice(2)];
  return (
    <Stack gap="md">
      {rows.map((row, index) => (
        <Stack key={index} isRow gap="md">
          {row.map((counter) => (
            <CounterCard key={counter.label} {...counter} />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
