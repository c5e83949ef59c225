import { getLocales } from 'expo-localization';
import { useRef, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Visit } from '../../../shared/api/types';
import Card from '../../../shared/components/Card';
import FieldRow from '../../../shared/components/FieldRow';
import Icon from '../../../shared/components/Icon';
import TextField from '../../../shared/components/TextField';
import { useLayout } from '../../../shared/hooks/useLayout';
import { useScrollIntoView } from '../../../shared/hooks/useScrollIntoView';
import { parsePhone } from '../../../shared/utils/phone';
import VisitorSuggestions from '../../returningVisitors/components/VisitorSuggestions';
import type { VisitForm } from '../hooks/useVisitForm';
import ChoiceFields from './ChoiceFields';
import DestinationFields from './DestinationFields';

interface VisitFormFieldsProps {
  form: VisitForm;
  /** Suggests returning visitors under the name and phone. */
  hasSuggestions?: boolean;
  /** With it, a suggested visitor's current visit is offered instead of their details. */
  onOpenVisit?(visit: Visit): void;
  onApplySuggestion?(): void;
  /** Further fields, at the end of the card. */
  children?: ReactNode;
}

export default function VisitFormFields({
  form,
  hasSuggestions,
  onOpenVisit,
  onApplySuggestion,
  children,
}: VisitFormFieldsProps) {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const scrollIntoView = useScrollIntoView();
  const identityRef = useRef<View>(null);
  const { control, setFocus, trigger, getFieldState } = form;
  const phone = useWatch({ control, name: 'phone' });
  const { errors } = useFormState({ control, name: 'phone' });
  const isPhoneValid = !errors.phone && parsePhone(phone, getLocales()[0].regionCode) !== null;

  // A short number may still become valid, so it is validated on blur. One with a letter cannot.
  function validatePhoneEarly(text: string) {
    if (/\p{L}/u.test(text) || getFieldState('phone').invalid) void trigger('phone');
  }

  // The keyboard would otherwise cover the suggestions.
  function revealSuggestions() {
    if (!isExpanded && identityRef.current) scrollIntoView(identityRef.current);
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
      <View ref={identityRef}>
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
      </View>
      {hasSuggestions && (
        <VisitorSuggestions
          form={form}
          isInForm
          onAppear={revealSuggestions}
          onApply={onApplySuggestion}
          onOpenVisit={onOpenVisit}
        />
      )}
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
