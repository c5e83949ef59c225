import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Banner from '../../../shared/components/Banner';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import TextField from '../../../shared/components/TextField';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { createEmailSchema } from '../../../shared/utils/fieldSchemas';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { requestSignInCode } from '../../../store/session/openSession';
import WelcomeLayout from '../../shell/components/WelcomeLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export default function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { signOutReason, unsentEmails } = useAppSelector((state) => state.session);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: initialEmail },
  });
  const submit = useAsyncAction(() =>
    handleSubmit(async ({ email }) => {
      await dispatch(requestSignInCode(email));
      onCodeSent(email);
    })(),
  );

  return (
    <WelcomeLayout title={t('auth.email.title')} message={t('auth.email.message')}>
      {signOutReason && signOutReason !== 'requested' && (
        <Banner tone="warning" icon="info" message={t(`auth.signedOut.${signOutReason}`)} />
      )}
      {unsentEmails.map((email) => (
        <Banner
          key={email}
          tone="warning"
          icon="upload"
          message={t('auth.unsentChanges', { email })}
        />
      ))}
      <TextField
        control={control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit.run}
      />
      <FailureBanner failure={submit.failure} />
      <Button label={t('auth.email.submit')} isLoading={submit.isRunning} onPress={submit.run} />
    </WelcomeLayout>
  );
}
