import { useState } from 'react';
import { useAndroidBack } from '../../../shared/platform/useAndroidBack';
import CodeStep from '../components/CodeStep';
import EmailStep from '../components/EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = () => setIsCodeSent(false);
  useAndroidBack(isCodeSent, showEmailStep);

  function handleCodeSent(sentEmail: string) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={showEmailStep} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
