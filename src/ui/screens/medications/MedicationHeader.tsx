import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { describeInactiveStatus } from '../../../domain/medications/scheduleHistory';
import { describeScheduleDates, summarizeSchedule } from '../../../domain/medications/scheduleText';
import type { Pet } from '../../../domain/pet';
import { useFormatter, useToday } from '../../hooks';
import { Badge, Card, Divider, Icon, Row, Stack, Text, type IconComponent } from '../../primitives';
import { MedicationTitle } from './MedicationTitle';
import { UnsyncedBadge } from './UnsyncedBadge';

function FactRow({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} />
      <Stack flex>
        <Text>{text}</Text>
      </Stack>
    </Row>
  );
}

export function MedicationHeader({ medication, pet }: { medication: Medication; pet: Pet }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const schedule = getCurrentSchedule(medication);
  const inactiveText = describeInactiveStatus(medication, today, formatter);
  return (
    <Card>
      <MedicationTitle medication={medication} subtitle={`For ${pet.name}`} isHeading />
      {inactiveText && <Badge label={inactiveText} tone="warning" />}
      <UnsyncedBadge documentId={medication.id} />
      <Divider />
      <FactRow icon={Clock} text={summarizeSchedule(schedule, today, formatter)} />
      {schedule.active && <FactRow icon={CalendarRange} text={describeScheduleDates(schedule, formatter)} />}
      {!!medication.instructions && <FactRow icon={NotebookPen} text={medication.instructions} />}
    </Card>
  );
}
