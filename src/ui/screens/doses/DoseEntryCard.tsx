import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDoseAddress, type DoseEntry } from '../../../domain/doses/doseEntry';
import { describeEntry, describeEntryAmount } from '../../../domain/doses/doseText';
import { MemberAvatar, useIsEntryUnsynced } from '../../components';
import { useAction, useClient, useFormatter, useHouseholdData, useUser } from '../../hooks';
import { Badge, Button, Card, Row, Stack, Text, useConfirm, useToast } from '../../primitives';

interface DoseEntryCardProps {
  entry: DoseEntry;
  onEdit: () => void;
  onUndone: () => void;
}

/** Who logged a dose, when and how much. Only its author gets Edit and Undo. */
export function DoseEntryCard({ entry, onEdit, onUndone }: DoseEntryCardProps): ReactElement {
  const client = useClient();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction } = useAction();
  const isAuthor = entry.byUserId === useUser().id;
  const isUnsynced = useIsEntryUnsynced(entry);

  const undoEntry = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Undo this entry?',
      message: `Your entry${entry.note ? ' and its note' : ''} will be removed for everyone${entry.stockDeducted > 0 ? ', and the stock it used comes back' : ''}.`,
      confirmLabel: 'Undo entry',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    const draft = { type: 'undoDose', logId: entry.logId, ...getDoseAddress(entry) } as const;
    if (!isConfirmed || !(await runAction(() => client.submitChange(draft)))) return;
    showToast({ message: 'Entry removed' });
    onUndone();
  };

  return (
    <Card tone={entry.action === 'given' ? 'success' : undefined}>
      <Row>
        <MemberAvatar userId={entry.byUserId} />
        <Stack flex gap="none">
          <Text variant="bodyStrong">{describeEntry(data, entry, formatter)}</Text>
          {entry.action === 'given' && <Text variant="secondary">{describeEntryAmount(entry, formatter)}</Text>}
          {isUnsynced && <Text variant="secondary">Saved on this phone, not synced yet</Text>}
        </Stack>
      </Row>
      {entry.answer === 'sameDose' && <Badge label="Same dose, counted once" tone="neutral" />}
      {!!entry.note && <Text>{entry.note}</Text>}
      {isAuthor && (
        <Row gap="sm" wrap>
          <Button label="Edit" icon={Pencil} variant="secondary" onPress={onEdit} style={styles.action} />
          <Button
            label="Undo"
            aria-label="Undo my entry"
            icon={Undo2}
            variant="secondary"
            onPress={undoEntry}
            style={styles.action}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
