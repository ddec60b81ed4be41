import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';

import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { describeInactiveStatus } from '../../../domain/medications/scheduleHistory';
import { describeScheduleDates, summarizeSchedule } from '../../../domain/medications/scheduleText';
import type { Pet } from '../../../domain/pet';
import { MedicationIcon, PetAvatar } from '../../components';
import { useFormatter, usePetColors, useToday } from '../../hooks';
import { Badge, Card, Divider, Icon, Row, Stack, Text, type IconComponent } from '../../primitives';
import { UnsyncedBadge } from './UnsyncedBadge';

function FactRow({ icon, text }: { icon: IconComponent; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon icon={icon} />
      <Text>{text}</Text>
    </Row>
  );
}

export function MedicationHeader({ medication, pet }: { medication: Medication; pet: Pet }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const petColors = usePetColors(pet.id);
  const schedule = getCurrentSchedule(medication);
  const inactiveText = describeInactiveStatus(medication, today, formatter);
  return (
    <Card>
      <Row gap="lg">
        <MedicationIcon form={medication.form} size="lg" tone={inactiveText ? 'neutral' : petColors} />
        <Stack flex gap="xs">
          <Text variant="heading" role="heading">
            {medication.name}
          </Text>
          <Row gap="sm">
            <PetAvatar pet={pet} size={24} />
            <Text color="textSubtle">{pet.name}</Text>
          </Row>
        </Stack>
      </Row>
      {inactiveText && <Badge label={inactiveText} tone="warning" />}
      <UnsyncedBadge documentId={medication.id} />
      <Divider />
      <FactRow icon={Clock} text={summarizeSchedule(schedule, today, formatter)} />
      <FactRow icon={CalendarRange} text={describeScheduleDates(schedule, formatter)} />
      {!!medication.instructions && <FactRow icon={NotebookPen} text={medication.instructions} />}
    </Card>
  );
}
