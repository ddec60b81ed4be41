import { sumBy } from 'es-toolkit/math/sumBy';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMonthRange, type HistoryDay } from '../../../domain/history/historyMonth';
import { clampRange } from '../../../domain/history/ranges';
import { listMedications } from '../../../domain/householdData';
import type { Pet } from '../../../domain/pet';
import { getMonth, listMonths, type LocalDate, type Month } from '../../../domain/time';
import { OfflineBanner } from '../../components';
import { useFormatter, useHistoryWindow, useHouseholdData } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { ScreenProps } from '../../navigation/routes';
import { ChipGroup, EmptyState, Screen, SectionLabel, Stack, Text } from '../../primitives';
import { spacing } from '../../theme';
import { DayGroup } from './DayGroup';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { MonthGrid } from './MonthGrid';
import { PeriodPager } from './PeriodPager';
import { PetGuard } from './PetGuard';
import { RecordList } from './RecordList';
import { useHistoryDays } from './useHistoryDays';
import { WindowNote } from './WindowNote';

const ALL_MEDICATIONS = '';

function describeTotals(days: HistoryDay[]): string {
  return (['given', 'skipped', 'missed'] as const)
    .map((status) => `${sumBy(days, ({ counts }) => counts[status])} ${status}`)
    .join(' · ');
}

function renderDay({ item }: { item: HistoryDay }): ReactElement {
  return (
    <View style={styles.day}>
      <DayGroup day={item} />
    </View>
  );
}

function HistoryContent({ pet, initialMedicationId }: { pet: Pet; initialMedicationId?: string }): ReactElement {
  const data = useHouseholdData();
  const formatter = useFormatter();
  const window = useHistoryWindow();
  const insets = useSafeAreaInsets();
  const [chosenMonth, setChosenMonth] = useState<Month>(getMonth(window.endDate));
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [chosenMedicationId, setChosenMedicationId] = useState(initialMedicationId);

  // A choice can become invalid while the screen is open, when the plan lapses or a medication is deleted.
  const month = getMonth(clampRange(getMonthRange(chosenMonth), window).startDate);
  const medications = listMedications(data, pet.id);
  const medicationId = medications.find(({ id }) => id === chosenMedicationId)?.id;

  const { days, history } = useHistoryDays(month, pet.id, medicationId);
  const selectedDate = days.find(({ date, status }) => date === chosenDate && status !== 'empty')?.date ?? null;
  const listedDays = days.filter(({ date, doses }) => doses.length > 0 && date === (selectedDate ?? date)).reverse();
  const isFirstMonth = month === getMonth(window.startDate);

  const header = (
    <Stack gap="lg">
      {history.status === 'ready' && <OfflineBanner message="Doses that others log won't show yet." />}
      {medications.length > 1 && (
        <ChipGroup
          scroll
          aria-label="Medication"
          options={[
            { value: ALL_MEDICATIONS, label: 'All' },
            ...medications.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={medicationId ?? ALL_MEDICATIONS}
          onChange={setChosenMedicationId}
        />
      )}
      <PeriodPager
        title={formatter.formatDate(`${month}-01`, 'monthAndYear')}
        periodName="month"
        periods={listMonths(window)}
        value={month}
        onChange={setChosenMonth}
      />
      <MonthGrid month={month} days={days} selectedDate={selectedDate} onSelect={setChosenDate} />
      {isFirstMonth && <WindowNote />}
      {selectedDate && (
        <SectionLabel title="Selected day" action={{ label: 'Show whole month', onPress: () => setChosenDate(null) }} />
      )}
      {!selectedDate && days.some(({ doses, counts }) => doses.length > 0 && counts.total > 0) && (
        <Stack gap="xs">
          <SectionLabel title="Scheduled doses this month" />
          <Text color="textSubtle" tabular>
            {describeTotals(days)}
          </Text>
        </Stack>
      )}
    </Stack>
  );
  const emptyState = (
    <EmptyState
      illustration={<Illustration scene="records" species={pet.species} width={160} />}
      title={selectedDate ? 'Nothing logged yet' : 'No doses this month'}
      message="Given, skipped and missed doses appear here, with who logged them and when."
    />
  );

  return (
    <Screen title="History" subtitle={pet.name} scroll={false}>
      <RecordList
        data={listedDays}
        renderItem={renderDay}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={header}
        ListEmptyComponent={history.status === 'ready' ? emptyState : <HistoryPlaceholder history={history} />}
        ListFooterComponent={isFirstMonth ? null : <WindowNote />}
        ListFooterComponentStyle={styles.footer}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}

export function HistoryScreen({ route: { params } }: ScreenProps<'History'>): ReactElement {
  return (
    <PetGuard petId={params.petId} title="History">
      {(pet) => <HistoryContent pet={pet} initialMedicationId={params.medicationId} />}
    </PetGuard>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.lg },
  footer: { paddingTop: spacing.xl },
});
