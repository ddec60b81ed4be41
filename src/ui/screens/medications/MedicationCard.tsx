import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { summarizeSchedule } from '../../../domain/medications/scheduleText';
import { isLowStock } from '../../../domain/medications/stock';
import { useFormatter, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Card, Icon } from '../../primitives';
import { MedicationTitle } from './MedicationTitle';
import { StockLevel, useSupplyText } from './StockLevel';
import { UnsyncedBadge } from './UnsyncedBadge';

/** An active medication on its pet's screen. */
export function MedicationCard({ medication }: { medication: Medication }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const today = useToday();
  const supplyText = useSupplyText(medication);
  const schedule = getCurrentSchedule(medication);
  const startText = schedule.startDate > today ? `, from ${formatter.formatDate(schedule.startDate, 'short')}` : '';
  const scheduleText = `${summarizeSchedule(schedule, today, formatter)}${startText}`;
  const label = [medication.name, scheduleText, isLowStock(medication) && 'Low stock', supplyText];
  return (
    <Card
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
    >
      <MedicationTitle medication={medication} subtitle={scheduleText} trailing={<Icon icon={ChevronRight} />} />
      <StockLevel medication={medication} supplyText={supplyText} />
      <UnsyncedBadge documentId={medication.id} />
    </Card>
  );
}
