import MailCheck from 'lucide-react-native/icons/mail-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { FailureReason } from '../../../data/appClient';
import { normalizeCode, SIGN_IN_CODE_LENGTH } from '../../../domain/household';
import { useClient } from '../../hooks';
import { Button, Card, FormTextField, IconBadge, Screen, Stack, Text, useToast } from '../../primitives';
import { getFailureMessage } from '../../text';
import { isInviteFailure } from '../household/inviteText';
import { CodeInput } from './CodeInput';
import { RequestStatus } from './RequestStatus';
import { type SignInForm, validateOptionalInviteCode } from './signInForm';
import type { SignInRequest } from './useSignInRequest';

function isCodeUnusable(reason: FailureReason | null): boolean {
  return reason === 'codeExpired' || reason === 'tooManyAttempts';
}

function useAndroidBackButton(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

interface CodeStepProps {
  email: string;
  form: SignInForm;
  request: SignInRequest;
  onBack: () => void;
}

export function CodeStep({ email, form, request, onBack }: CodeStepProps): ReactElement {
  const client = useClient();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  useAndroidBackButton(onBack);

  const { failureReason, pendingKind } = request;
  const needsNewCode = isCodeUnusable(failureReason);
  const failureMessage = failureReason ? getFailureMessage(failureReason) : undefined;
  const codeError = needsNewCode || failureReason === 'codeWrong' ? failureMessage : undefined;
  const inviteError = failureReason && isInviteFailure(failureReason) ? failureMessage : undefined;
  if (inviteError && !isInviteVisible) setIsInviteVisible(true);

  const verifyCode = (typedCode: string): void => {
    setIsIncomplete(typedCode.length < SIGN_IN_CODE_LENGTH);
    if (typedCode.length < SIGN_IN_CODE_LENGTH) return;
    void form.handleSubmit(({ inviteCode }) =>
      request.start({
        kind: 'verifyCode',
        send: () => client.verifyCode(email, typedCode, normalizeCode(inviteCode) || null),
      }),
    )();
  };

  const changeCode = (typedCode: string): void => {
    if (pendingKind === 'verifyCode' || typedCode === code) return;
    setCode(typedCode);
    setIsIncomplete(false);
    request.reset();
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verifyCode(typedCode);
  };

  const resendCode = (): void =>
    request.start({
      kind: 'requestCode',
      send: () => client.requestCode(email),
      onSuccess: () => {
        setCode('');
        showToast({ message: 'We sent a new code. Use the latest email.' });
      },
    });

  const signInWithoutInvite = (): void => {
    form.setValue('inviteCode', '');
    setIsInviteVisible(false);
    verifyCode(code);
  };

  return (
    <Screen title="Sign in" onBack={onBack}>
      <Stack align="center">
        <IconBadge icon={MailCheck} size="lg" />
        <Text variant="heading" role="heading" align="center">
          Check your email
        </Text>
        <Text color="textSubtle" align="center">
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
          <Text variant="bodyStrong" align="center">
            {email}
          </Text>
        </Text>
      </Stack>

      <CodeInput
        value={code}
        onChange={changeCode}
        error={isIncomplete ? `Enter all ${SIGN_IN_CODE_LENGTH} digits.` : codeError}
      />

      {isInviteVisible && (
        <Card>
          <Text variant="bodyStrong">Your sign-in code is fine, but the invite can&apos;t be used</Text>
          <FormTextField
            control={form.control}
            name="inviteCode"
            rules={{ validate: validateOptionalInviteCode }}
            label="Invite code"
            icon={Ticket}
            keypad="code"
            error={inviteError}
            returnKeyType="go"
            onChangeText={request.reset}
            onSubmitEditing={() => verifyCode(code)}
          />
        </Card>
      )}
      {!codeError && !inviteError && <RequestStatus request={request} />}

      <Stack gap="sm">
        {!needsNewCode && (
          <Button label="Sign in" loading={pendingKind === 'verifyCode'} onPress={() => verifyCode(code)} />
        )}
        {isInviteVisible && !needsNewCode && (
          <Button label="Sign in without the invite" variant="secondary" onPress={signInWithoutInvite} />
        )}
        <Button
          label="Send a new code"
          variant={needsNewCode ? 'primary' : 'link'}
          loading={pendingKind === 'requestCode'}
          onPress={resendCode}
        />
        <Text variant="secondary" align="center">
          A code works for 10 minutes. If it doesn&apos;t arrive, check your spam folder.
        </Text>
      </Stack>
    </Screen>
  );
}
