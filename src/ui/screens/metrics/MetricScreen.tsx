import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../../domain/format';
import { getMetricRestriction, METRIC_RANGES, type MetricType } from '../../../domain/metrics/metric';
import { getMetricTitle, METRIC_LABELS } from '../../../domain/metrics/metricText';
import type { Pet } from '../../../domain/pet';
import { MetricChart } from '../../charts/MetricChart';
import { OfflineBanner } from '../../components';
import { useHistory, useHistoryWindow, usePlan } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { Banner, Button, Card, EmptyState, Screen, SectionLabel, SegmentedControl, Stack } from '../../primitives';
import { RESTRICTION_TEXTS, TIER_NAMES } from '../../text';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { PetGuard } from '../history/PetGuard';
import { RecordList } from '../history/RecordList';
import { WindowNote } from '../history/WindowNote';
import { GlucoseCurveCard } from './GlucoseCurveCard';
import { MetricEntryRow } from './MetricEntryRow';
import { StatisticCards } from './StatisticCards';
import { useMetricView } from './useMetricView';
import { useSeizureTimer } from './useSeizureTimer';

const RANGE_LABELS: Record<number, string> = { 1: 'Day', 7: 'Week', 30: 'Month', 365: 'Year' };

function MetricContent({ pet, type }: { pet: Pet; type: MetricType }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const plan = usePlan();
  const history = useHistory(useHistoryWindow());
  const view = useMetricView(pet, type);
  const { series, curve, recordedDates, dayCount } = view;

  const title = getMetricTitle(type);
  const hasTimer = useSeizureTimer(pet.id).startMs !== null && type === 'seizure';
  const restriction = getMetricRestriction(plan, type);
  const footer = restriction ? (
    <Button label="See plans" onPress={() => navigation.navigate('Plans', { restriction })} />
  ) : (
    <Button
      label={hasTimer ? 'Open timer' : `Log ${METRIC_LABELS[type].toLowerCase()}`}
      icon={hasTimer ? Timer : Plus}
      onPress={() => navigation.navigate('LogMetric', { petId: pet.id, type })}
    />
  );

  if (history.status !== 'ready' || recordedDates.length === 0) {
    return (
      <Screen title={title} subtitle={pet.name} footer={footer}>
        {history.status === 'ready' ? (
          <EmptyState
            illustration={<Illustration scene="records" species={pet.species} />}
            title={`No entries in the last ${plan.historyDays} days`}
            message={restriction ? `${RESTRICTION_TEXTS[restriction].title}.` : 'Log one to start the chart.'}
          />
        ) : (
          <HistoryPlaceholder history={history} />
        )}
      </Screen>
    );
  }

  const rangeOptions = view.dayCounts.map((value) => ({ value, label: RANGE_LABELS[value] ?? `${value} days` }));
  const unitOptions = METRIC_RANGES[type].map(({ unit }) => ({ value: unit, label: unit ?? '' }));
  const entries = [...series.metrics].reverse();
  const header = (
    <Stack style={styles.header}>
      <OfflineBanner message="Entries that others log won't show yet." />
      {restriction && (
        <Banner
          icon={Lock}
          tone="neutral"
          title={`New entries are paused on ${TIER_NAMES[plan.tier]}`}
          message={`${RESTRICTION_TEXTS[restriction].title}.`}
        />
      )}
      <SegmentedControl aria-label="Range" options={rangeOptions} value={dayCount} onChange={view.selectDayCount} />
      <StatisticCards series={series} />
      {curve ? (
        <GlucoseCurveCard curve={curve} dates={recordedDates} onChangeDate={view.selectCurveDate} />
      ) : (
        <Card padding="md">
          <MetricChart key={dayCount} series={series} />
        </Card>
      )}
      {unitOptions.length > 1 && (
        <SegmentedControl aria-label="Show in" options={unitOptions} value={series.unit} onChange={view.selectUnit} />
      )}
      {entries.length > 0 && (
        <View style={styles.entriesLabel}>
          <SectionLabel title={formatCount(entries.length, 'entry', 'entries')} />
        </View>
      )}
    </Stack>
  );

  return (
    <Screen title={title} subtitle={pet.name} footer={footer} scroll={false}>
      <RecordList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === 0 && styles.firstRow, index === entries.length - 1 && styles.lastRow]}>
            <MetricEntryRow metric={item} unit={series.unit} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={dayCount === plan.historyDays ? <WindowNote /> : null}
        ListFooterComponentStyle={styles.listFooter}
      />
    </Screen>
  );
}

export function MetricScreen({ route: { params } }: ScreenProps<'Metric'>): ReactElement {
  return (
    <PetGuard petId={params.petId} title={getMetricTitle(params.type)}>
      {(pet) => <MetricContent pet={pet} type={params.type} />}
    </PetGuard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingBottom: spacing.md },
  entriesLabel: { paddingTop: spacing.md },
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: sizes.outline,
    borderTopWidth: 0,
  },
  firstRow: { borderTopWidth: sizes.outline, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  listFooter: { paddingTop: spacing.xl },
}));
