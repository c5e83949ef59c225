import { rawTimeZones } from '@vvo/tzdb';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import SelectField, { type SelectOption } from '../../../shared/components/SelectField';
import { formatTimezone } from '../services/formatTimezone';

interface TimezoneFieldProps {
  value: string;
  isDisabled?: boolean;
  onChange(timezone: string): void;
}

// Hermes has no Intl.supportedValuesOf, so the names come from a package.
const OPTIONS: SelectOption[] = rawTimeZones
  .map(({ name, countryName, alternativeName, mainCities }) => ({
    value: name,
    label: `${formatTimezone(name)}, ${countryName}`,
    description: [alternativeName, ...mainCities.slice(0, 2)].join(' · '),
  }))
  .sort((first, second) => (first.label < second.label ? -1 : 1));

export default function TimezoneField({ value, isDisabled, onChange }: TimezoneFieldProps) {
  const { t } = useTranslation();
  // The current zone comes first. A device can report UTC or an alias, which OPTIONS lacks.
  const options = useMemo(
    () => [
      OPTIONS.find((option) => option.value === value) ?? { value, label: formatTimezone(value) },
      ...OPTIONS.filter((option) => option.value !== value),
    ],
    [value],
  );
  return (
    <SelectField
      label={t('organizations.timezone')}
      options={options}
      value={value}
      isDisabled={isDisabled}
      onChange={onChange}
      testID="organizations.timezone"
    />
  );
}
