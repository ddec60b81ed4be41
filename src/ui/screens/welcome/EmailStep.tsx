import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Illustration, Logo } from '../../illustrations';
import { Button, Card, FormTextField, Row, Screen, Stack, Text } from '../../primitives';
import { DISCLAIMER } from '../../text';
import { spacing } from '../../theme';
import { RequestStatus } from './RequestStatus';
import { type SignInForm, validateEmail, validateOptionalInviteCode } from './signInForm';
import type { SignInRequest } from './useSignInRequest';

const LOGO_SIZE = 40;
const ILLUSTRATION_WIDTH = 240;
const TAGLINE_MAX_WIDTH = 280;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface EmailStepProps {
  form: SignInForm;
  request: SignInRequest;
  /** The user's sign-in has expired, and their data is still on the phone. */
  isRenewal: boolean;
  onSendCode: () => void;
  /** Goes to the code step without sending another code. */
  onEnterCode: () => void;
}

export function EmailStep({ form, request, isRenewal, onSendCode, onEnterCode }: EmailStepProps): ReactElement {
  const { control } = form;
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasInviteCode = useWatch({ control, name: 'inviteCode' }) !== '';
  const [isInviteVisible, setIsInviteVisible] = useState(false);
  if (hasInviteCode && !isInviteVisible) setIsInviteVisible(true);
  const hasMessage = request.isSlow || request.failureReason !== null;

  return (
    <Screen title={isRenewal && navigation.canGoBack() ? 'Sign in again' : undefined} gap="lg">
      <Stack gap="lg" align="center" justify="center" style={styles.hero}>
        <Row>
          <Logo size={LOGO_SIZE} />
          <Text variant="display" role="heading">
            Dosetail
          </Text>
        </Row>
        {/* Hidden when the form needs its height to keep the button on screen. */}
        {!isKeyboardVisible && !hasMessage && <Illustration scene="together" width={ILLUSTRATION_WIDTH} />}
        <Text variant="subheading" align="center" style={styles.tagline}>
          {isRenewal ? 'Your sign-in has expired' : 'One medication schedule for everyone who cares for your pet'}
        </Text>
        {isRenewal && (
          <Text color="textSubtle" align="center">
            Everything on this phone is safe, and syncs once you sign in again.
          </Text>
        )}
      </Stack>

      <Card gap="lg">
        <FormTextField
          control={control}
          name="email"
          rules={{ validate: validateEmail }}
          label="Email"
          placeholder="name@example.com"
          hint="We'll email you a code. No password needed."
          icon={Mail}
          keypad="email"
          returnKeyType="send"
          onChangeText={request.reset}
          onSubmitEditing={onSendCode}
        />
        {isInviteVisible && (
          <FormTextField
            control={control}
            name="inviteCode"
            rules={{ validate: validateOptionalInviteCode }}
            label="Invite code"
            placeholder="ABCD-2345"
            hint="You'll join that household. If you already use Dosetail, sign in first and join from the Household tab."
            icon={Ticket}
            keypad="code"
            autoFocus={!hasInviteCode}
            returnKeyType="send"
            onSubmitEditing={onSendCode}
          />
        )}
        <RequestStatus request={request} />
        <Button label="Send code" loading={request.pendingKind !== null} onPress={onSendCode} />
      </Card>

      {request.failureReason === 'rateLimited' && (
        <Button label="I already have a sign-in code" variant="link" onPress={onEnterCode} />
      )}
      {!isInviteVisible && !isRenewal && (
        <Button label="I have an invite code" variant="link" icon={Ticket} onPress={() => setIsInviteVisible(true)} />
      )}
      <Text variant="secondary" align="center">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingVertical: spacing.lg },
  tagline: { maxWidth: TAGLINE_MAX_WIDTH },
});
