import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { CONDITION_LABELS } from '../../../domain/metrics/metricText';
import type { Pet } from '../../../domain/pet';
import { describePet, SPECIES_LABELS } from '../../../domain/petText';
import { useCanEdit, usePetColors, usePlan, useToday } from '../../hooks';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { Badge, Card, IconButton, ListGroup, ListRow, Row, Screen, Section, Stack, Text } from '../../primitives';
import { TIER_NAMES } from '../../text';
import { PetGuard } from '../history/PetGuard';
import { RecentHistorySection } from '../history/RecentHistorySection';
import { MedicationList } from '../medications/MedicationList';
import { CONDITION_ICONS } from '../metrics/metricIcons';
import { PetMetricsSection } from '../metrics/PetMetricsSection';
import { OverLimitBanner } from '../plans/OverLimitBanner';
import { SyncBanner, useIsSyncBannerVisible } from '../today/SyncBanner';
import { AccessBanner } from './AccessBanner';
import { PetCover } from './PetCover';

const COVER_HEIGHT = 200;
/** A longer name would fill several lines of the fixed header, and the card under it has the name in full. */
const MAX_TITLE_LENGTH = 20;

function PetHeader({ pet }: { pet: Pet }): ReactElement {
  const petColors = usePetColors(pet.id);
  const today = useToday();
  return (
    <Card padding="none" gap="none">
      <PetCover pet={pet} height={COVER_HEIGHT} />
      <Stack padding="lg" gap="sm">
        <Row justify="space-between" align="baseline" gap="xs" wrap>
          <Text variant="heading" role="heading" fullWidth>
            {pet.name}
          </Text>
          <Text color="textSubtle">{describePet(pet, today)}</Text>
        </Row>
        {pet.conditions.length > 0 && (
          <Row gap="sm" wrap>
            {pet.conditions.map((condition) => (
              <Badge
                key={condition}
                label={CONDITION_LABELS[condition]}
                icon={CONDITION_ICONS[condition]}
                tone={petColors}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}

function VetSection({ pet }: { pet: Pet }): ReactElement {
  const petId = pet.id;
  const navigation = useNavigation<RootNavigation>();
  const { hasConditionTemplates, hasReportExport } = usePlan();
  const getLockProps = (title: string, isAvailable: boolean): { trailing?: ReactElement; 'aria-label'?: string } =>
    isAvailable
      ? {}
      : {
          trailing: <Badge label={TIER_NAMES.care} icon={Lock} tone="neutral" />,
          'aria-label': `${title}, needs the ${TIER_NAMES.care} plan`,
        };
  return (
    <Section title="For the vet">
      <ListGroup>
        <ListRow
          icon={FileText}
          title="Export report"
          subtitle="A PDF to print or email"
          onPress={() => navigation.navigate('Report', { petId })}
          {...getLockProps('Export report', hasReportExport)}
        />
        {pet.conditions.length === 0 && (
          <ListRow
            icon={Stethoscope}
            title="Condition templates"
            subtitle="Track what your vet asks for"
            onPress={() => navigation.navigate('Templates', { petId })}
            {...getLockProps('Condition templates', hasConditionTemplates)}
          />
        )}
      </ListGroup>
    </Section>
  );
}

export function PetDetailScreen({ route, navigation }: ScreenProps<'PetDetail'>): ReactElement {
  const { petId } = route.params;
  const canEdit = useCanEdit();
  const isSyncBannerVisible = useIsSyncBannerVisible();
  const editButton = (
    <IconButton icon={Pencil} aria-label="Edit pet" onPress={() => navigation.navigate('PetEditor', { petId })} />
  );
  return (
    <PetGuard petId={petId} title="Pet">
      {(pet) => (
        <Screen
          title={pet.name.length > MAX_TITLE_LENGTH ? SPECIES_LABELS[pet.species] : pet.name}
          headerRight={canEdit && editButton}
          footer={isSyncBannerVisible && <SyncBanner />}
        >
          <PetHeader pet={pet} />
          <OverLimitBanner />
          <MedicationList pet={pet} />
          <PetMetricsSection petId={petId} />
          <RecentHistorySection petId={petId} />
          <VetSection pet={pet} />
          <AccessBanner />
        </Screen>
      )}
    </PetGuard>
  );
}
