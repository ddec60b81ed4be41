import { isEqual } from 'es-toolkit/predicate/isEqual';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { getDoseStatus, listDoseEntries, type Dose, type DoseStatus } from '../../domain/doses/dose';
import { getDoseAddress, listDuplicateEntries, listGivenEntries, type DoseAction } from '../../domain/doses/doseEntry';
import { describeEntry, describeEntryAmount } from '../../domain/doses/doseText';
import { isEarlyDose } from '../../domain/doses/today';
import { useAppState, useFormatter, useHouseholdSelector, usePetColors } from '../hooks';
import { navigationRef } from '../navigation/navigationRef';
import { Badge, Button, IconBadge, MountAnimation, Pressable, Row, Stack, Text, TouchBlocker } from '../primitives';
import { createStyles, sizes, spacing } from '../theme';
import { LoggedStatus, useHasUnsyncedEntry } from './LoggedStatus';
import { MedicationIcon } from './MedicationIcon';

/** Below the sum of these widths, at the current text size, the status moves under the name. */
const SUMMARY_MIN_WIDTH = 144;
const STATUS_MIN_WIDTH = 140;

const STATUS_NAMES: Record<DoseStatus, string> = { due: 'Due', given: 'Given', skipped: 'Skipped', missed: 'Missed' };

interface DoseRowProps {
  dose: Dose;
  /** Shows Given and Skip while the dose is unlogged. It must be stable, or every row renders on each tap. */
  onLog?: (dose: Dose, action: DoseAction) => void;
  /** For a list that is not grouped by time. */
  showTime?: boolean;
}

function DoseRowContent({ dose: listedDose, onLog, showTime }: DoseRowProps): ReactElement {
  // The entries come from the store, so the row shows a log before its list has been derived again.
  const entries = useAppState(useShallow(({ data }) => (data ? listDoseEntries(data, listedDose) : [])));
  const dose = { ...listedDose, entries };
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const petColors = usePetColors(dose.petId);
  const petName = useHouseholdSelector(({ pets }) => pets[dose.petId]?.name);
  const name = useHouseholdSelector(({ medications }) => medications[dose.medicationId]?.name);
  const form = useHouseholdSelector(({ medications }) => medications[dose.medicationId]?.form ?? 'other');
  const status = useAppState(({ nowMs }) => getDoseStatus(dose, nowMs));
  const isEarly = useAppState(({ nowMs }) => isEarlyDose(dose, nowMs));
  const entriesLabel = useHouseholdSelector((data) =>
    dose.entries.map((entry) => describeEntry(data, entry, formatter)).join('. '),
  );
  const isUnsynced = useHasUnsyncedEntry(entries);
  const [tappedDoseKey, setTappedDoseKey] = useState<string | null>(null);

  const [givenEntry] = listGivenEntries(dose.entries);
  const isLogged = dose.entries.length > 0;
  const wasTapped = tappedDoseKey === dose.key;
  const timeText = formatter.formatTime(dose.scheduledAt);
  const amountText = givenEntry
    ? describeEntryAmount(givenEntry, formatter)
    : formatter.formatAmount(dose.doseAmount, dose.doseUnit);
  const subject = `${name} for ${petName} at ${timeText}`;
  const loggedIcon = givenEntry ? (
    <IconBadge icon={Check} tone="success" size="sm" />
  ) : (
    <IconBadge icon={SkipForward} tone="neutral" size="sm" />
  );

  const openDetails = (): void => navigationRef.navigate('DoseDetail', getDoseAddress(dose));
  const logDose = (action: DoseAction): void => {
    setTappedDoseKey(dose.key);
    onLog?.(dose, action);
  };

  return (
    <View testID={`dose-${dose.key}`} style={[styles.row, status === 'missed' && styles.missed]}>
      <Pressable
        aria-label={`Details: ${subject}, ${amountText}, ${STATUS_NAMES[status]}`}
        onPress={openDetails}
        style={[styles.summary, { flexBasis: SUMMARY_MIN_WIDTH * fontScale }]}
      >
        {!isLogged && <MedicationIcon form={form} size="sm" tone={status === 'missed' ? 'danger' : petColors} />}
        {isLogged && (wasTapped ? <MountAnimation animation="scale">{loggedIcon}</MountAnimation> : loggedIcon)}
        <Stack flex gap="none">
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary" tabular>
            {showTime ? `${timeText} · ${amountText}` : amountText}
            {status === 'missed' && onLog && (
              <Text variant="secondaryStrong" color="danger">
                {' · Missed'}
              </Text>
            )}
          </Text>
        </Stack>
      </Pressable>

      <View style={[styles.status, { flexBasis: STATUS_MIN_WIDTH * fontScale }]}>
        {isLogged && (
          <Pressable
            aria-label={entriesLabel}
            accessibilityHint={isUnsynced ? 'Not synced yet' : undefined}
            onPress={openDetails}
            style={styles.entries}
          >
            {dose.entries.map((entry) => (
              <LoggedStatus key={entry.logId} entry={entry} />
            ))}
            {listDuplicateEntries(dose.entries).some(({ answer }) => answer === 'givenToo') && (
              <Badge label="Given twice" tone="warning" />
            )}
          </Pressable>
        )}
        {isLogged && wasTapped && <TouchBlocker />}
        {!isLogged && onLog && (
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
        )}
        {!isLogged && !onLog && (
          <Badge label={STATUS_NAMES[status]} tone={status === 'missed' ? 'danger' : 'neutral'} />
        )}
      </View>
    </View>
  );
}

/**
 * One dose. The entries replace the buttons within the same box, so logging does not move the rows below. Doses are
 * derived anew on each change, so the row compares them by value.
 */
export const DoseRow = memo(DoseRowContent, isEqual);

const useStyles = createStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  missed: { backgroundColor: tones.danger.tint },
  summary: {
    flexGrow: 1000,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  status: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  entries: { gap: spacing.xs, justifyContent: 'center', minHeight: sizes.touchTarget },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
