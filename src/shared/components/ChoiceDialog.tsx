import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Dialog from './Dialog';
import Icon from './Icon';
import Touchable from './Touchable';
import { sizes, spacing } from '../theme/tokens';

interface ChoiceDialogProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
  /** Shown above the options. */
  children?: ReactNode;
}

export default function ChoiceDialog<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: ChoiceDialogProps<Value>) {
  function selectValue(nextValue: Value): void {
    onChange(nextValue);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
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
