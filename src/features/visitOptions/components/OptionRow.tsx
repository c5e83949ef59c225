import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import Stack from '../../../shared/components/Stack';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { useWorkspace } from '../../../store/workspace';
import type { VisitOption } from '../services/visitOptionsApi';

interface OptionRowProps {
  option: VisitOption;
  /** Undefined for the first option of its group. */
  previous: VisitOption | undefined;
  /** Undefined for the last option of its group. */
  next: VisitOption | undefined;
  onSwap(neighbor: VisitOption): void;
  onEdit(): void;
}

export default function OptionRow({ option, previous, next, onSwap, onEdit }: OptionRowProps) {
  const { t } = useTranslation();
  const { isReadOnly } = useWorkspace();
  const { name } = option;
  const moves = [
    { direction: 'moveUp', neighbor: previous },
    { direction: 'moveDown', neighbor: next },
  ] as const;

  return (
    <Stack isRow isWrapping gap="sm" style={styles.row}>
      <AppText variant="rowTitle" style={styles.name}>
        {name}
      </AppText>
      <Stack isRow>
        {moves.map(({ direction, neighbor }) => (
          <Button
            key={direction}
            variant="text"
            size="small"
            icon={direction}
            isIconOnly
            label={t(`visitOptions.${direction}`, { name })}
            isDisabled={isReadOnly || !neighbor}
            onPress={() => neighbor && onSwap(neighbor)}
          />
        ))}
        <Button
          variant="secondary"
          size="small"
          icon="edit"
          isIconOnly
          label={t('visitOptions.editLabel', { name })}
          isDisabled={isReadOnly}
          onPress={onEdit}
        />
      </Stack>
    </Stack>
  );
}

// When the name and the buttons do not fit side by side, the buttons wrap under the name.
const styles = StyleSheet.create({
  row: {
    minHeight: sizes.mainAction,
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
    padding: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
