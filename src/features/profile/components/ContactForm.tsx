import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import type { Profile } from '../../../shared/api/types';
import Button from '../../../shared/components/Button';
import DiscardGuard from '../../../shared/components/DiscardGuard';
import FailureBanner from '../../../shared/components/FailureBanner';
import FieldRow from '../../../shared/components/FieldRow';
import TextField from '../../../shared/components/TextField';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import {
  createOptionalSchema,
  createPhoneSchema,
  createTextSchema,
} from '../../../shared/utils/fieldSchemas';
import { formatPhone } from '../../../shared/utils/phone';
import { useAppDispatch } from '../../../store/hooks';
import { useWorkspace } from '../../../store/workspace';
import { updateProfile } from '../services/profileApi';

function convertToFormInput({ displayName, phone }: Pick<Profile, 'displayName' | 'phone'>) {
  return { displayName: displayName ?? '', phone: phone ? formatPhone(phone) : '' };
}

export default function ContactForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const schema = z.object({
    displayName: createTextSchema(TEXT_RULES.personName),
    phone: createOptionalSchema(createPhoneSchema()),
  });
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    values: convertToFormInput(useWorkspace().profile),
    mode: 'onTouched',
  });
  const save = useAsyncAction(() =>
    handleSubmit(async (changes) => {
      await dispatch(updateProfile(changes));
      reset(convertToFormInput(changes));
      showToast({ title: t('profile.saved') });
    })(),
  );

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="displayName"
          label={t('profile.displayName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label={t('common.optional', { label: t('visits.fields.phone') })}
          placeholder={t('profile.phonePlaceholder')}
          autoComplete="tel"
          inputMode="tel"
          returnKeyType="done"
          onSubmitEditing={save.run}
        />
      </FieldRow>
      <FailureBanner failure={save.failure} />
      {formState.isDirty && (
        <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      )}
      <DiscardGuard hasChanges={formState.isDirty} />
    </>
  );
}
