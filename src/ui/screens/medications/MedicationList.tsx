import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listMedications } from '../../../domain/householdData';
import { getMedicationStatus } from '../../../domain/medications/medication';
import { describeInactiveStatus } from '../../../domain/medications/scheduleHistory';
import type { Pet } from '../../../domain/pet';
import { MedicationIcon } from '../../components';
import { useCanEdit, useFormatter, useHouseholdData, useToday } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { RootNavigation } from '../../navigation/routes';
import { Button, Card, EmptyState, ListGroup, ListRow, Section } from '../../primitives';
import { usePlanGate } from '../plans/usePlanGate';
import { MedicationCard } from './MedicationCard';

const ILLUSTRATION_WIDTH = 160;

/** A pet's active medications, then its stopped and ended ones. */
export function MedicationList({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const today = useToday();
  const canEdit = useCanEdit();
  const [activeMedications, inactiveMedications] = partition(
    listMedications(useHouseholdData(), pet.id),
    (medication) => getMedicationStatus(medication, today) === 'active',
  );
  const addMedication = usePlanGate('medicationLimit', () =>
    navigation.navigate('MedicationEditor', { petId: pet.id }),
  );
  const addAction = { label: 'Add medication', icon: Plus, onPress: addMedication };

  return (
    <>
      <Section title="Medications">
        {activeMedications.map((medication) => (
          <MedicationCard key={medication.id} medication={medication} />
        ))}
        {activeMedications.length > 0 && canEdit && <Button {...addAction} variant="dashed" />}
        {activeMedications.length === 0 && (
          <Card>
            <EmptyState
              illustration={<Illustration scene="medication" species={pet.species} width={ILLUSTRATION_WIDTH} />}
              title={inactiveMedications.length > 0 ? 'No active medications' : 'No medications yet'}
              message={
                canEdit
                  ? `Add what ${pet.name} takes, and Dosetail reminds you of each dose.`
                  : 'They appear here as soon as someone who can edit adds one.'
              }
              action={canEdit ? addAction : undefined}
            />
          </Card>
        )}
      </Section>
      {inactiveMedications.length > 0 && (
        <Section title="Stopped and ended">
          <ListGroup>
            {inactiveMedications.map((medication) => (
              <ListRow
                key={medication.id}
                leading={<MedicationIcon form={medication.form} tone="neutral" />}
                title={medication.name}
                subtitle={describeInactiveStatus(medication, today, formatter) ?? undefined}
                onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
