import { useState } from 'react';
import CodeStep from '../components/CodeStep';
import EmailStep from '../components/EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(sentEmail: string) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
