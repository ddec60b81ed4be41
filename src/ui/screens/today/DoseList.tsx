import { groupBy } from 'es-toolkit/array/groupBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, useDeferredValue, type ReactElement } from 'react';

import type { Dose } from '../../../domain/doses/dose';
import type { DoseAction } from '../../../domain/doses/doseEntry';
import { DoseRow } from '../../components';
import { useFormatter, useToday } from '../../hooks';
import { ListGroup, Section, Text } from '../../primitives';
import { describeDay } from '../../text';
import { PetHeader } from './PetHeader';

const INITIAL_CARD_COUNT = 2;

interface TimeCardProps {
  doses: Dose[];
  onLog: (dose: Dose, action: DoseAction) => void;
  /** Names the day beside the time. */
  showDay?: boolean;
}

const TimeCard = memo(function TimeCard({ doses, onLog, showDay }: TimeCardProps): ReactElement | null {
  const formatter = useFormatter();
  const today = useToday();
  const [firstDose] = doses;
  if (!firstDose) return null;

  const timeText = formatter.formatTime(firstDose.scheduledAt);
  const heading = (
    <Text variant={showDay ? 'bodyStrong' : 'subheading'} role="heading" tabular>
      {showDay ? `${describeDay(firstDose.date, today, formatter)}, ${timeText}` : timeText}
    </Text>
  );
  return (
    <ListGroup>
      {Object.entries(groupBy(doses, ({ petId }) => petId)).flatMap(([petId, petDoses], petIndex) => [
        <PetHeader key={petId} petId={petId}>
          {petIndex === 0 && heading}
        </PetHeader>,
        ...petDoses.map((dose) => <DoseRow key={dose.key} dose={dose} onLog={onLog} />),
      ])}
    </ListGroup>
  );
}, isEqual);

/** One card for each time in `doses`, which must be in time order, with its doses by pet. A log renders only its card. */
export function DoseList({ title, doses, ...props }: TimeCardProps & { title: string }): ReactElement | null {
  // The cards below the first screen follow in a second render, so a long list does not delay the launch.
  const cardCount = useDeferredValue(Infinity, INITIAL_CARD_COUNT);
  if (doses.length === 0) return null;
  const groups = groupBy(doses, ({ date, scheduledAt }) => `${date}/${scheduledAt}`);
  return (
    <Section title={title}>
      {Object.entries(groups)
        .slice(0, cardCount)
        .map(([groupKey, groupDoses]) => (
          <TimeCard key={groupKey} doses={groupDoses} {...props} />
        ))}
    </Section>
  );
}
