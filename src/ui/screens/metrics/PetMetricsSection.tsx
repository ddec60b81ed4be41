import { useNavigation } from '@react-navigation/native';
import { union } from 'es-toolkit/array/union';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { findLiveDocument } from '../../../domain/householdData';
import { listEnabledMetricTypes } from '../../../domain/metrics/metric';
import { useFormatter, useHistory, useHistoryWindow, useHouseholdSelector, usePlan } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Banner, Button, Section } from '../../primitives';
import { MetricTile } from './MetricTile';
import { TileGrid } from './TileGrid';
import { usePetMetrics } from './usePetMetrics';
import { useSeizureTimer } from './useSeizureTimer';

const EMPTY_TEXTS = { loading: 'Loading…', error: 'Not loaded', ready: 'No entries yet' };

/** A tile for each metric that the pet tracks, and for each that has entries from a removed template or an earlier plan. */
export function PetMetricsSection({ petId }: { petId: string }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const plan = usePlan();
  const pet = useHouseholdSelector(({ pets }) => findLiveDocument(pets, petId));
  const timer = useSeizureTimer(petId);
  const history = useHistory(useHistoryWindow());
  const petMetrics = usePetMetrics(petId);
  if (!pet) return null;

  const enabledTypes = listEnabledMetricTypes(pet, plan);
  const recordedTypes = petMetrics.map(({ type }) => type);
  const tiles = union(enabledTypes, recordedTypes).map((type) => (
    <MetricTile key={type} pet={pet} type={type} petMetrics={petMetrics} emptyText={EMPTY_TEXTS[history.status]} />
  ));

  return (
    <Section title="Health" action={{ label: 'Templates', onPress: () => navigation.navigate('Templates', { petId }) }}>
      {timer.startMs !== null && plan.hasConditionTemplates && (
        <Banner
          tone="warning"
          icon={Timer}
          title={timer.durationSec === null ? 'Seizure timer running' : 'Timed seizure not saved yet'}
          message={`Started ${formatter.formatDateTime(timer.startMs)}`}
          actions={[
            { label: 'Open timer', onPress: () => navigation.navigate('LogMetric', { petId, type: 'seizure' }) },
          ]}
        />
      )}
      {history.status === 'error' && (
        <Banner
          tone="warning"
          title="Some records are unavailable"
          message={history.errorMessage}
          actions={[{ label: 'Try again', onPress: history.retry }]}
        />
      )}
      <TileGrid tiles={tiles} />
      <Button
        label="Log metric"
        icon={Plus}
        variant="tinted"
        onPress={() => navigation.navigate('LogMetric', { petId })}
      />
    </Section>
  );
}
