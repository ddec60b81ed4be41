import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { findLiveDocument } from '../../../domain/householdData';
import { getCurrentSchedule, getMedicationStatus, type Medication } from '../../../domain/medications/medication';
import type { Pet } from '../../../domain/pet';
import { useCanEdit, useHouseholdData, useToday } from '../../hooks';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { Button, IconButton, ListGroup, ListRow, Screen, Section } from '../../primitives';
import { AccessBanner } from '../pets/AccessBanner';
import { SyncBanner, useIsSyncBannerVisible } from '../today/SyncBanner';
import { ChangesSection } from './ChangesSection';
import { DeletedMedication } from './DeletedMedication';
import { DosesSection } from './DosesSection';
import { MedicationHeader } from './MedicationHeader';
import { StockSection } from './StockSection';
import { TaperTimeline } from './TaperTimeline';
import { useMedicationActions } from './useMedicationActions';

function MedicationDetail({ medication, pet }: { medication: Medication; pet: Pet }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const canEdit = useCanEdit();
  const isSyncBannerVisible = useIsSyncBannerVisible();
  const status = getMedicationStatus(medication, useToday());
  const schedule = getCurrentSchedule(medication);
  const { stopMedication, resumeMedication, deleteMedication } = useMedicationActions(medication);
  const openEditor = (): void =>
    navigation.navigate('MedicationEditor', { petId: pet.id, medicationId: medication.id });

  // Stop is at the end of the screen, and the new status and Resume are at its top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (status === 'stopped') scrollRef.current?.scrollTo({ y: 0 });
  }, [status]);

  return (
    <Screen
      scrollRef={scrollRef}
      title="Medication"
      headerRight={canEdit && <IconButton icon={Pencil} aria-label="Edit medication" onPress={openEditor} />}
      footer={isSyncBannerVisible && <SyncBanner />}
    >
      <MedicationHeader medication={medication} pet={pet} />
      {canEdit && status === 'stopped' && <Button label="Resume" icon={Play} onPress={resumeMedication} />}
      {canEdit && status === 'ended' && <Button label="Extend or restart" variant="tinted" onPress={openEditor} />}
      <StockSection medication={medication} />
      {schedule.repeat === 'taper' && (
        <Section title="Taper">
          <TaperTimeline schedule={schedule} />
        </Section>
      )}
      <DosesSection medication={medication} />
      <ChangesSection medication={medication} />
      {canEdit && (
        <ListGroup>
          {status === 'active' && (
            <ListRow
              icon={Pause}
              tone="warning"
              title="Stop medication"
              subtitle="Keeps the history"
              onPress={stopMedication}
            />
          )}
          <ListRow icon={Trash} tone="danger" title="Delete medication" onPress={deleteMedication} />
        </ListGroup>
      )}
      <AccessBanner />
    </Screen>
  );
}

export function MedicationDetailScreen({ route }: ScreenProps<'MedicationDetail'>): ReactElement {
  const { medications, pets } = useHouseholdData();
  const medication = findLiveDocument(medications, route.params.medicationId);
  const pet = medication && findLiveDocument(pets, medication.petId);
  return pet ? <MedicationDetail medication={medication} pet={pet} /> : <DeletedMedication />;
}
