import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../shared/components/Button';
import { useWorkspace } from '../../../store/workspace';
import type { Analytics } from '../services/analyticsApi';
import DepartmentBar from './DepartmentBar';

interface DepartmentChartProps {
  rows: Analytics['byDepartment'];
  onSelect(departmentId: string): void;
}

const COLLAPSED_ROW_COUNT = 6;

export default function DepartmentChart({ rows, onSelect }: DepartmentChartProps) {
  const { t } = useTranslation();
  const { namesById } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const maxCount = rows[0]?.visitorCount ?? 1;

  return (
    <View>
      {shownRows.map(({ id, visitorCount }) => (
        <DepartmentBar
          key={id}
          name={namesById[id]}
          visitorCount={visitorCount}
          maxCount={maxCount}
          onPress={() => onSelect(id)}
        />
      ))}
      {shownRows.length < rows.length && (
        <Button
          variant="text"
          size="small"
          label={t('analytics.showAll', { total: rows.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
