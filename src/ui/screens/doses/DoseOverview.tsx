import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { findLastGivenEntry, getDoseStatus, type Dose } from '../../../domain/doses/dose';
import { listDuplicateEntries } from '../../../domain/doses/doseEntry';
import { getAuthorName } from '../../../domain/householdData';
import { OfflineBanner } from '../../components';
import { useHouseholdData, useNowMs, useUser } from '../../hooks';
import { Banner, Icon, Row, Text } from '../../primitives';
import { describeLastGiven } from './lastGivenText';
import { useConflictActions } from './useConflictActions';

export function Instructions({ text }: { text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={Info} />
      <Text color="textSubtle">{text}</Text>
    </Row>
  );
}

export function DoseOfflineBanner(): ReactElement {
  return <OfflineBanner message="This phone can't tell whether someone else has just given it." />;
}

/** Says that a dose is unlogged, or that more than one member logged it as given. */
export function DoseStatusBanner({ dose }: { dose: Dose }): ReactElement | null {
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const user = useUser();
  const listConflictActions = useConflictActions();

  if (dose.entries.length === 0) {
    const isMissed = getDoseStatus(dose, nowMs) === 'missed';
    return (
      <>
        <Banner
          tone={isMissed ? 'danger' : 'accent'}
          icon={isMissed ? ClockAlert : Clock}
          title={isMissed ? 'Missed: nobody has logged this dose' : 'Not logged yet'}
          message={describeLastGiven(data, findLastGivenEntry(data, dose.medicationId), nowMs)}
        />
        <DoseOfflineBanner />
      </>
    );
  }

  const duplicateEntries = listDuplicateEntries(dose.entries);
  if (duplicateEntries.length === 0) return null;
  const openEntries = duplicateEntries.filter(({ answer }) => answer === null);
  const ownEntry = openEntries.find(({ byUserId }) => byUserId === user.id);
  const [otherEntry] = openEntries;
  const warning = { tone: 'warning', icon: TriangleAlert } as const;
  if (ownEntry) {
    return (
      <Banner
        {...warning}
        title="Logged twice"
        message="Was it one dose, or did you each give it?"
        actions={listConflictActions(ownEntry)}
      />
    );
  }
  if (otherEntry) {
    const message = `${getAuthorName(data, otherEntry.byUserId)} hasn't said yet whether it was the same dose.`;
    return <Banner {...warning} title="Logged twice" message={message} />;
  }
  return (
    <Banner
      {...warning}
      title="Given twice"
      message="Each dose counts in the history and the stock. Call your vet about the extra dose."
    />
  );
}
