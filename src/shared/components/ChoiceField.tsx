import Chip from './Chip';
import Field from './Field';
import Stack from './Stack';

interface ChoiceFieldProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/** One choice among a few, one tap each. */
export default function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceFieldProps<Value>) {
  return (
    <Field label={label} error={error}>
      <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}
