import { useState } from 'react';

import { EmailAddressForm } from '../components/EmailAddressForm';
import { EmailCodeForm } from '../components/EmailCodeForm';

export function EmailAddressScreen() {
  const [mailedTo, setMailedTo] = useState<string | null>(null);
  return mailedTo ? (
    <EmailCodeForm email={mailedTo} onRestart={() => setMailedTo(null)} />
  ) : (
    <EmailAddressForm onMailed={setMailedTo} />
  );
}
