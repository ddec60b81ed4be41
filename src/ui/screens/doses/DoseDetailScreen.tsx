import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findDose, getDoseStatus, getLoggedAction, type Dose } from '../../../domain/doses/dose';
import type { LogAnswer } from '../../../domain/changes/change';
import type { DoseAction, DoseEntry, DoseReport } from '../../../domain/doses/doseEntry';
import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import type { Pet } from '../../../domain/pet';
import { LoggedStatus, PetAvatar } from '../../components';
import {
  useAction,
  useClient,
  useFormatter,
  useHistory,
  useHouseholdData,
  useNowMs,
  useTimeZone,
  useToday,
  useUser,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Row, Sheet, useCloseSheet, useToast } from '../../primitives';
import { describeDay } from '../../text';
import { DoseEntryCard } from './DoseEntryCard';
import { createGivenReport } from './doseForm';
import { DoseFormSheet, type SheetHeader } from './DoseFormSheet';
import { DoseStatusBanner, Instructions } from './DoseOverview';
import { RestartCountBanner } from './RestartCountBanner';
import { UnavailableSheet } from './UnavailableSheet';
import { useClearToast } from './useClearToast';
import { useLogDose } from './useLogDose';

/** `answer` is fixed when the form opens, so a log that arrives meanwhile still raises "Logged twice". */
interface FormState {
  initialReport: DoseReport;
  correctedEntry?: DoseEntry;
  answer?: LogAnswer;
}

function DoseSheet({ dose, medication, pet }: { dose: Dose; medication: Medication; pet: Pet }): ReactElement {
  const closeSheet = useCloseSheet();
  const client = useClient();
  const formatter = useFormatter();
  const today = useToday();
  const user = useUser();
  const showToast = useToast();
  const { runAction } = useAction();
  const logDose = useLogDose();

  // A missed dose of an earlier day needs its real time: "now" would misstate when the pet last had it.
  const isPastDose = getDoseStatus({ ...dose, entries: [] }, useNowMs()) === 'missed' && dose.date < today;
  const isUnlogged = dose.entries.length === 0;
  const isGiven = getLoggedAction(dose.entries) === 'given';
  const addedEntryAnswer = isGiven ? 'givenToo' : 'givenAfterSkip';
  const createLogForm = (): FormState => ({
    initialReport: createGivenReport(
      dose.doseAmount,
      isPastDose ? dose.scheduledAt : client.dependencies.clock.getNowMs(),
    ),
    answer: isUnlogged ? undefined : addedEntryAnswer,
  });
  const [form, setForm] = useState(() => (isPastDose && isUnlogged ? createLogForm() : null));

  const header: SheetHeader = {
    title: medication.name,
    subtitle: `${pet.name} · ${formatter.formatAmount(dose.doseAmount, dose.doseUnit)} · ${describeDay(dose.date, today, formatter)}, ${formatter.formatTime(dose.scheduledAt)}`,
    leading: <PetAvatar pet={pet} size={44} />,
  };

  if (form) {
    const { initialReport, correctedEntry, answer } = form;
    const saveReport = async ({ action, ...report }: DoseReport): Promise<boolean> => {
      if (!correctedEntry) return logDose(dose, action, { ...report, answer });
      const isSaved = await runAction(() => client.correctDose(correctedEntry, { action, ...report }));
      if (isSaved) showToast({ message: 'Entry updated' });
      return isSaved;
    };
    // The details follow a correction, unless it can move the dose to another date, and a log that can restart a count.
    const showsDetailsNext = correctedEntry ? !dose.isAsNeeded : getCurrentSchedule(medication).repeat === 'everyN';
    return (
      <DoseFormSheet
        header={header}
        initialReport={initialReport}
        plannedAmount={dose.doseAmount}
        doseUnit={dose.doseUnit}
        canSkip={!dose.isAsNeeded && !answer}
        onSave={saveReport}
        onSaved={showsDetailsNext ? () => setForm(null) : closeSheet}
      >
        {isUnlogged && <DoseStatusBanner dose={dose} />}
        {dose.entries
          .filter(({ byUserId }) => byUserId !== user.id)
          .map((entry) => (
            <LoggedStatus key={entry.logId} entry={entry} />
          ))}
      </DoseFormSheet>
    );
  }

  const openLogForm = (): void => setForm(createLogForm());
  const logNow = async (action: DoseAction): Promise<void> => {
    if (await logDose(dose, action)) closeSheet();
  };
  const canAddEntry = !dose.isAsNeeded && dose.entries.every(({ byUserId }) => byUserId !== user.id);
  const footer = isUnlogged ? (
    <>
      <Row gap="sm">
        <Button label="Skip" variant="secondary" onPress={() => logNow('skipped')} style={styles.skip} />
        <Button
          label="Given"
          icon={Check}
          onPress={isPastDose ? openLogForm : () => logNow('given')}
          style={styles.given}
        />
      </Row>
      <Button label="Log a different time or amount" variant="link" onPress={openLogForm} />
    </>
  ) : (
    canAddEntry && <Button label={isGiven ? 'I gave it too' : 'I gave it'} variant="secondary" onPress={openLogForm} />
  );

  return (
    <Sheet {...header} footer={footer}>
      <DoseStatusBanner dose={dose} />
      {dose.entries.map((entry) => (
        <DoseEntryCard
          key={entry.logId}
          entry={entry}
          onEdit={() => setForm({ initialReport: entry, correctedEntry: entry })}
          onUndone={closeSheet}
        />
      ))}
      <RestartCountBanner dose={dose} medication={medication} />
      <Instructions text={medication.instructions} />
    </Sheet>
  );
}

export function DoseDetailScreen({ route }: ScreenProps<'DoseDetail'>): ReactElement {
  useClearToast();
  const data = useHouseholdData();
  const history = useHistory({ startDate: route.params.date, endDate: route.params.date });
  const dose = findDose(data, route.params, useTimeZone());
  const medication = data.medications[route.params.medicationId];
  const pet = dose && data.pets[dose.petId];
  if (history.status !== 'ready' || !dose || !medication || !pet) return <UnavailableSheet history={history} />;
  return <DoseSheet dose={dose} medication={medication} pet={pet} />;
}

const styles = StyleSheet.create({
  skip: { flexGrow: 1 },
  given: { flexGrow: 2 },
});
