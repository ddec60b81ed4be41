import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array/groupBy';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getAsNeededSummary } from '../../../domain/doses/asNeeded';
import { listActiveMedications, type HouseholdData } from '../../../domain/householdData';
import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { MedicationIcon } from '../../components';
import { useFormatter, usePetColors, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Badge, ListGroup, Pressable, Section, Stack, Text } from '../../primitives';
import { spacing } from '../../theme';
import { describeLastGiven } from '../doses/lastGivenText';
import { PetHeader } from './PetHeader';

interface AsNeededSectionProps {
  data: HouseholdData;
  nowMs: number;
}

function AsNeededRow({ data, nowMs, medication }: AsNeededSectionProps & { medication: Medication }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const petColors = usePetColors(medication.petId);
  const { doseAmount, doseUnit } = getCurrentSchedule(medication);
  const { lastEntry, countIn24Hours } = getAsNeededSummary(data, medication, nowMs, formatter.timeZone);
  const countText = `${formatter.formatAmount(doseAmount, doseUnit)} · ${countIn24Hours || 'None'} in 24 hours`;
  const lastGivenText = describeLastGiven(data, lastEntry, nowMs);
  return (
    <Pressable
      aria-label={`Log a dose: ${medication.name} for ${data.pets[medication.petId]?.name}, ${countText}. ${lastGivenText}`}
      onPress={() => navigation.navigate('AsNeededDose', { medicationId: medication.id })}
      style={styles.row}
    >
      <MedicationIcon form={medication.form} size="sm" tone={petColors} />
      <Stack gap="none" style={styles.summary}>
        <Text variant="bodyStrong">{medication.name}</Text>
        <Text variant="secondary">{countText}</Text>
        <Text variant="secondary">{lastGivenText}</Text>
      </Stack>
      <Badge label="Log" icon={Plus} />
    </Pressable>
  );
}

export const AsNeededSection = memo(function AsNeededSection(props: AsNeededSectionProps): ReactElement | null {
  const today = useToday();
  const medications = listActiveMedications(props.data, today).filter((medication) => {
    const { repeat, startDate } = getCurrentSchedule(medication);
    return repeat === 'asNeeded' && startDate <= today;
  });
  if (medications.length === 0) return null;
  return (
    <Section title="As needed">
      {Object.entries(groupBy(medications, ({ petId }) => petId)).map(([petId, petMedications]) => (
        <ListGroup key={petId}>
          <PetHeader petId={petId} />
          {petMedications.map((medication) => (
            <AsNeededRow key={medication.id} {...props} medication={medication} />
          ))}
        </ListGroup>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  summary: { flexGrow: 1, flexBasis: '60%' },
});
