import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';

import { LIMITS } from '../../../domain/fields';
import { clampRange, getTrailingRange } from '../../../domain/history/ranges';
import type { Pet } from '../../../domain/pet';
import { getReportContent, isReportEmpty } from '../../../domain/report/reportContent';
import { OfflineBanner } from '../../components';
import { useFormatter, useHistory, useHistoryWindow, useHouseholdData, useNowMs, usePlan } from '../../hooks';
import { Illustration } from '../../illustrations';
import type { ScreenProps } from '../../navigation/routes';
import { Button, EmptyState, ErrorText, LockedState, Screen, TextField, useDiscardGuard } from '../../primitives';
import { RESTRICTION_TEXTS } from '../../text';
import { HistoryPlaceholder } from '../history/HistoryPlaceholder';
import { PetGuard } from '../history/PetGuard';
import { ReportRangeFields } from './ReportRangeFields';
import { ReportSummary } from './ReportSummary';
import { useReportExport } from './useReportExport';

const TITLE = 'Vet report';
const DEFAULT_DAY_COUNT = 30;

function ReportForm({ pet }: { pet: Pet }): ReactElement {
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const formatter = useFormatter();
  const window = useHistoryWindow();
  const [chosenRange, setChosenRange] = useState(() => getTrailingRange(DEFAULT_DAY_COUNT, window.endDate));
  const [question, setQuestion] = useState('');
  const { status, exportedQuestion, exportReport } = useReportExport();
  useDiscardGuard(question.trim() !== '' && question !== exportedQuestion, 'Your question has not been exported.');

  const range = useMemo(() => clampRange(chosenRange, window), [chosenRange, window]);
  // The whole window is loaded, because a medication's last dose can lie outside the range.
  const history = useHistory(window);
  const isReady = history.status === 'ready';
  const content = useMemo(
    () => (isReady ? getReportContent(data, { pet, range, nowMs }, formatter) : null),
    [isReady, data, pet, range, nowMs, formatter],
  );
  const isEmpty = content !== null && isReportEmpty(content);
  const isQuestionTooLong = question.trim().length > LIMITS.noteLength;

  const footer = (
    <>
      {status === 'failed' && (
        <ErrorText message="The PDF couldn't be created. Check that this phone has free space, then try again." />
      )}
      <Button
        label={status === 'exporting' ? 'Preparing PDF…' : 'Export PDF'}
        icon={Share}
        loading={status === 'exporting'}
        disabled={!content || isEmpty || isQuestionTooLong}
        onPress={() => content && exportReport(content, question)}
      />
    </>
  );

  return (
    <Screen title={TITLE} subtitle={pet.name} footer={footer}>
      {isReady && (
        <OfflineBanner message="You can still export. Anything logged on other phones since the last sync won't be included." />
      )}
      <ReportRangeFields range={range} onChange={setChosenRange} />
      {!content && <HistoryPlaceholder history={history} />}
      {content && !isEmpty && (
        <>
          <TextField
            label="Question for your vet"
            placeholder="Optional"
            hint="It goes at the top of page one."
            error={isQuestionTooLong ? `Use at most ${LIMITS.noteLength} characters.` : undefined}
            value={question}
            onChangeText={setQuestion}
            multiline
          />
          <ReportSummary content={content} />
        </>
      )}
      {isEmpty && (
        <EmptyState
          illustration={<Illustration scene="records" species={pet.species} width={140} />}
          title="Nothing to report"
          message="There are no doses or health records in this period. Choose another, or log something first."
        />
      )}
    </Screen>
  );
}

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { hasReportExport } = usePlan();
  const renderLockedState = (pet: Pet): ReactElement => (
    <Screen title={TITLE} subtitle={pet.name}>
      <LockedState
        {...RESTRICTION_TEXTS.reportExport}
        illustration={<Illustration scene="records" species={pet.species} />}
        onSeePlans={() => navigation.navigate('Plans', { restriction: 'reportExport' })}
      />
    </Screen>
  );
  return (
    <PetGuard petId={route.params.petId} title={TITLE}>
      {(pet) => (hasReportExport ? <ReportForm pet={pet} /> : renderLockedState(pet))}
    </PetGuard>
  );
}
