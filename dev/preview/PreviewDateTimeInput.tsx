import type { DateTimeInputProps } from '../../src/shared/platform/DateTimeInput';
import { useTheme } from '../../src/shared/theme/ThemeContext';
import { radii, sizes, spacing, typography } from '../../src/shared/theme/tokens';
import { formatInstant, getInstantOfLocalTime, getLocalDate } from '../../src/shared/utils/time';

export default function PreviewDateTimeInput({
  label,
  mode,
  value,
  timezone,
  onChange,
}: DateTimeInputProps) {
  const { colors, isDark } = useTheme();
  const parts = {
    date: getLocalDate(value, timezone),
    time: formatInstant(value, timezone, 'time'),
  };

  function changePart(text: string) {
    const date = mode === 'date' ? text : parts.date;
    const time = mode === 'time' ? text : parts.time;
    if (date >= '1970' && time !== '') onChange(getInstantOfLocalTime(date, time, timezone));
  }

  return (
    <input
      aria-label={label}
      type={mode}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={{
        ...typography.input,
        height: sizes.control,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radii.control,
        color: colors.text,
        background: colors.neutralContainer,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
