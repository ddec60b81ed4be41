import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/format';
import { listPets } from '../../../domain/householdData';
import { FirstSyncState } from '../../components';
import { useAppState, useCanEdit, useHouseholdData } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { RootNavigation } from '../../navigation/routes';
import { EmptyState, IconButton, TabScreen } from '../../primitives';
import { OverLimitBanner } from '../plans/OverLimitBanner';
import { usePlanGate } from '../plans/usePlanGate';
import { SyncBanner, useIsSyncBannerVisible } from '../today/SyncBanner';
import { AccessBanner } from './AccessBanner';
import { PetCard } from './PetCard';

export function PetsScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const pets = listPets(useHouseholdData());
  const canEdit = useCanEdit();
  const isSyncBannerVisible = useIsSyncBannerVisible();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const addPet = usePlanGate('petLimit', () => navigation.navigate('PetEditor'));

  if (!isFirstSyncComplete) {
    return (
      <TabScreen title="Pets">
        <FirstSyncState />
      </TabScreen>
    );
  }

  if (pets.length === 0) {
    return (
      <TabScreen title="Pets" subtitle="The dogs and cats in your care">
        <EmptyState
          illustration={<Illustration scene="together" />}
          title="No pets yet"
          message={
            canEdit
              ? 'Add a dog or cat to keep their medications and health records in one place.'
              : 'They appear here as soon as someone who can edit adds one.'
          }
          action={canEdit ? { label: 'Add pet', icon: Plus, onPress: addPet } : undefined}
        />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title="Pets"
      subtitle={`${formatCount(pets.length, 'pet')} in your care`}
      gap="lg"
      footer={isSyncBannerVisible && <SyncBanner />}
      headerRight={canEdit && <IconButton icon={Plus} aria-label="Add pet" variant="tinted" onPress={addPet} />}
    >
      <OverLimitBanner />
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} />
      ))}
      <AccessBanner />
    </TabScreen>
  );
}
