import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createHttpClient } from '../src/shared/api/httpClient';
import AppText from '../src/shared/components/AppText';
import Button from '../src/shared/components/Button';
import Card from '../src/shared/components/Card';
import FailureBanner from '../src/shared/components/FailureBanner';
import Stack from '../src/shared/components/Stack';
import { useAsyncAction } from '../src/shared/hooks/useAsyncAction';
import { useServices } from '../src/shared/platform/services';
import { spacing } from '../src/shared/theme/tokens';
import { useAppDispatch, useAppSelector } from '../src/store/hooks';
import { requestSignInCode, signIn } from '../src/store/session/openSession';

interface DemoAccount {
  name: string;
  email: string;
  description: string;
}

/** Signs in as a demo account with one tap: it requests a code and reads it from the dev mailbox. */
export default function DemoAccountPicker() {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const isSignedOut = useAppSelector((state) => state.session.status === 'signed_out');
  const [accounts, setAccounts] = useState<DemoAccount[]>([]);
  const signInAs = useAsyncAction(async (email: string) => {
    await dispatch(requestSignInCode(email));
    const { code } = await createHttpClient(apiUrl)<{ code: string }>({
      method: 'POST',
      url: '/dev/sign-in-code',
      data: { email },
    });
    await dispatch(signIn(email, code));
  });

  useEffect(() => {
    if (isSignedOut)
      createHttpClient(apiUrl)<DemoAccount[]>({ url: '/dev/accounts' }).then(setAccounts, () =>
        setAccounts([]),
      );
  }, [apiUrl, isSignedOut]);

  if (!isSignedOut || accounts.length === 0) return null;
  return (
    <Card gap="xs" style={styles.card} testID="dev.accountPicker">
      <AppText variant="pill" color="textSecondary">
        Demo accounts
      </AppText>
      <FailureBanner failure={signInAs.failure} />
      <Stack isRow isWrapping gap="xs">
        {accounts.map(({ name, email, description }) => (
          <Button
            key={email}
            variant="secondary"
            size="small"
            label={description}
            accessibilityLabel={`${description}: ${name}`}
            isDisabled={signInAs.isRunning}
            onPress={() => signInAs.run(email)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    maxWidth: '96%',
    padding: spacing.sm,
  },
});
