import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { MemberAvatar, OfflineBanner } from '../../components';
import { useUser } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  ErrorText,
  Field,
  ListGroup,
  ListRow,
  Screen,
  Stack,
  useDiscardGuard,
  useToast,
} from '../../primitives';
import { DisplayNameField, useDisplayNameForm } from './DisplayNameField';

const AVATAR_SIZE = 64;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const user = useUser();
  const showToast = useToast();
  const { control, saveName, isDirty, isSaving, saveError } = useDisplayNameForm();
  const allowLeave = useDiscardGuard(isDirty);

  const saveProfile = async (): Promise<void> => {
    if (!(await saveName())) return;
    showToast({ message: 'Name saved' });
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen
      title="Profile"
      footer={
        <>
          <ErrorText message={saveError} />
          <Button label="Save" loading={isSaving} onPress={saveProfile} />
        </>
      }
    >
      <OfflineBanner message="Changing your name needs a connection." />
      <Stack align="center">
        <MemberAvatar userId={user.id} size={AVATAR_SIZE} />
      </Stack>
      <DisplayNameField control={control} onSubmit={saveProfile} />
      <Field label="Email" hint="You sign in with this address. Other members don't see it.">
        <ListGroup>
          <ListRow icon={Mail} tone="neutral" title={user.email} />
        </ListGroup>
      </Field>
    </Screen>
  );
}
