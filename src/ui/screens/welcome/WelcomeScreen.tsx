import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { emailSchema } from '../../../domain/household';
import { useAppState, useClient } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useConfirm } from '../../primitives';
import { formatInviteCode } from '../household/inviteText';
import { describeUnsyncedChanges } from '../settings/unsyncedText';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignInRequest } from './useSignInRequest';

/** Signs in with an emailed code. It also renews an expired sign-in, while the store still has the user. */
export function WelcomeScreen({ route }: ScreenProps<'Welcome'>): ReactElement {
  const linkedInviteCode = route.params?.inviteCode;
  const client = useClient();
  const confirm = useConfirm();
  const expiredEmail = useAppState((state) => (state.isSessionExpired ? state.user?.email : undefined));
  const pendingChangeCount = useAppState((state) => state.pendingChanges.length);
  const form = useForm({ defaultValues: { email: expiredEmail ?? '', inviteCode: '' } });
  const request = useSignInRequest();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const { setValue } = form;
  useEffect(() => {
    if (linkedInviteCode) setValue('inviteCode', formatInviteCode(linkedInviteCode));
  }, [linkedInviteCode, setValue]);

  const confirmAccountChange = async (email: string): Promise<boolean> => {
    if (!expiredEmail || email === expiredEmail || pendingChangeCount === 0) return true;
    return confirm({
      title: 'Switch to another account?',
      message: `${describeUnsyncedChanges(pendingChangeCount)}To keep everything, sign in as ${expiredEmail}.`,
      confirmLabel: 'Switch account',
      destructive: true,
    });
  };

  const goToStep = (recipient: string | null): void => {
    request.reset();
    setCodeRecipient(recipient);
  };

  const submitEmail = (onValid: (email: string) => void): void =>
    void form.handleSubmit(async (values) => {
      const email = emailSchema.parse(values.email);
      if (await confirmAccountChange(email)) onValid(email);
    })();

  const sendCode = (email: string): void => {
    // Android reports a keyboard only as it opens, so the code step would make no room for one that stays open.
    Keyboard.dismiss();
    request.start({ kind: 'requestCode', send: () => client.requestCode(email), onSuccess: () => goToStep(email) });
  };

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} form={form} request={request} onBack={() => goToStep(null)} />;
  }
  return (
    <EmailStep
      form={form}
      request={request}
      isRenewal={expiredEmail !== undefined}
      onSendCode={() => submitEmail(sendCode)}
      onEnterCode={() => submitEmail(goToStep)}
    />
  );
}
