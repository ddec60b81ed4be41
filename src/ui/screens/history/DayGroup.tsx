import type { ReactElement } from 'react';

import type { HistoryDay } from '../../../domain/history/historyMonth';
import { DoseRow } from '../../components';
import { useFormatter, useToday } from '../../hooks';
import { ListGroup, Row, Stack, Text } from '../../primitives';
import { describeDay } from '../../text';

/** One day's doses under its date. A row opens the dose's details, where a missed dose can be logged. */
export function DayGroup({ day: { date, counts, doses } }: { day: HistoryDay }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <Stack gap="sm">
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="bodyStrong" role="heading">
          {describeDay(date, today, formatter)}
        </Text>
        {counts.total > 0 && <Text variant="secondary" tabular>{`${counts.given} of ${counts.total} given`}</Text>}
      </Row>
      <ListGroup>
        {doses.map((dose) => (
          <DoseRow key={dose.key} dose={dose} showTime />
        ))}
      </ListGroup>
    </Stack>
  );
}
