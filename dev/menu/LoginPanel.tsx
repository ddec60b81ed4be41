import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorText, ListGroup, ListRow, Section } from '../../src/ui/primitives';
import type { DevPhone } from '../devPhone';
import { fetchLastMail, type RelayedMail } from '../relay/relayClient';
import { MEMBER_NAMES } from '../seed/accounts';
import { signInAsNewUser, signInAsSampleMember } from '../testLogins';

const SAMPLE_ROLES = ['Owner', 'Member'];

export function LoginPanel({ phone, onSignedIn }: { phone: DevPhone; onSignedIn: () => void }): ReactElement {
  const [lastMail, setLastMail] = useState<RelayedMail | null>(null);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    fetchLastMail(phone.relayUrl).then(setLastMail, (error: Error) => setErrorMessage(error.message));
  }, [phone]);

  function trackSignIn(signIn: Promise<void>): void {
    setIsSigningIn(true);
    signIn.then(onSignedIn, (error: Error) => setErrorMessage(error.message)).finally(() => setIsSigningIn(false));
  }

  return (
    <Section title="Test logins">
      <ListGroup>
        {SAMPLE_ROLES.map((role, memberIndex) => (
          <ListRow
            key={role}
            icon={User}
            title={`Sign in as ${MEMBER_NAMES[memberIndex]}`}
            subtitle={`${role} of the sample household`}
            disabled={isSigningIn}
            onPress={() => trackSignIn(signInAsSampleMember(phone, memberIndex))}
          />
        ))}
        <ListRow
          icon={UserPlus}
          title="Sign in as a new user"
          disabled={isSigningIn}
          onPress={() => trackSignIn(signInAsNewUser(phone))}
        />
        <ListRow icon={Mail} title="Last e-mailed code" subtitle={lastMail?.to} value={lastMail?.code ?? 'None'} />
      </ListGroup>
      <ErrorText message={errorMessage} />
    </Section>
  );
}
