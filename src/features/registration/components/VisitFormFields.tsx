import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../shared/components/Card';
import FieldRow from '../../../shared/components/FieldRow';
import Icon from '../../../shared/components/Icon';
import TextField from '../../../shared/components/TextField';
import { parsePhone } from '../../../shared/utils/phone';
import type { VisitForm } from '../hooks/useVisitForm';
import ChoiceFields from './ChoiceFields';
import DestinationFields from './DestinationFields';

interface VisitFormFieldsProps {
  form: VisitForm;
  /** Further fields, at the end of the card. */
  children?: ReactNode;
}

export default function VisitFormFields({ form, children }: VisitFormFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus, trigger, getFieldState } = form;
  const isPhoneValid =
    parsePhone(useWatch({ control, name: 'phone' }), getLocales()[0].regionCode) !== null;

  // A short number may still become valid, so it is judged on leaving the field. A letter cannot.
  function validatePhoneEarly(text: string) {
    if (/\p{L}/u.test(text) || getFieldState('phone').invalid) void trigger('phone');
  }

  // Autofill would offer the guard's own contact details.
  const inputProps = {
    control,
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  return (
    <Card gap="lg">
      <FieldRow>
        <TextField
          {...inputProps}
          name="name"
          label={t('visits.fields.name')}
          autoCapitalize="words"
          onSubmitEditing={() => setFocus('phone')}
        />
        <TextField
          {...inputProps}
          name="phone"
          label={t('visits.fields.phone')}
          inputMode="tel"
          trailing={isPhoneValid && <Icon name="onSite" color="success" />}
          onChangeText={validatePhoneEarly}
          onSubmitEditing={() => setFocus('company')}
        />
      </FieldRow>
      <TextField
        {...inputProps}
        name="company"
        label={t('common.optional', { label: t('visits.fields.company') })}
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ChoiceFields form={form} />
      <DestinationFields form={form} />
      <TextField
        control={control}
        name="note"
        label={t('common.optional', { label: t('visits.fields.note') })}
        placeholder={t('registration.notePlaceholder')}
        returnKeyType="done"
      />
      {children}
    </Card>
  );
}
