import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { getAuthorName } from '../../../domain/householdData';
import { getLocalTime } from '../../../domain/time';
import { FirstSyncState, OfflineEditBanner } from '../../components';
import { useAction, useAppState, useClient, useFormatter, useHouseholdData, useIsOwner, useNowMs } from '../../hooks';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  RadioCardGroup,
  Screen,
  Section,
  useConfirm,
  useToast,
} from '../../primitives';
import { getTimeZoneName } from './timeZoneText';

export function TimeZoneScreen(): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction } = useAction();
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const data = useHouseholdData();
  const isOwner = useIsOwner();
  const isFirstSyncComplete = useAppState((state) => state.isFirstSyncComplete);
  const deviceTimeZone = useAppState((state) => state.deviceTimeZone);
  const { timeZone: homeTimeZone, isTimeZonePinned, ownerId } = data.household;
  const homeName = getTimeZoneName(homeTimeZone);
  const deviceName = getTimeZoneName(deviceTimeZone);

  const localOption = {
    value: false,
    label: "Each phone's own time",
    description: 'A morning dose is due in the morning wherever the phone is. Best when your pet travels with you.',
  };
  const homeOption = {
    value: true,
    label: 'Home time',
    description: `Every phone shows ${homeName} time, so a dose is due for everyone at once. Best when your pet stays home.`,
  };
  const currentOption = isTimeZonePinned ? homeOption : localOption;

  const formatCurrentTime = (timeZone: string): string => formatter.formatLocalTime(getLocalTime(nowMs, timeZone));

  const saveTimeZone = async (timeZone: string, isPinned: boolean, message: string): Promise<void> => {
    const isSaved = await runAction(() =>
      client.submitChange({ type: 'setTimeZone', timeZone, isTimeZonePinned: isPinned }),
    );
    if (isSaved) showToast({ message });
  };

  const setPinned = (isPinned: boolean): void => {
    if (isPinned === isTimeZonePinned) return;
    void saveTimeZone(homeTimeZone, isPinned, `Doses now follow ${isPinned ? homeName : "each phone's"} time`);
  };

  const moveHome = async (): Promise<void> => {
    const isConfirmed =
      !isTimeZonePinned ||
      (await confirm({
        title: `Move home to ${deviceName}?`,
        message: `Doses keep their clock times, now in ${deviceName} time. The next ones can come sooner or later than before, for everyone.`,
        confirmLabel: 'Move home',
      }));
    if (isConfirmed) await saveTimeZone(deviceTimeZone, isTimeZonePinned, `Home is now on ${deviceName} time`);
  };

  if (!isFirstSyncComplete)
    return (
      <Screen title="Time zone">
        <FirstSyncState />
      </Screen>
    );

  return (
    <Screen title="Time zone">
      {isOwner && <OfflineEditBanner />}
      <Section title="Right now">
        <ListGroup>
          <ListRow icon={House} title="Home" subtitle={homeName} value={formatCurrentTime(homeTimeZone)} />
          <ListRow
            icon={Smartphone}
            title="This phone"
            subtitle={deviceName}
            value={formatCurrentTime(deviceTimeZone)}
          />
        </ListGroup>
        {isOwner && deviceTimeZone !== homeTimeZone && (
          <Button label={`Make ${deviceName} the home zone`} variant="secondary" onPress={moveHome} />
        )}
      </Section>

      <Section title="Doses follow">
        {isOwner ? (
          <RadioCardGroup
            aria-label="Doses follow"
            options={[localOption, homeOption]}
            value={isTimeZonePinned}
            onChange={setPinned}
          />
        ) : (
          <>
            <ListGroup>
              <ListRow title={currentOption.label} subtitle={currentOption.description} />
            </ListGroup>
            <Banner
              tone="neutral"
              icon={Lock}
              title={`Only ${getAuthorName(data, ownerId)} can change this`}
              message="It applies to the whole household."
            />
          </>
        )}
      </Section>
    </Screen>
  );
}
