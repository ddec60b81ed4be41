import { useState, type ReactElement } from 'react';

import type { Medication } from '../../../domain/medications/medication';
import { listScheduleChanges } from '../../../domain/medications/scheduleHistory';
import { useFormatter } from '../../hooks';
import { Card, Section, Stack, Text } from '../../primitives';

const COLLAPSED_CHANGE_COUNT = 3;

/** The dated edits of the schedule, newest first. */
export function ChangesSection({ medication }: { medication: Medication }): ReactElement | null {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listScheduleChanges(medication, formatter).reverse();
  if (changes.length === 0) return null;

  const toggleAction = { label: isExpanded ? 'Show fewer' : 'Show all', onPress: () => setIsExpanded(!isExpanded) };
  return (
    <Section title="Changes" action={changes.length > COLLAPSED_CHANGE_COUNT ? toggleAction : undefined}>
      <Card>
        {changes.slice(0, isExpanded ? undefined : COLLAPSED_CHANGE_COUNT).map(({ effectiveFrom, text }, index) => (
          <Stack key={index} gap="none">
            <Text variant="secondary" tabular>
              {formatter.formatDate(effectiveFrom.date, 'medium')}
            </Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
