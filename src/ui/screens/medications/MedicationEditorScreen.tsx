import type { ReactElement } from 'react';

import { findLiveDocument } from '../../../domain/householdData';
import { useHouseholdSelector } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { PetGuard } from '../history/PetGuard';
import { DeletedMedication } from './DeletedMedication';
import { MedicationEditor } from './editor/MedicationEditor';

export function MedicationEditorScreen({ route }: ScreenProps<'MedicationEditor'>): ReactElement {
  const { petId, medicationId } = route.params;
  const medication = useHouseholdSelector(({ medications }) =>
    medicationId ? findLiveDocument(medications, medicationId) : null,
  );
  return (
    <PetGuard petId={petId} title="Medication">
      {(pet) =>
        medicationId && !medication ? (
          <DeletedMedication />
        ) : (
          <MedicationEditor key={medicationId} pet={pet} medication={medication} />
        )
      }
    </PetGuard>
  );
}
