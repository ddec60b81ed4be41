import { isEqual } from 'es-toolkit/predicate/isEqual';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getDoseStatus, type Dose, type DoseStatus } from '../../domain/doses/dose';
import { getDoseAddress, listGivenEntries, type DoseAction } from '../../domain/doses/doseEntry';
import { describeEntryAmount } from '../../domain/doses/doseText';
import { useAppState, useFormatter, useHouseholdSelector, usePetColors } from '../hooks';
import { navigationRef } from '../navigation/navigationRef';
import { Badge, IconBadge, MountAnimation, Pressable, Stack, Text } from '../primitives';
import { createStyles, sizes, spacing } from '../theme';
import { DoseControls } from './DoseControls';
import { MedicationIcon } from './MedicationIcon';

/** Below the sum of these widths, at the current text size, the status moves under the name. */
const SUMMARY_MIN_WIDTH = 144;
const STATUS_MIN_WIDTH = 140;

const STATUS_NAMES: Record<DoseStatus, string> = { due: 'Due', given: 'Given', skipped: 'Skipped', missed: 'Missed' };

/** The medication's icon until the dose is logged. The mark that replaces it animates in. */
function DoseIcon({ dose, status }: { dose: Dose; status: DoseStatus }): ReactElement {
  const petColors = usePetColors(dose.petId);
  const form = useHouseholdSelector(({ medications }) => medications[dose.medicationId]?.form ?? 'other');
  const isLogged = dose.entries.length > 0;
  const [wasUnlogged, setWasUnlogged] = useState(!isLogged);
  if (!isLogged && !wasUnlogged) setWasUnlogged(true);

  if (!isLogged) return <MedicationIcon form={form} size="sm" tone={status === 'missed' ? 'danger' : petColors} />;
  const mark =
    status === 'given' ? (
      <IconBadge icon={Check} tone="success" size="sm" />
    ) : (
      <IconBadge icon={SkipForward} tone="neutral" size="sm" />
    );
  return wasUnlogged ? <MountAnimation animation="scale">{mark}</MountAnimation> : mark;
}

interface DoseRowProps {
  dose: Dose;
  /** Shows Given and Skip while the dose is unlogged. It must be stable, or every row renders on each tap. */
  onLog?: (dose: Dose, action: DoseAction) => void;
  /** For a list that is not grouped by time. */
  showTime?: boolean;
}

function DoseRowContent({ dose, onLog, showTime }: DoseRowProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const petName = useHouseholdSelector(({ pets }) => pets[dose.petId]?.name);
  const name = useHouseholdSelector(({ medications }) => medications[dose.medicationId]?.name);
  const status = useAppState(({ nowMs }) => getDoseStatus(dose, nowMs));

  const [givenEntry] = listGivenEntries(dose.entries);
  const timeText = formatter.formatTime(dose.scheduledAt);
  const amountText = givenEntry
    ? describeEntryAmount(givenEntry, formatter)
    : formatter.formatAmount(dose.doseAmount, dose.doseUnit);
  const subject = `${name} for ${petName} at ${timeText}`;
  const openDetails = (): void => navigationRef.navigate('DoseDetail', getDoseAddress(dose));

  return (
    <View testID={`dose-${dose.key}`} style={[styles.row, status === 'missed' && styles.missed]}>
      <Pressable
        aria-label={`Details: ${subject}, ${amountText}, ${STATUS_NAMES[status]}`}
        onPress={openDetails}
        style={[styles.summary, { flexBasis: SUMMARY_MIN_WIDTH * fontScale }]}
      >
        <DoseIcon dose={dose} status={status} />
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
        {onLog || dose.entries.length > 0 ? (
          <DoseControls dose={dose} subject={subject} onLog={onLog} onOpenDetails={openDetails} />
        ) : (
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
}));
