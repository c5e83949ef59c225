import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../shared/components/Chip';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import FilterButton from './FilterButton';

interface ChoiceFilterProps<Value> {
  name: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter with one value or none. */
export default function ChoiceFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
}: ChoiceFilterProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue: Value | undefined) {
    onChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <FilterButton
        name={name}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={name} onClose={() => setIsOpen(false)}>
          <Stack isRow isWrapping gap="sm" role="radiogroup" aria-label={name}>
            {[{ value: undefined, label: t('history.all') }, ...options].map((option) => (
              <Chip
                key={option.value ?? ''}
                label={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
