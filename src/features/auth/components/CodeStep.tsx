import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Button from '../../../shared/components/Button';
import FailureBanner from '../../../shared/components/FailureBanner';
import Stack from '../../../shared/components/Stack';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { spacing } from '../../../shared/theme/tokens';
import { useAppDispatch } from '../../../store/hooks';
import { requestSignInCode, signIn } from '../../../store/session/openSession';
import WelcomeLayout from '../../shell/components/WelcomeLayout';
import CodeInput, { CODE_LENGTH } from './CodeInput';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

const RESEND_DELAY_SECONDS = 30;

export default function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const verify = useAsyncAction((fullCode: string) => dispatch(signIn(email, fullCode)));
  const resend = useAsyncAction(async () => {
    await dispatch(requestSignInCode(email));
    setCode('');
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  });

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  function changeCode(nextCode: string) {
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void verify.run(nextCode);
    setCode(nextCode);
  }

  // Editing the code hides its error.
  const verifyFailure = code.length === CODE_LENGTH ? verify.failure : null;
  const message = (
    <AppText color="textSecondary">
      {t('auth.code.message')}
      {'\n'}
      <AppText variant="bodyStrong">{email}</AppText>
    </AppText>
  );
  return (
    <WelcomeLayout title={t('auth.code.title')} message={message}>
      <CodeInput
        code={code}
        isInvalid={verifyFailure?.code === 'INVALID_CODE'}
        onChange={changeCode}
      />
      <FailureBanner failure={verifyFailure ?? resend.failure} />
      <Button
        label={t('auth.code.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verify.isRunning}
        onPress={() => verify.run(code)}
      />
      <Stack isRow isWrapping style={styles.links}>
        <Button
          variant="text"
          size="small"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
        {remainingSeconds > 0 ? (
          <AppText color="textSecondary" style={styles.countdown}>
            {t('auth.code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })}
          </AppText>
        ) : (
          <Button
            variant="text"
            size="small"
            label={t('auth.code.resend')}
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        )}
      </Stack>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  // The margin cancels a text button's padding, which aligns its label with the boxes.
  links: { justifyContent: 'space-between', marginHorizontal: -spacing.sm },
  countdown: { paddingHorizontal: spacing.sm },
});
