import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import IconTile from '../../../shared/components/IconTile';
import ListRow from '../../../shared/components/ListRow';
import ListSection from '../../../shared/components/ListSection';
import Stack from '../../../shared/components/Stack';
import Tag from '../../../shared/components/Tag';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import DepartmentDialog from '../../departments/components/DepartmentDialog';
import type { SetupSteps } from '../hooks/useSetupSteps';

export default function SetupChecklist({ steps }: { steps: SetupSteps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const [isAddingDepartment, setIsAddingDepartment] = useState(false);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  function openStep({ name, screen, isDone }: SetupSteps[number]): void {
    if (name === 'department' && !isDone) setIsAddingDepartment(true);
    else navigation.navigate(screen);
  }

  return (
    <>
      <ListSection>
        <Stack gap="sm" style={styles.header}>
          <AppText variant="heading" role="heading">
            {t('overview.setup.title')}
          </AppText>
          <AppText color="textSecondary">
            {t('overview.setup.progress', { doneCount, stepCount: steps.length })}
          </AppText>
          <Stack isRow gap="xs">
            {steps.map(({ name }, index) => (
              <View key={name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
            ))}
          </Stack>
        </Stack>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            title={t(`overview.setup.${step.name}.title`)}
            subtitle={step.isDone ? undefined : t(`overview.setup.${step.name}.message`)}
            leading={<IconTile icon={step.icon} tone={step.isDone ? 'success' : 'primary'} />}
            tag={
              step.isDone && <Tag tone="success" icon="check" label={t('overview.setup.done')} />
            }
            onPress={() => openStep(step)}
          />
        ))}
        <Stack isRow isWrapping style={styles.links}>
          <Button
            variant="text"
            size="small"
            icon="tags"
            label={t('overview.setup.visitOptions')}
            onPress={() => navigation.navigate('VisitOptions')}
          />
          <Button
            variant="text"
            size="small"
            icon="settings"
            label={t('overview.setup.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Stack>
      </ListSection>
      {isAddingDepartment && <DepartmentDialog onClose={() => setIsAddingDepartment(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { padding: spacing.lg },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  doneSegment: { backgroundColor: colors.success },
  links: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
