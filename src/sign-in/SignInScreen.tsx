import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { PhoneStep, usePhoneForm } from './PhoneStep';

/** Both steps of signing in. The phone form lives here, so that going back keeps what was typed. */
export function SignInScreen() {
  const phoneForm = usePhoneForm();
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? (
    <CodeStep phone={sentTo} onBack={() => setSentTo(undefined)} />
  ) : (
    <PhoneStep form={phoneForm} onSent={setSentTo} />
  );
}
