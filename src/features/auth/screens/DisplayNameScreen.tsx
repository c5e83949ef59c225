import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TEXT_RULES } from '../../../shared/api/generated/textRules';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createTextSchema } from '../../../shared/utils/fieldSchemas';
import { useAppDispatch } from '../../../store/hooks';
import { updateProfile } from '../../profile/services/profileApi';
import WelcomeLayout from '../../shell/components/WelcomeLayout';
import SignOutButton from '../components/SignOutButton';

const schema = z.object({ displayName: createTextSchema(TEXT_RULES.personName) });

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '' },
  });
  const submit = useAsyncAction(() => handleSubmit((values) => dispatch(updateProfile(values)))());

  return (
    <WelcomeLayout title={t('auth.name.title')} message={t('auth.name.message')}>
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit.run}
      />
      <FailureBanner failure={submit.failure} />
      <Button label={t('common.continue')} isLoading={submit.isRunning} onPress={submit.run} />
      <SignOutButton variant="text" />
    </WelcomeLayout>
  );
}
