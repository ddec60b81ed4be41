import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DoseEntry } from '../../domain/doses/doseEntry';
import { describeEntry } from '../../domain/doses/doseText';
import { NO_BREAK_SPACE } from '../../domain/format';
import { useAppState, useFormatter, useHouseholdSelector } from '../hooks';
import { Icon, Row, Text } from '../primitives';
import { MemberAvatar } from './MemberAvatar';

/** A line breaks before "at 08:02", not inside it. */
const TIME_PREPOSITION = / (at|around) /g;

/** True while one of `entries`, or a later edit of it, is in the queue. */
export function useHasUnsyncedEntry(entries: DoseEntry[]): boolean {
  return useAppState(({ pendingChanges }) =>
    entries.some(({ logId }) =>
      pendingChanges.some(({ payload }) => ('logId' in payload ? payload.logId : payload.changeId) === logId),
    ),
  );
}

/** The author's avatar and "Given by Ana at 08:02", with a mark while the entry is unsynced. */
export function LoggedStatus({ entry }: { entry: DoseEntry }): ReactElement {
  const formatter = useFormatter();
  const description = useHouseholdSelector((data) => describeEntry(data, entry, formatter));
  // The mark is not part of the frame that answers a tap.
  const isUnsynced = useDeferredValue(useHasUnsyncedEntry([entry]), false);
  return (
    <Row gap="sm">
      <MemberAvatar userId={entry.byUserId} size={24} />
      <Text variant="secondaryStrong" color={entry.action === 'given' ? 'success' : 'textSubtle'} style={styles.text}>
        {description.replace(TIME_PREPOSITION, ` $1${NO_BREAK_SPACE}`)}
      </Text>
      {isUnsynced && (
        <View accessible role="img" aria-label="Not synced yet">
          <Icon icon={CloudUpload} size="xs" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
