import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { createAsNeededSlot, getAsNeededSummary } from '../../../domain/doses/asNeeded';
import { listDoses } from '../../../domain/doses/dose';
import type { DoseReport } from '../../../domain/doses/doseEntry';
import { formatCount } from '../../../domain/format';
import { findLiveDocument } from '../../../domain/householdData';
import { getCurrentSchedule } from '../../../domain/medications/medication';
import { addDays, DAY_MS } from '../../../domain/time';
import { DoseRow, PetAvatar } from '../../components';
import { useClient, useFormatter, useHistory, useHouseholdData, useNowMs, useToday } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Banner, Button, ListGroup, Section, Sheet, Text, useCloseSheet } from '../../primitives';
import { createGivenReport } from './doseForm';
import { DoseFormSheet, type SheetHeader } from './DoseFormSheet';
import { DoseOfflineBanner, Instructions } from './DoseOverview';
import { describeLastGiven } from './lastGivenText';
import { UnavailableSheet } from './UnavailableSheet';
import { useClearToast } from './useClearToast';
import { useLogDose } from './useLogDose';

export function AsNeededDoseScreen({ route }: ScreenProps<'AsNeededDose'>): ReactElement {
  const { clock, createId } = useClient().dependencies;
  useClearToast();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const today = useToday();
  const range = { startDate: addDays(today, -2), endDate: addDays(today, 2) };
  const history = useHistory(range);
  const logDose = useLogDose();
  const closeSheet = useCloseSheet();
  // One id for the life of the sheet makes a double tap one dose.
  const [doseTimeId] = useState(createId);
  const [formReport, setFormReport] = useState<DoseReport | null>(null);

  const medication = findLiveDocument(data.medications, route.params.medicationId);
  const pet = medication && data.pets[medication.petId];
  if (history.status !== 'ready' || !medication || !pet) return <UnavailableSheet history={history} />;

  const { doseAmount, doseUnit, minIntervalHours } = getCurrentSchedule(medication);
  const { lastEntry, countIn24Hours, isWithinMinInterval } = getAsNeededSummary(
    data,
    medication,
    nowMs,
    formatter.timeZone,
  );
  const recentDoses = listDoses(data, range, formatter.timeZone, { medicationId: medication.id })
    .filter((dose) => dose.entries.length > 0 && nowMs - dose.scheduledAt < DAY_MS)
    .reverse();
  const header: SheetHeader = {
    title: medication.name,
    subtitle: `${pet.name} · ${formatter.formatAmount(doseAmount, doseUnit)} · As needed`,
    leading: <PetAvatar pet={pet} size={44} />,
  };
  const summary = (
    <>
      <Banner
        tone={isWithinMinInterval ? 'warning' : 'accent'}
        icon={Clock}
        title={describeLastGiven(data, lastEntry, nowMs)}
        message={`${formatCount(countIn24Hours, 'dose')} in the last 24 hours`}
      >
        {minIntervalHours !== null && (
          <Text variant="secondary">
            The label says to wait {formatter.formatNumber(minIntervalHours)} h between doses
          </Text>
        )}
      </Banner>
      <DoseOfflineBanner />
    </>
  );

  const saveReport = ({ action, ...report }: DoseReport): Promise<boolean> =>
    logDose(createAsNeededSlot(medication, doseTimeId, report.actedAt, formatter.timeZone), action, report);
  const createReport = (): DoseReport => createGivenReport(doseAmount, clock.getNowMs());
  const logNow = async (): Promise<void> => {
    if (await saveReport(createReport())) closeSheet();
  };

  if (formReport) {
    return (
      <DoseFormSheet
        header={header}
        initialReport={formReport}
        plannedAmount={doseAmount}
        doseUnit={doseUnit}
        canSkip={false}
        onSave={saveReport}
        onSaved={closeSheet}
      >
        {summary}
      </DoseFormSheet>
    );
  }
  const footer = (
    <>
      <Button label="Given now" icon={Check} onPress={logNow} />
      <Button label="Log a different time or amount" variant="link" onPress={() => setFormReport(createReport())} />
    </>
  );
  return (
    <Sheet {...header} footer={footer}>
      {summary}
      <Instructions text={medication.instructions} />
      {recentDoses.length > 0 && (
        <Section title="Last 24 hours">
          <ListGroup>
            {recentDoses.map((dose) => (
              <DoseRow key={dose.key} dose={dose} />
            ))}
          </ListGroup>
        </Section>
      )}
    </Sheet>
  );
}
