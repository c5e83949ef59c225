import { StyleSheet, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Dialog from '../../../shared/components/Dialog';
import Icon from '../../../shared/components/Icon';
import Touchable from '../../../shared/components/Touchable';
import { sizes, spacing } from '../../../shared/theme/tokens';

interface FilterDialogProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

export default function FilterDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: FilterDialogProps<Value>) {
  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
            style={styles.option}
          >
            <AppText variant="bodyMedium" style={styles.label}>
              {option.label}
            </AppText>
            {option.value === value && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
