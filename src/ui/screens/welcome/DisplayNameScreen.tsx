import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAction, useClient, useUser } from '../../hooks';
import { Logo } from '../../illustrations';
import { Button, ErrorText, Screen, Stack, Text } from '../../primitives';
import { spacing } from '../../theme';
import { DisplayNameField, useDisplayNameForm } from '../settings/DisplayNameField';

const LOGO_SIZE = 56;

/** Asks for a name after the first sign-in. The navigator leaves this screen once the user has one. */
export function DisplayNameScreen(): ReactElement {
  const client = useClient();
  const { email } = useUser();
  const { runAction } = useAction();
  const { control, saveName, isSaving, saveError } = useDisplayNameForm();

  return (
    <Screen
      footer={
        <>
          <ErrorText message={saveError} />
          <Button label="Continue" loading={isSaving} onPress={saveName} />
        </>
      }
    >
      <Stack gap="lg" align="center" style={styles.header}>
        <Logo size={LOGO_SIZE} />
        <Text variant="title" role="heading" align="center">
          What should we call you?
        </Text>
      </Stack>
      <DisplayNameField control={control} onSubmit={saveName} autoFocus />
      <Stack gap="none">
        <Text variant="secondary" align="center">
          Signed in as {email}
        </Text>
        <Button label="Use a different email" variant="link" onPress={() => runAction(() => client.signOut())} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xxl },
});
