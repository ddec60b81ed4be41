import { useNavigation } from '@react-navigation/native';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';

import { findLiveDocument } from '../../../domain/householdData';
import type { Pet } from '../../../domain/pet';
import { useHouseholdSelector } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { EmptyState, Screen, Sheet } from '../../primitives';

interface PetGuardProps {
  petId: string;
  /** The route's title once the pet is gone. */
  title: string;
  isSheet?: boolean;
  children: (pet: Pet) => ReactElement;
}

/** Renders a route about one pet, or an explanation when another member deletes the pet while it is open. */
export function PetGuard({ petId, title, isSheet, children }: PetGuardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const pet = useHouseholdSelector(({ pets }) => findLiveDocument(pets, petId));
  if (pet) return children(pet);

  const Layout = isSheet ? Sheet : Screen;
  return (
    <Layout title={title}>
      <EmptyState
        icon={PawPrint}
        tone="neutral"
        title="This pet was deleted"
        message="Its medications and records are gone too."
        action={{ label: 'Back to pets', onPress: () => navigation.popTo('Tabs', { screen: 'Pets' }) }}
      />
    </Layout>
  );
}
