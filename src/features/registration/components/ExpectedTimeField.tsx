import { useTranslation } from 'react-i18next';
import { MAX_EXPECTED_AT_AGE_MS } from '../../../shared/api/generated/visitRules';
import Field from '../../../shared/components/Field';
import Stack from '../../../shared/components/Stack';
import { useServices } from '../../../shared/platform/services';
import { MINUTE_MS } from '../../../shared/utils/time';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

interface ExpectedTimeFieldProps {
  value: string;
  onChange(value: string): void;
  /** A stored time is not an error, however old it is. */
  storedValue?: string | null;
}

const STEP_MS = 30 * MINUTE_MS;

/** The first half hour that is at least 30 minutes away. */
export function getDefaultExpectedTime(now: number): string {
  return new Date(Math.ceil(now / STEP_MS + 1) * STEP_MS).toISOString();
}

export function isExpectedTimeValid(value: string, now: number): boolean {
  return now - Date.parse(value) <= MAX_EXPECTED_AT_AGE_MS;
}

export default function ExpectedTimeField({
  value,
  onChange,
  storedValue,
}: ExpectedTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { timezone } = useWorkspace().organization;
  const isValid = isExpectedTimeValid(value, useCurrentTime()) || value === storedValue;
  return (
    <Field
      label={t('visits.fields.expectedAt')}
      error={isValid ? undefined : t('errors.EXPECTED_AT_IN_PAST')}
    >
      <Stack isRow isWrapping gap="sm">
        <DateTimeInput
          mode="date"
          label={t('registration.expectedDate')}
          value={value}
          timezone={timezone}
          onChange={onChange}
        />
        <DateTimeInput
          mode="time"
          label={t('registration.expectedTime')}
          value={value}
          timezone={timezone}
          onChange={onChange}
        />
      </Stack>
    </Field>
  );
}
