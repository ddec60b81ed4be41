import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Invite } from '../../../domain/household';
import { useAction, useClient, useFormatter } from '../../hooks';
import { getInviteLink } from '../../navigation/inviteLink';
import { Button, Card, Row, Stack, Text, useConfirm, useToast } from '../../primitives';
import { spacing } from '../../theme';
import { formatInviteCode } from './inviteText';

interface InviteCardProps {
  invite: Invite;
  isHouseholdFull: boolean;
}

export function InviteCard({ invite: { code, expiresAt }, isHouseholdFull }: InviteCardProps): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning } = useAction();
  const codeText = formatInviteCode(code);
  const expiryText = useFormatter().formatDateTime(expiresAt);

  const shareInvite = async (): Promise<void> => {
    const message = [
      "Join my household on Dosetail, so we share our pets' medication schedule.",
      getInviteLink(code),
      `Or enter the invite code ${codeText} in the app. It works once, until ${expiryText}.`,
    ].join('\n\n');
    try {
      await client.dependencies.system.shareText(message);
    } catch {
      showToast({ message: "Sharing didn't open. You can tell them the code instead.", tone: 'danger' });
    }
  };

  const revokeInvite = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Revoke this invite?',
      message: `Nobody will be able to join with ${codeText}.`,
      confirmLabel: 'Revoke invite',
      destructive: true,
    });
    if (isConfirmed && (await runAction(() => client.revokeInvite(code)))) showToast({ message: 'Invite revoked' });
  };

  return (
    <Card tone="accent" gap="lg">
      <Stack gap="xs" align="center">
        <Text variant="secondaryStrong" color="textSubtle">
          Invite code
        </Text>
        <Text variant="display" align="center" selectable testID="invite-code" style={styles.code}>
          {codeText}
        </Text>
        <Text variant="secondary" align="center">
          Works once · expires {expiryText}
        </Text>
        {isHouseholdFull && (
          <Text variant="secondaryStrong" color="warning" align="center">
            Your plan has no room left, so nobody can use it now.
          </Text>
        )}
      </Stack>
      <Row gap="sm" wrap>
        <Button
          label="Share"
          aria-label={`Share invite ${codeText}`}
          icon={Share2}
          onPress={shareInvite}
          style={styles.share}
        />
        <Button
          label="Revoke"
          aria-label={`Revoke invite ${codeText}`}
          variant="secondary"
          loading={isRunning}
          onPress={revokeInvite}
          style={styles.revoke}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.xs / 2 },
  share: { flexGrow: 3 },
  revoke: { flexGrow: 1 },
});
