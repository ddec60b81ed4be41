import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DoseEntry } from '../../../domain/doses/doseEntry';
import { describeEntry, describeEntryAmount } from '../../../domain/doses/doseText';
import { MemberAvatar, useHasUnsyncedEntry } from '../../components';
import { useFormatter, useHouseholdData, useUser } from '../../hooks';
import { Badge, Button, Card, Row, Stack, Text, useConfirm } from '../../primitives';
import { useUndoEntry } from './useUndoEntry';

interface DoseEntryCardProps {
  entry: DoseEntry;
  onEdit: () => void;
  onUndone: () => void;
}

/** Who logged a dose, when and how much. Only its author gets Edit and Undo. */
export function DoseEntryCard({ entry, onEdit, onUndone }: DoseEntryCardProps): ReactElement {
  const data = useHouseholdData();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const undoEntry = useUndoEntry();
  const isAuthor = entry.byUserId === useUser().id;
  const isUnsynced = useHasUnsyncedEntry([entry]);

  const confirmUndo = async (): Promise<void> => {
    const subjectText = entry.note ? 'Your entry and its note' : 'Your entry';
    const stockText = entry.stockDeducted > 0 ? ', and the stock it used comes back' : '';
    const isConfirmed = await confirm({
      title: 'Undo this entry?',
      message: `${subjectText} will be removed for everyone${stockText}.`,
      confirmLabel: 'Undo entry',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed && (await undoEntry(entry, entry.logId))) onUndone();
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
            onPress={confirmUndo}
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
