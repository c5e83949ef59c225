import { useState, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import Field from './Field';
import { useInputStyles } from './inputStyles';
import Stack from './Stack';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  trailing?: ReactNode;
}

export default function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  trailing,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { colors } = useTheme();
  const styles = useInputStyles();
  const isPhone = inputProps.inputMode === 'tel';
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} error={error?.message}>
      <Stack
        isRow
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          ref={ref}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // Leaving an empty field is not yet a mistake; submitting reports it.
            if (value !== '') onBlur();
          }}
          style={[styles.text, styles.input, isPhone && styles.leftToRight]}
        />
        {trailing}
      </Stack>
    </Field>
  );
}
