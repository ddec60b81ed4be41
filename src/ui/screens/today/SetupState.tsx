import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Pet } from '../../../domain/pet';
import { useCanEdit } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { RootNavigation } from '../../navigation/routes';
import { EmptyState } from '../../primitives';

/** The next step of a household that has no medication yet. */
export function SetupState({ pets }: { pets: Pet[] }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const canEdit = useCanEdit();
  const [firstPet] = pets;

  if (!canEdit) {
    return (
      <EmptyState
        illustration={<Illustration scene="together" />}
        title="Nothing to give yet"
        message="Doses appear here as soon as the household's owner adds a medication."
      />
    );
  }
  if (!firstPet) {
    return (
      <EmptyState
        illustration={<Illustration scene="together" />}
        title="Add your first pet"
        message="Then add their medications, and everyone at home can see what is due and who gave it."
        action={{ label: 'Add pet', icon: Plus, onPress: () => navigation.navigate('PetEditor') }}
      />
    );
  }

  const addMedication = (): void => {
    if (pets.length === 1) navigation.navigate('MedicationEditor', { petId: firstPet.id });
    else navigation.navigate('Tabs', { screen: 'Pets' });
  };
  return (
    <EmptyState
      illustration={<Illustration scene="medication" species={firstPet.species} />}
      title={pets.length === 1 ? `What does ${firstPet.name} take?` : 'No medications yet'}
      message="Add a medication with its times, and Dosetail reminds you when each dose is due."
      action={{ label: pets.length === 1 ? 'Add medication' : 'Choose a pet', icon: Plus, onPress: addMedication }}
    />
  );
}
