import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import Button from '../components/Button';
import { useTheme } from '../theme/ThemeContext';
import { formatInstant } from '../utils/time';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** An ISO instant. The input changes only the part that `mode` names. */
  value: string;
  timezone: string;
  onChange(value: string): void;
}

export default function DateTimeInput({
  label,
  mode,
  value,
  timezone,
  onChange,
}: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode,
    value: new Date(value),
    timeZoneName: timezone,
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString()),
  };

  // Android has only a dialog, which opens as soon as it is rendered.
  if (Platform.OS === 'android') {
    const formattedValue = formatInstant(value, timezone, mode === 'date' ? 'shortDate' : 'time');
    return (
      <Button
        variant="secondary"
        label={formattedValue}
        accessibilityLabel={`${label}, ${formattedValue}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
