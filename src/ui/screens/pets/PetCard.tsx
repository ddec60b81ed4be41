import { useNavigation } from '@react-navigation/native';
import { minBy } from 'es-toolkit/array/minBy';
import Clock from 'lucide-react-native/icons/clock';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { listUpcomingSlots } from '../../../domain/doses/upcomingSlots';
import { formatCount } from '../../../domain/format';
import { listActiveMedications } from '../../../domain/householdData';
import { isLowStock } from '../../../domain/medications/stock';
import type { Pet } from '../../../domain/pet';
import { describePet } from '../../../domain/petText';
import { useFormatter, useHouseholdData, useNowMs, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Badge, Card, Icon, Row, Stack, Text } from '../../primitives';
import { describeDay } from '../../text';
import { useIsTextLarge } from '../../theme';
import { UnsyncedBadge } from '../medications/UnsyncedBadge';
import { PetCover } from './PetCover';

const COVER_HEIGHT = 168;

export function PetCard({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const today = useToday();
  const isTextLarge = useIsTextLarge();

  const medications = listActiveMedications(data, today, pet.id);
  const nextSlot = minBy(
    medications.flatMap((medication) => listUpcomingSlots(data, medication, nowMs, formatter.timeZone, 1)),
    ({ scheduledAt }) => scheduledAt,
  );
  const hasLowStock = medications.some(isLowStock);
  const petText = describePet(pet, today);
  const countText = medications.length > 0 ? formatCount(medications.length, 'medication') : 'No medications';
  const nextTimeText =
    nextSlot && `${describeDay(nextSlot.date, today, formatter)}, ${formatter.formatTime(nextSlot.scheduledAt)}`;
  const nextText = nextSlot && `Next: ${nextTimeText} · ${data.medications[nextSlot.medicationId]?.name}`;
  const label = [pet.name, petText, countText, nextText, hasLowStock && 'Low stock'];

  return (
    <Card
      padding="none"
      gap="none"
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PetDetail', { petId: pet.id })}
    >
      <PetCover pet={pet} height={COVER_HEIGHT} />
      <Stack padding="lg" gap="sm">
        <Row justify="space-between" align="baseline" gap="xs" wrap>
          <Text variant="heading" fullWidth>
            {pet.name}
          </Text>
          <Text color="textSubtle">{petText}</Text>
        </Row>
        {nextText && (
          <Row gap="sm">
            {!isTextLarge && <Icon icon={Clock} size="sm" color="accent" />}
            <Stack flex>
              <Text variant="secondaryStrong" tabular fullWidth={isTextLarge}>
                {nextText}
              </Text>
            </Stack>
          </Row>
        )}
        <Row gap="sm" wrap>
          <Badge label={countText} icon={Pill} tone="neutral" />
          {hasLowStock && <Badge label="Low stock" icon={TriangleAlert} tone="warning" />}
          <UnsyncedBadge documentId={pet.id} />
        </Row>
      </Stack>
    </Card>
  );
}
