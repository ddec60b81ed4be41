import { groupBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Dose } from '../../../domain/doses/dose';
import type { DoseAction } from '../../../domain/doses/doseEntry';
import { DoseRow, PetAvatar } from '../../components';
import { useFormatter, useHouseholdSelector, usePetColors, useToday } from '../../hooks';
import { Badge, ListGroup, Row, Stack, Text } from '../../primitives';
import { spacing } from '../../theme';
import { describeDay } from '../../text';

/** A card of rows under one pet's avatar and name. */
export function PetGroup({ petId, children }: { petId: string; children: ReactNode }): ReactElement | null {
  const pet = useHouseholdSelector(({ pets }) => pets[petId]);
  const { foreground } = usePetColors(petId);
  if (!pet) return null;
  return (
    <ListGroup>
      <Row gap="sm" style={styles.petHeader}>
        <PetAvatar pet={pet} size={32} />
        <Text variant="bodyStrong" style={{ color: foreground }}>
          {pet.name}
        </Text>
      </Row>
      {children}
    </ListGroup>
  );
}

interface DoseListProps {
  /** In time order. */
  doses: Dose[];
  onLog: (dose: Dose, action: DoseAction) => void;
  /** Names each dose's day, for doses of earlier days on Today. */
  isCarriedOver?: boolean;
}

const TimeGroup = memo(function TimeGroup({ doses, onLog, isCarriedOver }: DoseListProps): ReactElement | null {
  const formatter = useFormatter();
  const today = useToday();
  const [firstDose] = doses;
  if (!firstDose) return null;

  const timeText = formatter.formatTime(firstDose.scheduledAt);
  return (
    <Stack gap="sm">
      <Row gap="sm" wrap>
        <Text variant="subheading" role="heading" tabular>
          {isCarriedOver ? `${describeDay(firstDose.date, today, formatter)}, ${timeText}` : timeText}
        </Text>
        {isCarriedOver && <Badge label="Carried over" tone="warning" />}
        {firstDose.isAsNeeded && <Badge label="As needed" tone="neutral" />}
      </Row>
      {Object.entries(groupBy(doses, ({ petId }) => petId)).map(([petId, petDoses]) => (
        <PetGroup key={petId} petId={petId}>
          {petDoses.map((dose) => (
            <DoseRow key={dose.key} dose={dose} onLog={onLog} />
          ))}
        </PetGroup>
      ))}
    </Stack>
  );
}, isEqual);

/** Doses by time, then by pet. A log renders only its own group. */
export function DoseList({ doses, ...props }: DoseListProps): ReactElement {
  const groups = groupBy(doses, ({ scheduledAt, isAsNeeded }) => `${scheduledAt}/${isAsNeeded}`);
  return (
    <>
      {Object.entries(groups).map(([groupKey, groupDoses]) => (
        <TimeGroup key={groupKey} doses={groupDoses} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  petHeader: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
