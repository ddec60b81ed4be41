import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLastGivenEntry, type Dose } from '../../../domain/doses/dose';
import type { DoseAction } from '../../../domain/doses/doseEntry';
import { isEarlyDose, type DoseCounts } from '../../../domain/doses/today';
import { formatDuration } from '../../../domain/format';
import type { HouseholdData } from '../../../domain/householdData';
import { MINUTE_MS } from '../../../domain/time';
import { PetAvatar } from '../../components';
import { useFormatter } from '../../hooks';
import { Button, Card, Icon, MountAnimation, Row, Stack, Text, TouchBlocker } from '../../primitives';
import { sizes, spacing, useIsTextLarge, useTheme } from '../../theme';
import { describeLastGiven } from '../doses/lastGivenText';
import { DayProgress } from './DayRing';

const BUTTON_MIN_WIDTH = 120;

/** `in 25 min`, `due now` or `due 25 min ago` */
function describeTimeUntil(remainingMs: number): string {
  if (Math.abs(remainingMs) < MINUTE_MS) return 'due now';
  return remainingMs > 0 ? `in ${formatDuration(remainingMs)}` : `due ${formatDuration(-remainingMs)} ago`;
}

interface NextDoseCardProps {
  data: HouseholdData;
  nowMs: number;
  dose: Dose;
  counts: DoseCounts;
  onLog: (dose: Dose, action: DoseAction) => void;
}

export function NextDoseCard({ data, nowMs, dose, counts, onLog }: NextDoseCardProps): ReactElement | null {
  const formatter = useFormatter();
  const { tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  const lastEntry = useMemo(() => findLastGivenEntry(data, dose.medicationId), [data, dose.medicationId]);
  const medication = data.medications[dose.medicationId];
  const pet = data.pets[dose.petId];
  if (!medication || !pet) return null;

  const isLogged = dose.entries.length > 0;
  return (
    <Card testID="next-dose" style={[styles.card, { borderColor: tones.accent.border }]}>
      <Row>
        <Stack flex gap="none">
          <Text variant="label" color="accent" role="heading">
            Next dose
          </Text>
          <View style={styles.timeLine}>
            <Text variant="display">{formatter.formatTime(dose.scheduledAt)}</Text>
            <Text variant="secondaryStrong" color={dose.scheduledAt <= nowMs ? 'warning' : 'textSubtle'}>
              {describeTimeUntil(dose.scheduledAt - nowMs)}
            </Text>
          </View>
        </Stack>
        {counts.total > 0 && !isTextLarge && <DayProgress counts={counts} />}
      </Row>
      <Row>
        {!isTextLarge && <PetAvatar pet={pet} size={44} />}
        <Stack flex gap="none">
          <Text variant="subheading">{medication.name}</Text>
          <Text color="textSubtle">
            {pet.name} · {formatter.formatAmount(dose.doseAmount, dose.doseUnit)}
          </Text>
        </Stack>
      </Row>
      {!!medication.instructions && (
        <Text variant="secondary" color="text">
          {medication.instructions}
        </Text>
      )}
      <Row key={dose.key} wrap style={styles.footer}>
        <Text variant="secondary" style={styles.lastGiven}>
          {describeLastGiven(data, lastEntry, nowMs)}
        </Text>
        {isLogged ? (
          <Row gap="sm" style={[styles.button, styles.logged]}>
            <MountAnimation animation="scale">
              <Icon icon={CircleCheck} size="lg" color="success" />
            </MountAnimation>
            <Text variant="bodyStrong" color="success">
              Logged
            </Text>
          </Row>
        ) : (
          <Button
            label="Given"
            aria-label={`Given, next dose: ${medication.name} for ${pet.name}`}
            icon={Check}
            variant={isEarlyDose(dose, nowMs) ? 'tinted' : 'primary'}
            onPress={() => onLog(dose, 'given')}
            style={styles.button}
          />
        )}
        <TouchBlocker />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  timeLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  footer: { marginTop: 'auto' },
  lastGiven: { flexGrow: 1000, flexBasis: '40%' },
  logged: { justifyContent: 'center', minHeight: sizes.touchTarget },
  button: { flexGrow: 1, minWidth: BUTTON_MIN_WIDTH },
});
