import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { listDoseEntries, type Dose } from '../../domain/doses/dose';
import { listDuplicateEntries, type DoseAction, type DoseEntry } from '../../domain/doses/doseEntry';
import { describeEntry } from '../../domain/doses/doseText';
import { isEarlyDose } from '../../domain/doses/today';
import type { HouseholdData } from '../../domain/householdData';
import { useAppState, useFormatter, useHouseholdSelector } from '../hooks';
import { Badge, Button, Pressable, Row, TouchBlocker } from '../primitives';
import { sizes, spacing } from '../theme';
import { LoggedStatus, useHasUnsyncedEntry } from './LoggedStatus';

function EntryList({ entries, onPress }: { entries: DoseEntry[]; onPress: () => void }): ReactElement {
  const formatter = useFormatter();
  const label = useHouseholdSelector((data) =>
    entries.map((entry) => describeEntry(data, entry, formatter)).join('. '),
  );
  const isUnsynced = useHasUnsyncedEntry(entries);
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={isUnsynced ? 'Not synced yet' : undefined}
      onPress={onPress}
      style={styles.entries}
    >
      {entries.map((entry) => (
        <LoggedStatus key={entry.logId} entry={entry} />
      ))}
      {listDuplicateEntries(entries).some(({ answer }) => answer === 'givenToo') && (
        <Badge label="Given twice" tone="warning" />
      )}
    </Pressable>
  );
}

interface DoseControlsProps {
  dose: Dose;
  /** Names the dose for screen readers: `Insulin for Miso at 07:00`. */
  subject: string;
  onLog?: (dose: Dose, action: DoseAction) => void;
  onOpenDetails: () => void;
}

/** Skip and Given, or who logged the dose. It reads the store, so it shows a log before the list is derived again. */
export function DoseControls({ dose, subject, onLog, onOpenDetails }: DoseControlsProps): ReactElement | null {
  const entries = useHouseholdSelector(useShallow((data: HouseholdData) => listDoseEntries(data, dose)));
  const isEarly = useAppState(({ nowMs }) => isEarlyDose(dose, nowMs));
  const [wasTapped, setWasTapped] = useState(false);

  if (entries.length > 0) {
    return (
      <>
        <EntryList entries={entries} onPress={onOpenDetails} />
        {wasTapped && <TouchBlocker />}
      </>
    );
  }
  if (!onLog) return null;

  const logDose = (action: DoseAction): void => {
    setWasTapped(true);
    onLog(dose, action);
  };
  return (
    <Row gap="xs">
      <Button
        label="Skip"
        aria-label={`Skip: ${subject}`}
        variant="quiet"
        onPress={() => logDose('skipped')}
        style={styles.button}
      />
      <Button
        label="Given"
        aria-label={`Given: ${subject}`}
        variant={isEarly ? 'tinted' : 'primary'}
        onPress={() => logDose('given')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entries: { gap: spacing.xs, justifyContent: 'center', minHeight: sizes.touchTarget },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
