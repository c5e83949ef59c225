import { rawTimeZones } from '@vvo/tzdb';
import { useTranslation } from 'react-i18next';
import SelectField, { type SelectOption } from '../../../shared/components/SelectField';

interface TimezoneFieldProps {
  value: string;
  isDisabled?: boolean;
  onChange(timezone: string): void;
}

// Hermes has no Intl.supportedValuesOf, so the names come from a package.
const OPTIONS: SelectOption[] = rawTimeZones.map(
  ({ name, countryName, alternativeName, mainCities }) => ({
    value: name,
    label: `${name.split('/').at(-1)?.replaceAll('_', ' ')}, ${countryName}`,
    description: [alternativeName, ...mainCities.slice(0, 2)].join(' · '),
  }),
);

export default function TimezoneField({ value, isDisabled, onChange }: TimezoneFieldProps) {
  const { t } = useTranslation();
  // A device can report UTC or an alias, which the list does not name.
  const options = OPTIONS.some((option) => option.value === value)
    ? OPTIONS
    : [{ value, label: value.replaceAll('_', ' ') }, ...OPTIONS];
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
