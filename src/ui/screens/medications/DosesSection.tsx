import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { findLastGivenEntry } from '../../../domain/doses/dose';
import { getDoseAddress } from '../../../domain/doses/doseEntry';
import { listUpcomingSlots } from '../../../domain/doses/upcomingSlots';
import { getAuthorName } from '../../../domain/householdData';
import { getCurrentSchedule, getMedicationStatus, type Medication } from '../../../domain/medications/medication';
import { getLocalDate } from '../../../domain/time';
import { MemberAvatar } from '../../components';
import { useFormatter, useHouseholdData, useNowMs, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { ListGroup, ListRow, Section } from '../../primitives';
import { describeDay } from '../../text';

const UPCOMING_SLOT_COUNT = 3;

/** The next doses, the last one given, and the way to the full history. */
export function DosesSection({ medication }: { medication: Medication }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const data = useHouseholdData();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const today = useToday();
  const { id: medicationId, petId } = medication;
  const slots = listUpcomingSlots(data, medication, nowMs, formatter.timeZone, UPCOMING_SLOT_COUNT);
  const lastEntry = findLastGivenEntry(data, medicationId);
  const isAsNeeded =
    getCurrentSchedule(medication).repeat === 'asNeeded' && getMedicationStatus(medication, today) === 'active';
  const describeInstant = (instantMs: number): string =>
    `${describeDay(getLocalDate(instantMs, formatter.timeZone), today, formatter)}, ${formatter.formatTime(instantMs)}`;

  return (
    <>
      {slots.length > 0 && (
        <Section title="Next doses">
          <ListGroup>
            {slots.map(({ slotId, scheduledAt, doseAmount, doseUnit }) => (
              <ListRow
                key={slotId}
                title={describeInstant(scheduledAt)}
                value={formatter.formatAmount(doseAmount, doseUnit)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="History">
        <ListGroup>
          {lastEntry && (
            <ListRow
              leading={<MemberAvatar userId={lastEntry.byUserId} />}
              title={`Last given by ${getAuthorName(data, lastEntry.byUserId)}`}
              subtitle={describeInstant(lastEntry.actedAt)}
              onPress={() => navigation.navigate('DoseDetail', getDoseAddress(lastEntry))}
            />
          )}
          {isAsNeeded && (
            <ListRow
              icon={Plus}
              title="Log a dose"
              onPress={() => navigation.navigate('AsNeededDose', { medicationId })}
            />
          )}
          <ListRow
            icon={CalendarDays}
            title="Dose history"
            onPress={() => navigation.navigate('History', { petId, medicationId })}
          />
        </ListGroup>
      </Section>
    </>
  );
}
