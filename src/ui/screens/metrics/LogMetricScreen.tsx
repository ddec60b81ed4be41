import { useNavigation } from '@react-navigation/native';
import { union } from 'es-toolkit/array/union';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { getPlanUsage } from '../../../domain/householdData';
import { getMetricRestriction, listEnabledMetricTypes, type MetricType } from '../../../domain/metrics/metric';
import { METRIC_LABELS } from '../../../domain/metrics/metricText';
import type { Pet } from '../../../domain/pet';
import { getExceededLimit } from '../../../domain/plans';
import { OfflineEditBanner, PetAvatar } from '../../components';
import { useHouseholdSelector, usePlan } from '../../hooks';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { Button, ChipGroup, FormTextField, LockedState, Sheet } from '../../primitives';
import { RESTRICTION_TEXTS } from '../../text';
import { PetGuard } from '../history/PetGuard';
import { METRIC_ICONS } from './metricIcons';
import { RecordedAtInput, ValueInput } from './MetricInputs';
import { SeizureTimerCard } from './SeizureTimerCard';
import { useMetricForm } from './useMetricForm';
import { usePetMetrics } from './usePetMetrics';
import { useSeizureTimer } from './useSeizureTimer';

interface LogMetricSheetProps {
  pet: Pet;
  initialType?: MetricType;
  metricId?: string;
}

function LogMetricSheet({ pet, initialType, metricId }: LogMetricSheetProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const plan = usePlan();
  const exceededLimit = useHouseholdSelector((data, { nowMs }) => getExceededLimit(plan, getPlanUsage(data, nowMs)));
  const hasTimer = useSeizureTimer(pet.id).startMs !== null;
  const petMetrics = usePetMetrics(pet.id);
  // The entry is read once, so that the sheet keeps its content while it closes after a delete.
  const [storedMetric] = useState(() => petMetrics.find(({ id }) => id === metricId));
  const enabledTypes = listEnabledMetricTypes(pet, plan);
  const defaultType = hasTimer && plan.hasConditionTemplates ? 'seizure' : (enabledTypes[0] ?? 'weight');
  const [type, setType] = useState(storedMetric?.type ?? initialType ?? defaultType);
  const { control, timer, saveEntry, deleteEntry, isSaving } = useMetricForm(pet, type, storedMetric);

  // Water is always listed, so that Free shows what it lacks.
  const typeOptions = union<MetricType>(enabledTypes, ['water_ml', initialType ?? type]).map((value) => ({
    value,
    label: METRIC_LABELS[value],
    icon: METRIC_ICONS[value],
  }));
  const restriction = storedMetric ? null : (getMetricRestriction(plan, type) ?? exceededLimit);
  const hasTimerCard = type === 'seizure' && !storedMetric;
  const isTiming = hasTimerCard && timer.startMs !== null && timer.durationSec === null;

  return (
    <Sheet
      title={storedMetric ? `Edit ${METRIC_LABELS[type].toLowerCase()} entry` : 'Log metric'}
      subtitle={pet.name}
      leading={<PetAvatar pet={pet} />}
      footer={!restriction && !isTiming && <Button label="Save" loading={isSaving} onPress={saveEntry} />}
    >
      {!storedMetric && <ChipGroup aria-label="Metric" options={typeOptions} value={type} onChange={setType} />}
      {restriction && (
        <LockedState
          {...RESTRICTION_TEXTS[restriction]}
          onSeePlans={() => navigation.replace('Plans', { restriction, logMetricParams: { petId: pet.id, type } })}
        />
      )}
      {!restriction && hasTimerCard && <SeizureTimerCard timer={timer} />}
      {!restriction && !isTiming && (
        <>
          <ValueInput key={type} control={control} type={type} />
          <RecordedAtInput control={control} />
          <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
        </>
      )}
      {storedMetric && (
        <Button label="Delete entry" icon={Trash2} variant="danger" onPress={() => deleteEntry(storedMetric)} />
      )}
      {!restriction && <OfflineEditBanner />}
    </Sheet>
  );
}

export function LogMetricScreen({ route: { params } }: ScreenProps<'LogMetric'>): ReactElement {
  return (
    <PetGuard petId={params.petId} title="Log metric" isSheet>
      {(pet) => <LogMetricSheet pet={pet} initialType={params.type} metricId={params.metricId} />}
    </PetGuard>
  );
}
